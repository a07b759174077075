import { createLoad, getChangedFields, type Load, type LoadCharge, requiresNewCheck } from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, useSubmit, useTaxIdConfirmation, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

import { saveLoadChanges } from '../api/saveLoadChanges';
import { loadFormSchema, type LoadFormValues, toLoadFormValues, toLoadInput } from './loadFormValues';

interface LoadFormOptions {
  /** Absent for a new load. */
  load?: Load;
  charge: LoadCharge | null;
  onSaved(loadId: string): void;
}

export function useLoadForm({ load, charge, onSaved }: LoadFormOptions): {
  form: Form<LoadFormValues>;
  loadId: string;
  submit: InlineAction;
} {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();
  const confirmTaxId = useTaxIdConfirmation();
  const newId = useNewId();
  const loadId = load?.id ?? newId;
  const [openedValues] = useState(() => toLoadFormValues(load, charge));
  const form = useZodForm(loadFormSchema, openedValues);

  async function confirmPartyTaxIds(values: LoadFormValues): Promise<boolean> {
    for (const party of ['sender', 'recipient'] as const) {
      const { taxId } = values[party];
      if (taxId !== '' && taxId !== openedValues[party].taxId && !(await confirmTaxId(taxId))) return false;
    }
    return true;
  }

  function confirmNewCheck(): Promise<boolean> {
    return confirm({
      title: t('loads.form.newCheckTitle'),
      message: t('loads.form.newCheckMessage'),
      confirmLabel: t('common.actions.save'),
    });
  }

  const submit = useSubmit(form, async (values) => {
    if (!(await confirmPartyTaxIds(values))) return;
    const input = toLoadInput(values);
    if (load) {
      const changes = getChangedFields(toLoadInput(openedValues), input);
      if (requiresNewCheck(load, changes) && !(await confirmNewCheck())) return;
      await saveLoadChanges(workspace, { loadId, changes });
    } else {
      await workspace.write((transaction) => createLoad(transaction, loadId, input));
    }
    showMessage(t('loads.messages.saved'));
    onSaved(loadId);
  });
  return { form, loadId, submit };
}
