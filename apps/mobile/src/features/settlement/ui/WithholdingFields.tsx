import {
  calculateWithholdings,
  canReachInssCeiling,
  centsSchema,
  inssCeilingSchema,
  type SettlementInput,
  type Trip,
} from '@eixo/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSuggestedCents } from '@/entities/financeEntry';
import { getInssHistory, type InssHistory } from '@/entities/trip';
import { type Form, NumberField, SwitchRow } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useSyncStatus } from '@/shared/session';
import { Column, Notice, QueryView } from '@/shared/ui';

/** Off by default. While it is on, the amount follows the freight and the month until the user edits it. */
export function WithholdingFields({ form, trip }: { form: Form<SettlementInput>; trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const [isWithholding, setIsWithholding] = useState(false);
  const isHistoryComplete = useSyncStatus((status) => status.isHistoryComplete);
  const [typedFreightCents, typedCeilingCents, dueDate] = useWatch({
    control: form.control,
    name: ['agreedFreightCents', 'inssCeilingCents', 'dueDate'],
  });
  const historyQuery = useLocalQuery(getInssHistory, {
    aggregateId: trip.aggregateId,
    month: dueDate.slice(0, 7),
  });

  const freightCents = centsSchema.catch(0).parse(typedFreightCents);
  const ceilingCents = inssCeilingSchema.safeParse(typedCeilingCents).data;
  const withheldInssCents = historyQuery.data?.withheldInssCents ?? 0;
  const withholdings = calculateWithholdings(
    freightCents,
    ceilingCents ? { ceilingCents, withheldInssCents } : undefined,
  );
  useSuggestedCents(form, 'withholdingCents', isWithholding ? withholdings.totalCents : 0);

  return (
    <Column>
      <SwitchRow
        label={t('finance.settlement.withhold')}
        hint={t('finance.settlement.withholdHint')}
        value={isWithholding}
        onChange={(isOn) => {
          setIsWithholding(isOn);
          form.setValue('withholdingCents', 0);
        }}
      />
      {isWithholding && (
        <QueryView query={historyQuery}>
          {(history) => (
            <>
              {!isHistoryComplete && (
                <Notice tone="warning" message={t('trips.withholding.historyIncomplete')} />
              )}
              {canReachInssCeiling(freightCents, withheldInssCents) && (
                <InssCeilingField form={form} history={history} year={dueDate.slice(0, 4)} />
              )}
              <NumberField
                control={form.control}
                name="withholdingCents"
                kind="money"
                label={t('finance.settlement.withheld')}
                hint={t('trips.withholding.breakdown', {
                  inss: formatAmount(withholdings.inssCents),
                  sest: formatAmount(withholdings.sestCents),
                  senat: formatAmount(withholdings.senatCents),
                })}
              />
            </>
          )}
        </QueryView>
      )}
    </Column>
  );
}

/** Required while it is mounted: the form's schema accepts `undefined`, but not the `null` of an empty field. */
function InssCeilingField({
  form: { control, setValue },
  history: { ceilingCents, withheldInssCents },
  year,
}: {
  form: Form<SettlementInput>;
  history: InssHistory;
  year: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  useEffect(() => {
    setValue('inssCeilingCents', ceilingCents as number);
    return () => setValue('inssCeilingCents', undefined);
  }, [setValue, ceilingCents, year]);

  return (
    <>
      <Notice
        tone="info"
        message={t('trips.withholding.nearCeiling', { amount: formatMoney(withheldInssCents) })}
      />
      <NumberField
        control={control}
        name="inssCeilingCents"
        kind="money"
        label={t('trips.withholding.ceiling', { year })}
        hint={t('trips.withholding.ceilingHint')}
      />
    </>
  );
}
