import {
  type FiscalSettingsFields,
  type FiscalSettingsInput,
  fiscalSettingsInputSchema,
  getChangedFields,
} from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, leaveSavedForm, useSubmit, useZodForm } from '@/shared/form';
import { useWorkspace } from '@/shared/session';

export function useFiscalSettingsForm(settings: FiscalSettingsFields): {
  form: Form<FiscalSettingsInput>;
  submit: InlineAction;
} {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage, confirm } = useFeedback();
  const [openedSettings] = useState(settings);
  const form = useZodForm(fiscalSettingsInputSchema, settings);

  const confirmProduction = (): Promise<boolean> =>
    confirm({
      title: t('sefaz.numbering.productionTitle'),
      message: t('sefaz.numbering.productionMessage'),
      confirmLabel: t('sefaz.numbering.productionConfirm'),
    });

  const submit = useSubmit(form, async (input) => {
    const changes = getChangedFields(openedSettings, input);
    if (changes.environment === 'production' && !(await confirmProduction())) return;
    await workspace.call('saveFiscalSettings', changes);
    showMessage(t('sefaz.saved'));
    leaveSavedForm(form);
  });
  return { form, submit };
}
