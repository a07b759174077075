import * as z from 'zod';

import {
  addCalendarMonths,
  type CalendarDate,
  calendarDateSchema,
  centsSchema,
  DomainError,
  formatReference,
  idSchema,
  nameSchema,
  positiveCentsSchema,
} from '../core';
import { hasChangedFields, type RecordTransaction } from '../records';
import type { Deduction, Trip } from '../trips/schemas';
import { inssCeilingSchema } from '../trips/withholding';
import { applyPayment, buildEntryFields, type NewEntry, sumAmountCents } from './entries';
import { listEffectivePayments, reversePayment } from './payments';
import type { Payment } from './schemas';

export const MAX_DEDUCTION_COUNT = 30;

const WITHHOLDING_DESCRIPTION = 'INSS, SEST, SENAT';
const WITHHOLDING_PARTY_NAME = 'Receita Federal';
const WITHHOLDING_DUE_DAY = 20;

export const settlementInputSchema = z.object({
  agreedFreightCents: centsSchema,
  advanceCents: centsSchema,
  deductions: z
    .array(z.object({ description: nameSchema, amountCents: positiveCentsSchema }))
    .max(MAX_DEDUCTION_COUNT, 'finance.tooManyDeductions'),
  /** Tax that the company keeps from the balance and owes to the tax authority. */
  withholdingCents: centsSchema,
  /** Absent while the month's INSS cannot reach the ceiling. It is stored for the year's later settlements. */
  inssCeilingCents: inssCeilingSchema.optional(),
  dueDate: calendarDateSchema,
});
export type SettlementInput = z.infer<typeof settlementInputSchema>;

export const payAggregateRequestSchema = settlementInputSchema.extend({
  tripId: idSchema,
  settlementId: idSchema,
  // A callable receives `undefined` as `null`.
  inssCeilingCents: inssCeilingSchema.nullish(),
});
export type PayAggregateRequest = z.infer<typeof payAggregateRequestSchema>;

function listSettlementDeductions({
  deductions,
  withholdingCents,
}: Pick<SettlementInput, 'deductions' | 'withholdingCents'>): Deduction[] {
  const withholding: Deduction = {
    kind: 'withholding',
    description: WITHHOLDING_DESCRIPTION,
    amountCents: withholdingCents,
  };
  return [
    ...deductions.map((deduction): Deduction => ({ ...deduction, kind: 'other' })),
    ...(withholdingCents > 0 ? [withholding] : []),
  ];
}

/** Negative when the advance and the deductions exceed the freight. */
export function calculateSettlementBalance(
  input: Omit<SettlementInput, 'dueDate' | 'inssCeilingCents'>,
): number {
  return input.agreedFreightCents - input.advanceCents - sumAmountCents(listSettlementDeductions(input));
}

export function isSettleableTrip(trip: Trip): boolean {
  return trip.status === 'closed' && trip.aggregateId !== null;
}

export type SettledTrip = Trip & { settledAt: string; settlement: NonNullable<Trip['settlement']> };

export function isSettledTrip(trip: Trip): trip is SettledTrip {
  return trip.settlement !== null;
}

type TripPayable = Pick<NewEntry, 'source' | 'amountCents' | 'dueDate'> & Partial<NewEntry>;

/** Returns `id`, or `null` for a zero amount, which creates nothing. */
async function createTripPayable(
  transaction: RecordTransaction,
  trip: Trip,
  id: string,
  payable: TripPayable,
): Promise<string | null> {
  if (payable.amountCents === 0) return null;
  await transaction.create(
    'financeEntries',
    id,
    buildEntryFields({
      kind: 'payable',
      category: 'aggregate',
      partyName: trip.aggregateName,
      aggregateId: trip.aggregateId,
      tripId: trip.id,
      reference: formatReference('trips', trip.number),
      ...payable,
    }),
  );
  return id;
}

