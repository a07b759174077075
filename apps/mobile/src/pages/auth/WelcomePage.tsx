import { acceptInvitationRequestSchema, createCompanyRequestSchema } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { acceptInvitation, AccountFooter, createCompany } from '@/features/auth';
import { ActionError } from '@/shared/feedback';
import { TaxIdField, TextField, useSubmit, useTaxIdConfirmation, useZodForm } from '@/shared/form';
import { useServices } from '@/shared/services';
import { Button, Column, SegmentedControl } from '@/shared/ui';
import { AccountScreen } from '@/widgets/screen';

type Mode = 'company' | 'join';

/** A signed-in account without a company creates one or joins one. */
export function WelcomePage(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const confirmTaxId = useTaxIdConfirmation();
  const [mode, setMode] = useState<Mode>('company');

  const companyForm = useZodForm(createCompanyRequestSchema, { userName: '', companyName: '', taxId: '' });
  const joinForm = useZodForm(acceptInvitationRequestSchema, { userName: '', code: '' });
  const submits = {
    company: useSubmit(companyForm, async (request) => {
      if (await confirmTaxId(request.taxId)) await createCompany(services, request);
    }),
    join: useSubmit(joinForm, (request) => acceptInvitation(services, request)),
  };
  const submit = submits[mode];
  const nameField = {
    name: 'userName',
    kind: 'name',
    label: t('auth.company.userName'),
    autoComplete: 'name',
  } as const;

  function changeMode(nextMode: Mode): void {
    const userName = mode === 'join' ? joinForm.getValues('userName') : companyForm.getValues('userName');
    joinForm.setValue('userName', userName);
    companyForm.setValue('userName', userName);
    setMode(nextMode);
  }

  return (
    <AccountScreen
      illustration={
        <SegmentedControl
          choices={[
            { value: 'company', label: t('auth.welcome.create') },
            { value: 'join', label: t('auth.welcome.join') },
          ]}
          value={mode}
          onChange={changeMode}
        />
      }
      title={t(`auth.${mode}.title`)}
      subtitle={t(`auth.${mode}.subtitle`)}
      bottomBar={
        <>
          <ActionError action={submit} />
          <Button label={t(`auth.${mode}.submit`)} isLoading={submit.isRunning} onPress={submit.run} />
        </>
      }
    >
      {mode === 'company' ? (
        <Column key="company" gap="lg">
          <TextField control={companyForm.control} {...nameField} />
          <TextField
            control={companyForm.control}
            name="companyName"
            kind="name"
            label={t('auth.company.companyName')}
          />
          <TaxIdField control={companyForm.control} name="taxId" label={t('auth.company.taxId')} />
        </Column>
      ) : (
        <Column key="join" gap="lg">
          <TextField control={joinForm.control} {...nameField} />
          <TextField
            control={joinForm.control}
            name="code"
            kind="code"
            label={t('auth.join.code')}
            placeholder="XXXX-XXXX-XXXX"
            enterKeyHint="done"
            onSubmitEditing={() => submit.run()}
          />
        </Column>
      )}
      <AccountFooter />
    </AccountScreen>
  );
}
