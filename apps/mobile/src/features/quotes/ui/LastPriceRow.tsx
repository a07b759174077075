import { formatReference, getQuoteStatus, type Quote } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findLastRouteQuote } from '@/entities/quote';
import type { Form } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useToday } from '@/shared/session';
import { Row, RowGroup, TextButton } from '@/shared/ui';

import type { QuoteFormValues } from '../model/useQuoteForm';

interface LastPriceRowProps {
  form: Form<QuoteFormValues>;
  quoteId: string;
}

/** The customer's last price for the form's route, when there is one. */
export function LastPriceRow({ form, quoteId }: LastPriceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatWeight } = useFormatter();
  const today = useToday();
  const [customerId, origin, destination] = useWatch({
    control: form.control,
    name: ['customerId', 'origin', 'destination'],
  });
  const lastQuote = useLocalQuery(findLastRouteQuote, {
    customerId,
    origin,
    destination,
    excludedId: quoteId,
  }).data;
  if (!lastQuote) return null;

  return (
    <RowGroup>
      <Row
        icon="time-outline"
        title={t('quotes.price.last', { amount: formatMoney(lastQuote.totalCents) })}
        subtitle={[
          formatReference('quotes', lastQuote.number),
          formatWeight(lastQuote.weightKg),
          t(`quotes.statuses.${getQuoteStatus(lastQuote, today)}`),
          formatDate(lastQuote.quoteDate),
        ].join(' · ')}
        trailing={<ReuseRouteButton form={form} lastQuote={lastQuote} />}
      />
    </RowGroup>
  );
}

/** Offers the last quote's distance and tolls while the form has no distance. */
function ReuseRouteButton({ form, lastQuote }: { form: Form<QuoteFormValues>; lastQuote: Quote }): ReactNode {
  const { t } = useTranslation();
  if (useWatch({ control: form.control, name: 'distanceKm' }) !== null) return null;

  function reuseRoute(): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('distanceKm', lastQuote.distanceKm, options);
    if (form.getValues('tollsCents') === null) form.setValue('tollsCents', lastQuote.tollsCents, options);
  }
  return <TextButton label={t('quotes.price.reuse')} onPress={reuseRoute} />;
}