/** Creates the payable for an advance, with its payment. Returns the trip's new `advanceEntryId`. */
export async function createPaidAdvance(
  transaction: RecordTransaction,
  trip: Trip,
  { entryId, amountCents, paymentDate }: { entryId: string; amountCents: number; paymentDate: CalendarDate },
): Promise<string | null> {
  const payable = { source: 'advance', amountCents, dueDate: paymentDate } as const;
  if (!(await createTripPayable(transaction, trip, entryId, payable))) return null;
  await applyPayment(transaction, { paymentId: `${entryId}-payment`, entryId, amountCents, paymentDate });
  return entryId;
}

/** Reverses `advancePayments`, which are all those of the trip's advance entry, and cancels that entry. */
export async function cancelPaidAdvance(
  transaction: RecordTransaction,
  { advanceEntryId }: Trip,
  advancePayments: readonly Payment[],
): Promise<void> {
  if (!advanceEntryId) return;
  for (const payment of listEffectivePayments(advancePayments)) await reversePayment(transaction, payment.id);
  await transaction.update('financeEntries', advanceEntryId, { status: 'cancelled' });
}

/** Payments are immutable, so a corrected advance is a new entry. */
async function replaceAdvance(
  transaction: RecordTransaction,
  trip: Trip,
  { settlementId, advanceCents }: PayAggregateRequest,
  advancePayments: readonly Payment[],
): Promise<string | null> {
  await cancelPaidAdvance(transaction, trip, advancePayments);
  return createPaidAdvance(transaction, trip, {
    entryId: `${settlementId}-advance`,
    amountCents: advanceCents,
    paymentDate: trip.startedDate ?? (await transaction.getToday()),
  });
}

/** Settles a closed trip with its aggregate. `advancePayments` are all payments of the trip's advance entry. */
export async function settleAggregateTrip(
  transaction: RecordTransaction,
  request: PayAggregateRequest,
  advancePayments: readonly Payment[],
): Promise<void> {
  const {
    tripId,
    settlementId,
    agreedFreightCents,
    advanceCents,
    withholdingCents,
    inssCeilingCents,
    dueDate,
  } = request;
  const trip = await transaction.get('trips', tripId);
  const deductions = listSettlementDeductions(request);
  if (trip.settlement) {
    if (trip.settlement.id !== settlementId) throw new DomainError('finance.alreadySettled');
    const isSameRequest =
      !hasChangedFields(trip, { agreedFreightCents, advanceCents }) &&
      !hasChangedFields({ dueDate, ...trip.settlement }, { deductions, dueDate });
    if (!isSameRequest) throw new DomainError('common.conflict', { collection: 'trips', id: tripId });
    return;
  }
  if (!isSettleableTrip(trip)) throw new DomainError('finance.tripNotSettleable');
  const balanceCents = calculateSettlementBalance(request);
  if (balanceCents < 0) throw new DomainError('finance.negativeBalance', { balanceCents });

  const advanceEntryId =
    advanceCents === trip.advanceCents
      ? trip.advanceEntryId
      : await replaceAdvance(transaction, trip, request, advancePayments);
  const balanceEntryId = await createTripPayable(transaction, trip, `${settlementId}-balance`, {
    source: 'settlement',
    amountCents: balanceCents,
    dueDate,
  });
  const withholdingEntryId = await createTripPayable(transaction, trip, `${settlementId}-withholding`, {
    source: 'withholding',
    category: 'taxes',
    partyName: WITHHOLDING_PARTY_NAME,
    aggregateId: null,
    description: WITHHOLDING_DESCRIPTION,
    amountCents: withholdingCents,
    dueDate: addCalendarMonths(`${dueDate.slice(0, 7)}-${WITHHOLDING_DUE_DAY}`, 1),
  });

  await transaction.update('trips', tripId, {
    agreedFreightCents,
    advanceCents,
    advanceEntryId,
    settledAt: transaction.now.toISOString(),
    settlement: {
      id: settlementId,
      deductions,
      balanceCents,
      balanceEntryId,
      withholdingEntryId,
      dueDate,
      ...(inssCeilingCents && { inssCeilingCents }),
    },
  });
}
