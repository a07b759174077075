import { EMPTY_ADDRESS } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/entities/address';
import { FieldRow, type Form, TaxIdField, TextField } from '@/shared/form';
import { useRecord } from '@/shared/session';
import { Row, RowGroup, Section } from '@/shared/ui';

import type { LoadFormValues } from '../model/loadFormValues';

/** The sender, recipient and NCM, which only a transport document needs. They open from one row. */
export function FiscalFields({
  form,
  isInitiallyOpen,
}: {
  form: Form<LoadFormValues>;
  isInitiallyOpen: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  if (!isOpen) {
    const partyNames = form.getValues(['sender.name', 'recipient.name']).filter(Boolean).join(' → ');
    return (
      <Section title={t('loads.parties.title')}>
        <RowGroup>
          <Row
            icon="people-outline"
            title={t('loads.parties.summary')}
            subtitle={partyNames || t('loads.parties.hint')}
            onPress={() => setIsOpen(true)}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <>
      <Section title={t('loads.parties.title')}>
        <TextField
          control={form.control}
          name="productCode"
          kind="digits"
          label={t('loads.fields.productCode')}
          hint={t('loads.parties.hint')}
          isOptional
        />
      </Section>
      <PartyFields form={form} name="sender" />
      <PartyFields form={form} name="recipient" />
    </>
  );
}

function PartyFields({
  form,
  name,
}: {
  form: Form<LoadFormValues>;
  name: 'sender' | 'recipient';
}): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const customer = useRecord('customers', useWatch({ control, name: 'customerId' })).data;
  const customerParty = customer && {
    name: customer.name,
    taxId: customer.taxId,
    stateRegistration: customer.stateRegistration,
    address: customer.address ?? EMPTY_ADDRESS,
  };

  return (
    <Section
      title={t(`loads.parties.${name}`)}
      action={
        customerParty
          ? {
              label: t('loads.parties.useCustomer'),
              onPress: () => form.setValue(name, customerParty, { shouldDirty: true }),
            }
          : false
      }
    >
      <TextField control={control} name={`${name}.name`} kind="name" label={t('loads.parties.name')} />
      <FieldRow>
        <TaxIdField control={control} name={`${name}.taxId`} label={t('loads.parties.taxId')} />
        <TextField
          control={control}
          name={`${name}.stateRegistration`}
          kind="code"
          label={t('loads.parties.stateRegistration')}
        />
      </FieldRow>
      <AddressFields control={control} name={`${name}.address`} />
    </Section>
  );
}
