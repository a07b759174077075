import * as z from 'zod';

import { DomainError, extractAccessKey } from '../core';
import type { Load } from '../loads/schemas';
import type { RecordFields, RecordTransaction } from '../records';
import { compareCargo, getOpenConferenceStage, isDiscrepancyForced } from './comparison';
import { MAX_SCANNED_KEY_COUNT } from './scans';
import { type Conference, conferenceSchema } from './schemas';

/** Phones hold requests in their outbox across app updates, so a new field needs a default. */
export const submitConferenceRequestSchema = conferenceSchema
  .pick({
    id: true,
    loadId: true,
    stage: true,
    volumesCounted: true,
    result: true,
    note: true,
    receiverName: true,
    photoPaths: true,
    checkedAt: true,
  })
  .extend({
    scannedKeys: z
      .array(z.string().refine((key) => extractAccessKey(key) === key, 'conferences.notAKey'))
      .max(MAX_SCANNED_KEY_COUNT, 'conferences.tooManyKeys')
      .overwrite((keys) => [...new Set(keys)]),
  })
  .refine(({ result, note }) => result === 'ok' || note !== '', {
    path: ['note'],
    error: 'conferences.noteRequired',
  })
  .refine(({ stage, receiverName }) => stage === 'loading' || receiverName !== '', {
    path: ['receiverName'],
    error: 'conferences.receiverRequired',
  });
export type SubmitConferenceRequest = z.infer<typeof submitConferenceRequestSchema>;

/** The conference that `request` is for `load`. The phone and the server each pass the load that they hold. */
export function buildConferenceFields(
  { id: _id, ...request }: SubmitConferenceRequest,
  load: Load,
  checker: { id: string; name: string },
): RecordFields<'conferences'> {
  const comparison = compareCargo(load, request);
  return {
    ...request,
    ...comparison,
    loadNumber: load.number,
    customerName: load.customerName,
    checkerId: checker.id,
    checkerName: checker.name,
    result: isDiscrepancyForced(comparison) ? 'discrepancy' : request.result,
  };
}

/** Stores the check whatever became of the load meanwhile, since it records what the checker saw. */
export async function recordConference(
  transaction: RecordTransaction,
  request: SubmitConferenceRequest,
  checker: { id: string; name: string },
): Promise<void> {
  const load = await transaction.find('loads', request.loadId);
  if (!load) throw new DomainError('conferences.loadDeleted');
  // The server derives `result` and `checkedAt`, so a replay is recognized by the other fields.
  const { id, result: _result, checkedAt, ...enteredFields } = request;
  if (await transaction.isReplay('conferences', id, { ...enteredFields, checkerId: checker.id })) return;

  const conference = await transaction.create('conferences', id, {
    ...buildConferenceFields(request, load, checker),
    checkedAt: new Date(Math.min(Date.parse(checkedAt), transaction.now.getTime())).toISOString(),
  });
  if (decidesLoad(conference, load)) await applyConferenceToLoad(transaction, conference, load);
}

function decidesLoad({ stage, checkedAt }: Conference, { status, check }: Load): boolean {
  if (stage === 'delivery' || status === 'draft' || status === 'cancelled') return false;
  return check === null || checkedAt >= check.checkedAt;
}

async function applyConferenceToLoad(
  transaction: RecordTransaction,
  { id: conferenceId, checkedAt, result, volumesCounted }: Conference,
  load: Load,
): Promise<void> {
  const checkedStatus = result === 'ok' ? 'checked' : 'discrepancy';
  await transaction.update('loads', load.id, {
    check: { conferenceId, checkedAt, result, volumesCounted, acceptance: null },
    status: getOpenConferenceStage(load) === 'loading' ? checkedStatus : load.status,
  });
}
