import {
  type Aggregate,
  type AggregateBankAccount,
  type AggregateInput,
  aggregateInputSchema,
  createAggregate,
  updateAggregate,
} from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type PersonForm, usePersonForm } from '@/shared/form';

const EMPTY_AGGREGATE: AggregateInput = {
  name: '',
  taxId: '',
  rntrc: '',
  phone: '',
  vehicleId: null,
  bankInfo: '',
  pixKey: null,
};

interface AggregateFormOptions {
  /** Absent for a new aggregate. */
  aggregate?: Aggregate;
  bankAccount?: AggregateBankAccount | null;
  initialName?: string;
  onSaved(id: string): void;
}

export function useAggregateForm({
  aggregate,
  bankAccount,
  initialName = '',
  onSaved,
}: AggregateFormOptions): PersonForm<AggregateInput> {
  const { t } = useTranslation();
  const person = aggregate && { ...EMPTY_AGGREGATE, ...bankAccount, ...aggregate };
  return usePersonForm({
    schema: aggregateInputSchema,
    person,
    initialValues: person ?? { ...EMPTY_AGGREGATE, name: initialName },
    create: createAggregate,
    update: (transaction, openedPerson, input) =>
      updateAggregate(transaction, openedPerson.id, openedPerson, input),
    savedMessage: t('trips.aggregates.saved'),
    onSaved,
  });
}
