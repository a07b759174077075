import type * as z from 'zod';

import { type CalendarDate, centsSchema, DomainError, percentSchema, quantitySchema } from '../core';
import { getChangedFields, type RecordTransaction } from '../records';
import { calculateFreight, type FreightInput } from './freight';
import { assertQuoteUndecided } from './quoteStatus';
import { type Quote, quoteSchema } from './schemas';

/** An amount or rate that is left empty counts as zero. */
export const quoteInputSchema = quoteSchema
  .pick({
    customerId: true,
    origin: true,
    destination: true,
    distanceKm: true,
    weightKg: true,
    validUntil: true,
  })
  .extend({
    cargoValueCents: centsSchema.nullable(),
    tollsCents: centsSchema.nullable(),
    ratePerKm: quantitySchema.nullable(),
    ratePerTon: quantitySchema.nullable(),
    adValoremPct: percentSchema.nullable(),
    feesCents: centsSchema.nullable(),
  });
export type QuoteInput = z.infer<typeof quoteInputSchema>;

type QuoteTerms = FreightInput & Pick<Quote, 'customerId' | 'origin' | 'destination' | 'validUntil'>;

export function toFreightInput(values: Record<keyof FreightInput, number | null>): FreightInput {
  return {
    distanceKm: values.distanceKm ?? 0,
    weightKg: values.weightKg ?? 0,
    cargoValueCents: values.cargoValueCents ?? 0,
    tollsCents: values.tollsCents ?? 0,
    ratePerKm: values.ratePerKm ?? 0,
    ratePerTon: values.ratePerTon ?? 0,
    adValoremPct: values.adValoremPct ?? 0,
    feesCents: values.feesCents ?? 0,
  };
}

function toQuoteTerms(input: QuoteInput): QuoteTerms {
  const { customerId, origin, destination, validUntil } = input;
  return { customerId, origin, destination, validUntil, ...toFreightInput(input) };
}

async function deriveQuoteFields(
  transaction: RecordTransaction,
  terms: QuoteTerms,
  today: CalendarDate,
): Promise<Pick<Quote, 'status' | 'customerName' | 'totalCents'>> {
  if (terms.validUntil < today) throw new DomainError('quotes.validityInPast');
  const customer = await transaction.get('customers', terms.customerId);
  return { status: 'draft', customerName: customer.name, totalCents: calculateFreight(terms).totalCents };
}

/** Creates a draft. */
export async function createQuote(
  transaction: RecordTransaction,
  id: string,
  input: QuoteInput,
): Promise<void> {
  const terms = toQuoteTerms(input);
  const [isReplay, today] = await Promise.all([
    transaction.isReplay('quotes', id, terms),
    transaction.getToday(),
  ]);
  if (isReplay) return;
  const [derivedFields, number] = await Promise.all([
    deriveQuoteFields(transaction, terms, today),
    transaction.allocateNumber('quotes'),
  ]);
  await transaction.create('quotes', id, {
    ...terms,
    ...derivedFields,
    number,
    quoteDate: today,
    loadId: null,
  });
}

/**
 * Writes what differs from `openedQuote`, and prices the result together with a colleague's edits.
 * The quote becomes a draft, since the customer has not seen this version.
 */
export async function updateQuote(
  transaction: RecordTransaction,
  openedQuote: Quote,
  input: QuoteInput,
): Promise<void> {
  const [quote, today] = await Promise.all([
    transaction.get('quotes', openedQuote.id),
    transaction.getToday(),
  ]);
  assertQuoteUndecided(quote);
  const changes = getChangedFields(openedQuote, toQuoteTerms(input));
  const derivedFields = await deriveQuoteFields(transaction, { ...quote, ...changes }, today);
  await transaction.update('quotes', quote.id, { ...changes, ...derivedFields });
}
