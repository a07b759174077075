import * as z from 'zod';

import {
  type CalendarDate,
  calendarDateSchema,
  DomainError,
  idSchema,
  noteSchema,
  positiveCentsSchema,
  requiredNoteSchema,
} from '../core';
import type { RecordTransaction } from '../records';
import {
  applyPayment,
  getOpenBalanceCents,
  getPartyKey,
  isOpenEntry,
  sumAmountCents,
  sumOpenBalanceCents,
} from './entries';
import { entryIdsSchema, type FinanceEntry, type Payment } from './schemas';

const paymentInputSchema = z.object({
  amountCents: positiveCentsSchema,
  paymentDate: calendarDateSchema,
  note: noteSchema,
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

export function createPaymentInputSchema(today: CalendarDate): typeof paymentInputSchema {
  return paymentInputSchema.extend({
    paymentDate: calendarDateSchema.refine((date) => date <= today, 'finance.futurePaymentDate'),
  });
}

export const transferRequestSchema = paymentInputSchema.extend({
  transferId: idSchema,
  entryIds: entryIdsSchema,
  allowsOverpayment: z.boolean(),
});
export type TransferRequest = z.infer<typeof transferRequestSchema>;

export const writeOffInputSchema = z.object({ reason: requiredNoteSchema });

/** The payments that are neither a reversal nor reversed. `payments` are all those of one entry. */
export function listEffectivePayments(payments: readonly Payment[]): Payment[] {
  const reversedIds = new Set(payments.map((payment) => payment.reversedPaymentId));
  return payments.filter((payment) => payment.reversedPaymentId === null && !reversedIds.has(payment.id));
}

/** The balance is the one inside the transaction, so a colleague's concurrent payment is counted. */
function assertWithinBalance(
  entries: readonly FinanceEntry[],
  { amountCents, allowsOverpayment }: { amountCents: number; allowsOverpayment: boolean },
): void {
  if (entries.some((entry) => entry.status === 'cancelled')) throw new DomainError('finance.entryCancelled');
  const balanceCents = sumOpenBalanceCents(entries);
  if (amountCents > balanceCents && !allowsOverpayment) {
    throw new DomainError('finance.exceedsBalance', { balanceCents, amountCents });
  }
}

/** A payment that a user enters. One above the open balance needs `allowsOverpayment`. */
export async function recordPayment(
  transaction: RecordTransaction,
  request: PaymentInput & { paymentId: string; entryId: string; allowsOverpayment: boolean },
): Promise<void> {
  if (!(await transaction.find('payments', request.paymentId))) {
    assertWithinBalance([await transaction.get('financeEntries', request.entryId)], request);
  }
  await applyPayment(transaction, request);
}

/** The reversal takes the payment's date, so that the two cancel out in every report period. */
export async function reversePayment(transaction: RecordTransaction, paymentId: string): Promise<void> {
  const payment = await transaction.get('payments', paymentId);
  if (payment.reversedPaymentId !== null) throw new DomainError('finance.reversalIsFinal');
  await applyPayment(transaction, {
    paymentId: `${paymentId}-reversal`,
    entryId: payment.entryId,
    amountCents: -payment.amountCents,
    paymentDate: payment.paymentDate,
    reversedPaymentId: paymentId,
  });
}

/** Lowers the entry's amount to what was paid. It refuses a balance other than the one that the user saw. */
export async function writeOffEntry(
  transaction: RecordTransaction,
  { entryId, balanceCents, reason }: { entryId: string; balanceCents: number; reason: string },
): Promise<void> {
  const entry = await transaction.get('financeEntries', entryId);
  if (entry.status === 'cancelled') throw new DomainError('finance.entryCancelled');
  const isReplay = !isOpenEntry(entry) && entry.writtenOffCents > 0 && entry.writeOffReason === reason;
  if (isReplay) return;
  if (getOpenBalanceCents(entry) !== balanceCents) throw new DomainError('finance.balanceChanged');

  await transaction.update('financeEntries', entryId, {
    status: 'paid',
    amountCents: entry.amountCents - balanceCents,
    writtenOffCents: entry.writtenOffCents + balanceCents,
    writeOffReason: reason,
  });
}

/** Each entry's share of `amountCents`, in the order of `entries`. The last one takes any excess. */
export function allocateTransfer(entries: readonly FinanceEntry[], amountCents: number): number[] {
  let remainingCents = amountCents;
  return entries.map((entry, index) => {
    const isLast = index === entries.length - 1;
    const shareCents = isLast ? remainingCents : Math.min(remainingCents, getOpenBalanceCents(entry));
    remainingCents -= shareCents;
    return shareCents;
  });
}

/** Pays several entries of one party from one amount. `storedPayments` are those that have `transferId`. */
export async function applyTransfer(
  transaction: RecordTransaction,
  request: TransferRequest,
  storedPayments: readonly Payment[],
): Promise<void> {
  const { transferId, entryIds, amountCents, paymentDate, note } = request;
  const entries = await Promise.all(entryIds.map((id) => transaction.get('financeEntries', id)));

  if (storedPayments.length > 0) {
    const isSameTransfer =
      sumAmountCents(storedPayments) === amountCents &&
      storedPayments.every(
        (payment) => entryIds.includes(payment.entryId) && payment.paymentDate === paymentDate,
      );
    if (!isSameTransfer) throw new DomainError('common.conflict', { collection: 'payments', id: transferId });
    return;
  }

  if (paymentDate > (await transaction.getToday())) throw new DomainError('finance.futurePaymentDate');
  const partyKeys = new Set(entries.map((entry) => `${entry.kind}/${getPartyKey(entry)}`));
  if (partyKeys.size > 1) throw new DomainError('finance.mixedParties');
  assertWithinBalance(entries, request);

  const shares = allocateTransfer(entries, amountCents);
  await Promise.all(
    entryIds.map(async (entryId, index) => {
      const shareCents = shares[index];
      if (!shareCents) return;
      const paymentId = `${transferId}-${index + 1}`;
      await applyPayment(transaction, {
        paymentId,
        entryId,
        amountCents: shareCents,
        paymentDate,
        note,
        transferId,
      });
    }),
  );
}
