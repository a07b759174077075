import { listFailedChecks, type MissingField, type MissingFieldName } from '@eixo/domain';

/** One `MissingField` of the record for each entry of `checks` that is `false`. */
export function checkRecord(
  collection: MissingField['collection'],
  id: string,
  recordName: string,
  checks: Partial<Record<MissingFieldName, boolean>>,
): MissingField[] {
  return listFailedChecks(checks).map((field) => ({ field, collection, id, recordName }));
}
