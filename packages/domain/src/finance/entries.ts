import { type CalendarDate, DomainError, normalizeSearchText } from '../core';
import type { RecordFields, RecordTransaction } from '../records';
import type { FinanceEntry } from './schemas';

type RequiredEntryField = 'kind' | 'partyName' | 'category' | 'amountCents' | 'dueDate';

export type NewEntry = Pick<FinanceEntry, RequiredEntryField> &
  Partial<
    Pick<
      FinanceEntry,
      | 'source'
      | 'customerId'
      | 'aggregateId'
      | 'description'
      | 'loadId'
      | 'tripId'
      | 'vehicleId'
      | 'serviceRecordId'
      | 'reference'
    >
  >;

/** The status of an entry that is not cancelled. */
export function getPaymentStatus(amountCents: number, paidCents: number): 'open' | 'partial' | 'paid' {
  if (paidCents >= amountCents) return 'paid';
  return paidCents > 0 ? 'partial' : 'open';
}

export function getOpenBalanceCents(entry: FinanceEntry): number {
  return entry.status === 'cancelled' ? 0 : Math.max(0, entry.amountCents - entry.paidCents);
}

export function sumOpenBalanceCents(entries: readonly FinanceEntry[]): number {
  return entries.reduce((totalCents, entry) => totalCents + getOpenBalanceCents(entry), 0);
}

export function sumAmountCents(items: readonly { amountCents: number }[]): number {
  return items.reduce((totalCents, item) => totalCents + item.amountCents, 0);
}

/** Share `index` of `shareCount` that add up to `totalCents`. The first ones take the cents that do not divide. */
export function getEqualShareCents(totalCents: number, shareCount: number, index: number): number {
  return Math.floor(totalCents / shareCount) + Number(index < totalCents % shareCount);
}

export function isOpenEntry(entry: FinanceEntry): boolean {
  return entry.status === 'open' || entry.status === 'partial';
}

export function isOverdue(entry: FinanceEntry, today: CalendarDate): boolean {
  return isOpenEntry(entry) && entry.dueDate < today;
}

/** The date under which history lists a paid or cancelled entry. */
export function getHistoryDate(entry: FinanceEntry): CalendarDate {
  return entry.lastPaymentDate ?? entry.dueDate;
}

/** Equal for the entries of one customer, one aggregate or one typed name. It is safe in a route. */
export function getPartyKey({ customerId, aggregateId, partyName }: FinanceEntry): string {
  return customerId ?? aggregateId ?? `name-${normalizeSearchText(partyName).replace(/ /g, '-')}`;
}

export function buildEntryFields(entry: NewEntry): RecordFields<'financeEntries'> {
  return {
    status: getPaymentStatus(entry.amountCents, 0),
    source: 'manual',
    customerId: null,
    aggregateId: null,
    description: '',
    paidCents: 0,
    writtenOffCents: 0,
    writeOffReason: '',
    loadId: null,
    tripId: null,
    vehicleId: null,
    serviceRecordId: null,
    reference: '',
    lastPaymentId: null,
    lastPaymentDate: null,
    reminderAt: null,
    ...entry,
  };
}

export interface PaymentRequest {
  paymentId: string;
  entryId: string;
  /** Negative for a reversal. */
  amountCents: number;
  paymentDate: CalendarDate;
  note?: string;
  reversedPaymentId?: string;
  transferId?: string;
}

/** Writes the payment and the entry's new `paidCents` together. A repeated request has no further effect. */
export async function applyPayment(transaction: RecordTransaction, request: PaymentRequest): Promise<void> {
  const { paymentId, entryId, amountCents, paymentDate } = request;
  if (await transaction.isReplay('payments', paymentId, { entryId, amountCents, paymentDate })) return;

  const entry = await transaction.get('financeEntries', entryId);
  if (entry.status === 'cancelled') throw new DomainError('finance.entryCancelled');

  const paidCents = entry.paidCents + amountCents;
  await transaction.create('payments', paymentId, {
    entryId,
    kind: entry.kind,
    amountCents,
    paymentDate,
    note: request.note ?? '',
    reversedPaymentId: request.reversedPaymentId ?? null,
    transferId: request.transferId ?? null,
  });
  await transaction.update('financeEntries', entryId, {
    paidCents,
    status: getPaymentStatus(entry.amountCents, paidCents),
    lastPaymentId: paymentId,
    lastPaymentDate: paymentDate,
  });
}
