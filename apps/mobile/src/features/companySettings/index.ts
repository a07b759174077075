import { getChangedFields, type RecordFields } from '@eixo/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, leaveSavedForm, useSubmit, useZodForm } from '@/shared/form';
import { useWorkspace } from '@/shared/session';

/** A form over fields of the company's record in `collection`. It saves only the changed ones, then goes back. */
export function useSettingsForm<
  C extends 'companies' | 'companyRates',
  Values extends FieldValues & Partial<RecordFields<C>>,
>(
  collection: C,
  schema: z.ZodType<Values, Values>,
  record: NoInfer<Values>,
  confirmChanges?: (changes: Partial<Values>) => Promise<boolean>,
): { form: Form<Values>; submits: { label: string; action: InlineAction }[] } {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const [openedRecord] = useState(record);
  const form = useZodForm(schema, openedRecord);

  const action = useSubmit(form, async (values) => {
    const changes = getChangedFields(openedRecord, values);
    if (confirmChanges && !(await confirmChanges(changes))) return;
    await workspace.write((transaction) =>
      transaction.update(collection, workspace.actor.companyId, changes as Partial<RecordFields<C>>),
    );
    showMessage(t('common.saved'));
    leaveSavedForm(form);
  });
  return { form, submits: [{ label: t('common.actions.save'), action }] };
}
