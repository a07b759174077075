import { calculateFreight, type FreightInput, quoteInputSchema, toFreightInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FreightLines, MarginLine, QuoteMinimumFreight } from '@/entities/quote';
import { useFormatter } from '@/shared/i18n';
import { Card, Inline, Text } from '@/shared/ui';

import type { QuoteFormValues } from '../model/useQuoteForm';

const FREIGHT_FIELDS = [
  'distanceKm',
  'weightKg',
  'cargoValueCents',
  'tollsCents',
  'ratePerKm',
  'ratePerTon',
  'adValoremPct',
  'feesCents',
] as const;

interface LiveFreightProps {
  control: Control<QuoteFormValues>;
}

/** `null` while a field holds an invalid number, so that no price is shown for it. */
function useFreightInput(control: Control<QuoteFormValues>): FreightInput | null {
  const values = useWatch({ control, name: FREIGHT_FIELDS });
  const entries = FREIGHT_FIELDS.map((field, index) => [field, values[index]] as const);
  const isValid = entries.every(
    ([field, value]) => quoteInputSchema.shape[field].safeParse(value ?? 0).success,
  );
  return isValid
    ? toFreightInput(Object.fromEntries(entries) as Record<keyof FreightInput, number | null>)
    : null;
}

export function LiveFreightBreakdown({ control }: LiveFreightProps): ReactNode {
  const { t } = useTranslation();
  const input = useFreightInput(control);
  return (
    <>
      <Card>
        {input ? (
          <>
            <FreightLines input={input} />
            <MarginLine input={input} />
          </>
        ) : (
          <Text variant="detail" color="muted">
            {t('quotes.price.incomplete')}
          </Text>
        )}
      </Card>
      <QuoteMinimumFreight input={input} />
    </>
  );
}

export function LiveFreightTotal({ control }: LiveFreightProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const input = useFreightInput(control);
  return (
    <Inline>
      <Text weight="semibold">{t('quotes.price.total')}</Text>
      <Text variant="display" color="primary" align="right" aria-live="polite" fitsWidth fill>
        {input ? formatMoney(calculateFreight(input).totalCents) : '—'}
      </Text>
    </Inline>
  );
}
