import { isLiveTaxDocument } from '../fiscal/schemas';
import type { LoadInput } from './loadInput';
import type { Load, LoadCharge } from './schemas';

const READY_FIELDS = ['customerId', 'volumeCount', 'weightKg'] as const;
export type LoadReadyField = (typeof READY_FIELDS)[number];

/** The fields that a transport document states. */
const DOCUMENT_FIELDS: (keyof LoadInput)[] = [
  'customerId',
  'description',
  'volumeCount',
  'weightKg',
  'cargoValueCents',
  'invoiceKeys',
  'sender',
  'recipient',
  'productCode',
  'chargeCents',
];

/** The fields that keep the load a draft. */
export function listMissingLoadFields(load: Pick<Load, LoadReadyField>): LoadReadyField[] {
  return READY_FIELDS.filter((field) => !load[field]);
}

export function hasLoadDeparted({ status }: Load): boolean {
  return status === 'inTransit' || status === 'delivered';
}

export function listLockedLoadFields(load: Load, charge: LoadCharge | null = null): (keyof LoadInput)[] {
  if (isLiveTaxDocument(load.taxDocument)) {
    // A document can be issued without volumes or a charge. The load must still be able to become ready and be billed.
    const isUnstated = (field: keyof LoadInput): boolean =>
      (field === 'volumeCount' && !load.volumeCount) || (field === 'chargeCents' && !charge?.amountCents);
    return DOCUMENT_FIELDS.filter((field) => !isUnstated(field));
  }
  // Invoice keys stay editable after departure, since the document may yet have to be corrected and issued.
  return hasLoadDeparted(load) ? ['volumeCount'] : [];
}

/** Whether `changes` void the load's check. The order of the keys does not matter. */
export function requiresNewCheck(load: Load, changes: Partial<LoadInput>): boolean {
  if (!load.check || hasLoadDeparted(load)) return false;
  const { volumeCount = load.volumeCount, invoiceKeys = load.invoiceKeys } = changes;
  const checkedKeys = new Set(load.invoiceKeys);
  const hasSameKeys =
    invoiceKeys.length === checkedKeys.size && invoiceKeys.every((key) => checkedKeys.has(key));
  return volumeCount !== load.volumeCount || !hasSameKeys;
}
