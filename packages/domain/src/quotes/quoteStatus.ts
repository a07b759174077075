import { addCalendarDays, type CalendarDate, DomainError } from '../core';
import { createLoad } from '../loads/saveLoad';
import type { RecordTransaction } from '../records';
import type { Quote, QuoteStatus } from './schemas';

export const OPEN_QUOTE_STATUSES: readonly QuoteStatus[] = ['draft', 'sent'];

/** An open quote past `validUntil` is expired before `expireQuotes` has stored that. */
export function getQuoteStatus(
  quote: Pick<Quote, 'status' | 'validUntil'>,
  today: CalendarDate,
): QuoteStatus {
  return OPEN_QUOTE_STATUSES.includes(quote.status) && quote.validUntil < today ? 'expired' : quote.status;
}

const CLOSED_QUOTE_ERRORS = {
  accepted: 'quotes.alreadyAccepted',
  rejected: 'quotes.alreadyRejected',
  expired: 'quotes.expired',
} as const;

export function assertQuoteOpen(quote: Quote, today: CalendarDate): void {
  const status = getQuoteStatus(quote, today);
  if (status !== 'draft' && status !== 'sent') throw new DomainError(CLOSED_QUOTE_ERRORS[status]);
}

export function assertQuoteUndecided({ status }: Quote): void {
  if (status === 'accepted' || status === 'rejected') throw new DomainError(CLOSED_QUOTE_ERRORS[status]);
}

export async function markQuoteSent(transaction: RecordTransaction, quoteId: string): Promise<void> {
  const [quote, today] = await Promise.all([transaction.get('quotes', quoteId), transaction.getToday()]);
  assertQuoteOpen(quote, today);
  await transaction.update('quotes', quoteId, { status: 'sent' });
}

/** Creates the draft load as `loadId`, unless the quote is already accepted. Returns the id of the quote's load. */
export async function acceptQuote(
  transaction: RecordTransaction,
  quoteId: string,
  loadId: string,
): Promise<string> {
  const [quote, today] = await Promise.all([transaction.get('quotes', quoteId), transaction.getToday()]);
  if (quote.loadId) return quote.loadId;
  assertQuoteOpen(quote, today);

  const { customerId, origin, destination, weightKg, cargoValueCents, totalCents } = quote;
  await createLoad(
    transaction,
    loadId,
    {
      customerId,
      origin,
      destination,
      weightKg: weightKg || null,
      cargoValueCents: cargoValueCents || null,
      chargeCents: totalCents,
    },
    quoteId,
  );
  await transaction.update('quotes', quoteId, { status: 'accepted', loadId });
  return loadId;
}

export async function rejectQuote(transaction: RecordTransaction, quoteId: string): Promise<void> {
  const quote = await transaction.get('quotes', quoteId);
  if (quote.status === 'rejected') return;
  assertQuoteUndecided(quote);
  await transaction.update('quotes', quoteId, { status: 'rejected' });
}

/** Makes an expired quote a draft again, at the same price, for the company's validity period. */
export async function renewQuote(transaction: RecordTransaction, quoteId: string): Promise<void> {
  const [quote, today] = await Promise.all([transaction.get('quotes', quoteId), transaction.getToday()]);
  assertQuoteUndecided(quote);
  if (getQuoteStatus(quote, today) !== 'expired') return;
  const { quoteValidityDays } = await transaction.get('companies', quote.companyId);
  await transaction.update('quotes', quoteId, {
    status: 'draft',
    validUntil: addCalendarDays(today, quoteValidityDays),
  });
}
