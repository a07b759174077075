import { deepEqual } from 'fast-equals';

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

/** Whether `changes` alter a locked field. A party's empty postcode can still be filled in, since a manifest needs it. */
export function changesLockedField(
  load: Load,
  charge: LoadCharge | null,
  changes: Partial<LoadInput>,
): boolean {
  return listLockedLoadFields(load, charge).some((field) => {
    if (!(field in changes)) return false;
    if (field !== 'sender' && field !== 'recipient') return true;
    const party = changes[field];
    return !party || !deepEqual(load[field], { ...party, address: { ...party.address, postalCode: '' } });
  });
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
