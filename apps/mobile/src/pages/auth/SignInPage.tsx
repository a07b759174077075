import { signInSchema } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField, RoadIllustration, signIn } from '@/features/auth';
import { ActionError } from '@/shared/feedback';
import { TextField, useSubmit, useZodForm } from '@/shared/form';
import { useServices } from '@/shared/services';
import { Button, Inline, TextButton } from '@/shared/ui';
import { AccountScreen } from '@/widgets/screen';

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const form = useZodForm(signInSchema, { email: '', password: '' });
  const submit = useSubmit(form, (credentials) => signIn(services, credentials));

  return (
    <AccountScreen
      illustration={<RoadIllustration />}
      title={t('auth.signIn.title')}
      bottomBar={
        <>
          <ActionError action={submit} />
          <Button label={t('auth.signIn.submit')} isLoading={submit.isRunning} onPress={submit.run} />
          <Button
            label={t('auth.signIn.createAccount')}
            variant="secondary"
            onPress={() => router.push('/sign-up')}
          />
        </>
      }
    >
      <TextField control={form.control} name="email" kind="email" label={t('auth.email')} />
      <PasswordField control={form.control} onSubmit={submit.run} />
      <Inline justify="flex-end">
        <TextButton
          label={t('auth.signIn.forgotPassword')}
          onPress={() =>
            router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })
          }
        />
      </Inline>
    </AccountScreen>
  );
}
