import { profileInputSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/shared/feedback';
import { FormSheet, Input, TextField, useSubmit, useZodForm } from '@/shared/form';
import { useCurrentUser, useWorkspace } from '@/shared/session';

export function ProfileSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const user = useCurrentUser();
  const { showMessage } = useFeedback();
  const form = useZodForm(profileInputSchema, { name: user.name });
  const submit = useSubmit(form, async (input) => {
    await workspace.write((transaction) => transaction.update('users', user.id, input));
    showMessage(t('common.saved'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('team.profile.title')}
      form={form}
      submit={submit}
      submitLabel={t('common.actions.save')}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="name"
        kind="name"
        autoComplete="name"
        label={t('team.profile.name')}
        enterKeyHint="done"
        onSubmitEditing={() => submit.run()}
      />
      <Input readOnly label={t('team.profile.email')} value={user.email} />
    </FormSheet>
  );
}
