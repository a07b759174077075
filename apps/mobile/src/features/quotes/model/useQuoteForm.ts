import {
  addCalendarDays,
  type CalendarDate,
  createQuote,
  markQuoteSent,
  type Quote,
  quoteInputSchema,
  type Rates,
  ratesSchema,
  toFreightInput,
  updateQuote,
} from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Draft, type Form, useSubmit, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useCompany, useToday, useWorkspace } from '@/shared/session';

const quoteFormSchema = quoteInputSchema.extend({ savesCompanyRates: z.boolean() });
export type QuoteFormValues = z.infer<typeof quoteFormSchema>;

export interface QuoteFormSource {
  companyRates: Rates;
  /** The quote to edit. */
  quote?: Quote;
  /** The quote that a new one repeats. */
  template?: Quote;
  customerId?: string;
}

function getInitialValues(
  { companyRates, quote, template, customerId }: QuoteFormSource,
  today: CalendarDate,
  validityDays: number,
): Draft<QuoteFormValues> {
  const copiedQuote = quote ?? template;
  const rates = copiedQuote ?? companyRates;
  return {
    customerId: copiedQuote?.customerId ?? customerId ?? null,
    origin: copiedQuote?.origin ?? '',
    destination: copiedQuote?.destination ?? '',
    distanceKm: copiedQuote?.distanceKm ?? null,
    weightKg: copiedQuote?.weightKg ?? null,
    cargoValueCents: copiedQuote?.cargoValueCents || null,
    tollsCents: copiedQuote?.tollsCents || null,
    ratePerKm: rates.ratePerKm || null,
    ratePerTon: rates.ratePerTon || null,
    adValoremPct: rates.adValoremPct || null,
    feesCents: rates.feesCents || null,
    validUntil: quote && quote.validUntil >= today ? quote.validUntil : addCalendarDays(today, validityDays),
    savesCompanyRates: false,
  };
}

export function useQuoteForm(
  source: QuoteFormSource,
  onSaved: (quoteId: string) => void,
): { form: Form<QuoteFormValues>; quoteId: string; saveDraft: InlineAction; send: InlineAction } {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const company = useCompany();
  const { showMessage } = useFeedback();
  const newId = useNewId();
  const [openedQuote] = useState(source.quote);
  const quoteId = openedQuote?.id ?? newId;
  const form = useZodForm(quoteFormSchema, getInitialValues(source, useToday(), company.quoteValidityDays));

  async function saveQuote(
    { savesCompanyRates, ...input }: QuoteFormValues,
    status: 'draft' | 'sent',
  ): Promise<void> {
    await workspace.write(async (transaction) => {
      await (openedQuote
        ? updateQuote(transaction, openedQuote, input)
        : createQuote(transaction, quoteId, input));
      if (status === 'sent') await markQuoteSent(transaction, quoteId);
      if (savesCompanyRates)
        await transaction.update('companyRates', company.id, ratesSchema.parse(toFreightInput(input)));
    });
    showMessage(t(status === 'sent' ? 'quotes.messages.sent' : 'quotes.messages.draftSaved'));
    onSaved(quoteId);
  }

  const saveDraft = useSubmit(form, (values) => saveQuote(values, 'draft'));
  const send = useSubmit(form, (values) => saveQuote(values, 'sent'));
  return { form, quoteId, saveDraft, send };
}
