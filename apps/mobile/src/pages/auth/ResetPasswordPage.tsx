import { signInSchema } from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToSignInButton, sendPasswordReset } from '@/features/auth';
import { ActionError } from '@/shared/feedback';
import { TextField, useSubmit, useZodForm } from '@/shared/form';
import { useLocale } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { Button, Notice } from '@/shared/ui';
import { AccountScreen } from '@/widgets/screen';

const resetSchema = signInSchema.pick({ email: true });

export function ResetPasswordPage(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const locale = useLocale();
  const params = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useZodForm(resetSchema, { email: params.email ?? '' });
  const submit = useSubmit(form, async ({ email }) => {
    await sendPasswordReset(services, email, locale);
    setRecipient(email);
  });

  return (
    <AccountScreen
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      bottomBar={
        <>
          <ActionError action={submit} />
          <Button label={t('auth.reset.submit')} isLoading={submit.isRunning} onPress={submit.run} />
          <BackToSignInButton />
        </>
      }
    >
      <TextField control={form.control} name="email" kind="email" label={t('auth.email')} />
      {recipient && <Notice tone="success" message={t('auth.reset.sent', { email: recipient })} />}
    </AccountScreen>
  );
}
