import { DomainError } from '../core';
import { sumAmountCents } from '../finance/entries';
import { listLoadReceivables, repriceLoadReceivables } from '../finance/loadReceivables';
import { isLiveTaxDocument } from '../fiscal/schemas';
import { getChangedFields, type RecordTransaction } from '../records';
import type { LoadInput, UpdateLoadRequest } from './loadInput';
import { changesLockedField, listMissingLoadFields, requiresNewCheck } from './loadRules';
import { EMPTY_LOAD } from './newLoad';
import type { Load, LoadStatus } from './schemas';

async function readCustomerName(transaction: RecordTransaction, customerId: string | null): Promise<string> {
  return customerId === null ? '' : (await transaction.get('customers', customerId)).name;
}

/** Every load gets a `loadCharges` record, whose amount is 0 until the load has a price. */
export async function createLoad(
  transaction: RecordTransaction,
  id: string,
  { chargeCents, ...input }: Partial<LoadInput>,
  quoteId: string | null = null,
): Promise<void> {
  const chargeFields = { amountCents: chargeCents ?? 0 };
  const [isReplay] = await Promise.all([
    transaction.isReplay('loads', id, input),
    transaction.isReplay('loadCharges', id, chargeFields),
  ]);
  if (isReplay) return;

  const fields = { ...EMPTY_LOAD, ...input, quoteId };
  const [customerName, number] = await Promise.all([
    readCustomerName(transaction, fields.customerId),
    transaction.allocateNumber('loads'),
  ]);
  const status = listMissingLoadFields(fields).length > 0 ? 'draft' : 'ready';
  await transaction.create('loads', id, { ...fields, customerName, number, status });
  await transaction.create('loadCharges', id, { ...chargeFields, receivableId: null });
}

/** Whether the rules let the app edit the load itself. Any other load is edited by the `updateLoad` callable. */
export async function isClientEditableLoad(transaction: RecordTransaction, loadId: string): Promise<boolean> {
  const [load, charge] = await Promise.all([
    transaction.get('loads', loadId),
    transaction.find('loadCharges', loadId),
  ]);
  return (
    ['draft', 'ready', 'awaitingCheck'].includes(load.status) &&
    !load.trip &&
    !load.check &&
    !isLiveTaxDocument(load.taxDocument) &&
    !charge?.receivableId
  );
}

export async function updateLoad(transaction: RecordTransaction, request: UpdateLoadRequest): Promise<void> {
  const { loadId, sendsToCheck = false } = request;
  const [load, charge] = await Promise.all([
    transaction.get('loads', loadId),
    transaction.find('loadCharges', loadId),
  ]);
  if (load.status === 'cancelled') throw new DomainError('loads.cancelled');

  const changes = getChangedFields({ ...load, chargeCents: charge?.amountCents || null }, request.changes);
  if (changesLockedField(load, charge, changes)) {
    throw new DomainError(
      isLiveTaxDocument(load.taxDocument) ? 'loads.lockedByDocument' : 'loads.lockedByDeparture',
    );
  }

  const { chargeCents, ...fields } = changes;
  const voidsCheck = requiresNewCheck(load, changes);
  const updatedLoad = await transaction.update('loads', loadId, {
    ...fields,
    status: getStatusAfterEdit({ ...load, ...fields }, { sendsToCheck, voidsCheck }),
    check: voidsCheck ? null : load.check,
    customerName:
      fields.customerId === undefined
        ? load.customerName
        : await readCustomerName(transaction, fields.customerId),
  });

  if (chargeCents !== undefined) {
    await transaction.upsert('loadCharges', loadId, {
      amountCents: chargeCents ?? 0,
      receivableId: charge?.receivableId ?? null,
    });
  }
  await updateReceivables(transaction, updatedLoad, changes);
}

function getStatusAfterEdit(
  load: Load,
  { sendsToCheck, voidsCheck }: { sendsToCheck: boolean; voidsCheck: boolean },
): LoadStatus {
  const isInPreparation = load.status === 'draft' || load.status === 'ready';
  if (listMissingLoadFields(load).length > 0) {
    if (isInPreparation && !sendsToCheck) return 'draft';
    throw new DomainError('loads.incomplete');
  }
  if (isInPreparation) return sendsToCheck ? 'awaitingCheck' : 'ready';
  return voidsCheck ? 'awaitingCheck' : load.status;
}

/** Keeps the amount and party of the load's receivables equal to its own, for as long as nothing of them is settled. */
async function updateReceivables(
  transaction: RecordTransaction,
  load: Load,
  { chargeCents, customerId }: Partial<LoadInput>,
): Promise<void> {
  if (chargeCents === undefined && customerId === undefined) return;
  const receivables = await listLoadReceivables(transaction, load.id);
  if (receivables.length === 0) return;
  if (receivables.some(({ paidCents, writtenOffCents }) => paidCents > 0 || writtenOffCents > 0))
    throw new DomainError('loads.receivableSettled');

  const totalCents = chargeCents === undefined ? sumAmountCents(receivables) : chargeCents;
  if (!totalCents || !load.customerId) throw new DomainError('loads.billed');
  await repriceLoadReceivables(transaction, receivables, totalCents, {
    customerId: load.customerId,
    partyName: load.customerName,
  });
}
