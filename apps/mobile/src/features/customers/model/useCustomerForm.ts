import {
  createCustomer,
  type Customer,
  type CustomerInput,
  customerInputSchema,
  EMPTY_ADDRESS,
  updateCustomer,
} from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type PersonForm, usePersonForm } from '@/shared/form';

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

export function useCustomerForm({
  customer,
  initialName = '',
  onSaved,
}: CustomerFormOptions): PersonForm<CustomerInput> {
  const { t } = useTranslation();
  return usePersonForm({
    schema: customerInputSchema,
    person: customer,
    initialValues: customer
      ? { ...customer, address: customer.address ?? EMPTY_ADDRESS }
      : { ...EMPTY_CUSTOMER, name: initialName },
    create: createCustomer,
    update: updateCustomer,
    savedMessage: t('customers.saved'),
    onSaved,
  });
}
