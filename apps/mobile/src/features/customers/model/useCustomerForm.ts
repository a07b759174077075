import {
  createCustomer,
  type Customer,
  type CustomerInput,
  customerInputSchema,
  EMPTY_ADDRESS,
  updateCustomer,
} from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, useSubmit, useTaxIdConfirmation, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

const EMPTY_CUSTOMER: CustomerInput = {
  name: '',
  taxId: '',
  city: '',
  phone: '',
  email: '',
  stateRegistration: '',
  paymentTermsDays: null,
  address: EMPTY_ADDRESS,
};

interface CustomerFormOptions {
  /** Absent for a new customer. */
  customer?: Customer;
  initialName?: string;
  onSaved(id: string): void;
}

export function useCustomerForm({ customer, initialName = '', onSaved }: CustomerFormOptions): {
  form: Form<CustomerInput>;
  submit: InlineAction;
} {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const confirmTaxId = useTaxIdConfirmation();
  const newId = useNewId();
  const [openedCustomer] = useState(customer);

  const form = useZodForm(
    customerInputSchema,
    customer
      ? { ...customer, address: customer.address ?? EMPTY_ADDRESS }
      : { ...EMPTY_CUSTOMER, name: initialName },
  );
  const submit = useSubmit(form, async (input) => {
    if (input.taxId !== openedCustomer?.taxId && !(await confirmTaxId(input.taxId))) return;
    await workspace.write((transaction) =>
      openedCustomer
        ? updateCustomer(transaction, openedCustomer, input)
        : createCustomer(transaction, newId, input),
    );
    showMessage(t('customers.saved'));
    onSaved(openedCustomer?.id ?? newId);
  });
  return { form, submit };
}
