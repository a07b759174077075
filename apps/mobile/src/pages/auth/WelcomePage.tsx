import { createCompanyRequestSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createCompany, SignOutButton } from '@/features/auth';
import { ActionError } from '@/shared/feedback';
import { TextField, useSubmit, useTaxIdConfirmation, useZodForm } from '@/shared/form';
import { useServices } from '@/shared/services';
import { Button } from '@/shared/ui';
import { AccountScreen } from '@/widgets/screen';

export function WelcomePage(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const confirmTaxId = useTaxIdConfirmation();
  const form = useZodForm(createCompanyRequestSchema, { userName: '', companyName: '', taxId: '' });
  const submit = useSubmit(form, async (request) => {
    if (await confirmTaxId(request.taxId)) await createCompany(services, request);
  });

  return (
    <AccountScreen
      title={t('auth.company.title')}
      subtitle={t('auth.company.subtitle')}
      bottomBar={
        <>
          <ActionError action={submit} />
          <Button label={t('auth.company.submit')} isLoading={submit.isRunning} onPress={submit.run} />
          <SignOutButton />
        </>
      }
    >
      <TextField
        control={form.control}
        name="userName"
        kind="name"
        label={t('auth.company.userName')}
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="companyName"
        kind="name"
        label={t('auth.company.companyName')}
      />
      <TextField control={form.control} name="taxId" kind="code" label={t('auth.company.taxId')} />
    </AccountScreen>
  );
}
