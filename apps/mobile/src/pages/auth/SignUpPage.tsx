import { signUpSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToSignInButton, createAccount, PasswordField } from '@/features/auth';
import { ActionError } from '@/shared/feedback';
import { TextField, useSubmit, useZodForm } from '@/shared/form';
import { useServices } from '@/shared/services';
import { Button } from '@/shared/ui';
import { AccountScreen } from '@/widgets/screen';

export function SignUpPage(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const form = useZodForm(signUpSchema, { email: '', password: '' });
  const submit = useSubmit(form, (credentials) => createAccount(services, credentials));

  return (
    <AccountScreen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      bottomBar={
        <>
          <ActionError action={submit} />
          <Button label={t('auth.signUp.submit')} isLoading={submit.isRunning} onPress={submit.run} />
          <BackToSignInButton />
        </>
      }
    >
      <TextField control={form.control} name="email" kind="email" label={t('auth.email')} />
      <PasswordField control={form.control} isNew onSubmit={submit.run} />
    </AccountScreen>
  );
}
