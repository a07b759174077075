import { type EntryInput, isLoadReceivable, LOAD_PURPOSES } from '@eixo/domain';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Form, SelectField } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useRecord } from '@/shared/session';

/** Asks whether a receivable bills its load's freight, so that the freight is not billed a second time. */
export function LoadPurposeField({ form }: { form: Form<EntryInput> }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { control, getValues, setValue } = form;
  const [kind, loadId, purpose] = useWatch({ control, name: ['kind', 'loadId', 'loadPurpose'] });
  const customerId = useRecord('loads', loadId).data?.customerId;
  const charge = useRecord('loadCharges', loadId).data;
  const chargeCents = charge?.amountCents;
  const isBilled = Boolean(charge?.receivableId);
  const isShown = isLoadReceivable({ kind, loadId });

  // Fills only what the user has left empty.
  useEffect(() => {
    if (!isShown) return;
    if (customerId && !getValues('customerId')) setValue('customerId', customerId, { shouldValidate: true });
    if (purpose === 'freight' && chargeCents && !getValues('amountCents'))
      setValue('amountCents', chargeCents, { shouldValidate: true });
  }, [getValues, setValue, isShown, purpose, customerId, chargeCents]);

  function getHint(): string | undefined {
    if (isBilled) return t('finance.loadPurposes.billedHint');
    if (!chargeCents) return undefined;
    return t('finance.loadPurposes.unbilledHint', { amount: formatMoney(chargeCents) });
  }

  if (!isShown) return null;
  return (
    <SelectField
      control={control}
      name="loadPurpose"
      label={t('finance.loadPurposes.label')}
      hint={getHint()}
      choices={LOAD_PURPOSES.filter((value) => !isBilled || value === 'extra' || value === purpose).map(
        (value) => ({
          value,
          label: t(`finance.loadPurposes.${value}.label`),
          description: t(`finance.loadPurposes.${value}.description`),
        }),
      )}
    />
  );
}
