import { formatReference, type Trip } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DeductionFields,
  LiveSettlementBalance,
  useSettlementForm,
  WithholdingFields,
} from '@/features/settlement';
import { DateField, FieldRow, NumberField } from '@/shared/form';
import { DetailHeader } from '@/shared/ui';
import { ManualPayableNotice } from '@/widgets/finance';
import { FormScreen } from '@/widgets/screen';

export function SettlementFormPage({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useSettlementForm(trip);
  const { control } = form;
  return (
    <FormScreen
      title={t('finance.settlement.title')}
      form={form}
      submits={[{ label: t('finance.settlement.confirm'), action: submit }]}
      summary={<LiveSettlementBalance control={control} />}
    >
      <DetailHeader
        headline={t('finance.settlement.headline')}
        subtitle={`${trip.aggregateName} · ${formatReference('trips', trip.number)}`}
      />
      <ManualPayableNotice trip={trip} />
      <FieldRow>
        <NumberField
          control={control}
          name="agreedFreightCents"
          kind="money"
          label={t('finance.settlement.freight')}
        />
        <NumberField
          control={control}
          name="advanceCents"
          kind="money"
          label={t('finance.settlement.advance')}
        />
      </FieldRow>
      <DateField control={control} name="dueDate" label={t('finance.settlement.dueDate')} />
      <DeductionFields control={control} />
      <WithholdingFields form={form} trip={trip} />
    </FormScreen>
  );
}
