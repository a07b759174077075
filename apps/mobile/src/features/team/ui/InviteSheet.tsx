import { invitationInputSchema, type SentInvitation } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoleChoices } from '@/entities/user';
import { FormSheet, SelectField, TextField, useSubmit, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';

import { useSendInvitation } from '../model/useSendInvitation';

export function InviteSheet({
  onSent,
  onDismiss,
}: {
  onSent(invitation: SentInvitation): void;
  onDismiss(): void;
}): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const roleChoices = useRoleChoices();
  const sendInvitation = useSendInvitation();
  const form = useZodForm(invitationInputSchema, { email: '', role: null });
  const submit = useSubmit(form, async (input) => onSent(await sendInvitation(id, input)));

  return (
    <FormSheet
      title={t('team.invitation.invite')}
      form={form}
      submit={submit}
      submitLabel={t('team.invitation.send')}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('team.invitation.email')}
        hint={t('team.invitation.emailHint')}
      />
      <SelectField
        control={form.control}
        name="role"
        label={t('team.invitation.role')}
        choices={roleChoices}
      />
    </FormSheet>
  );
}
