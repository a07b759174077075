import {
  type Aggregate,
  type AggregateBankAccount,
  type AggregateInput,
  aggregateInputSchema,
  createAggregate,
  updateAggregate,
} from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, useSubmit, useTaxIdConfirmation, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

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
}: AggregateFormOptions): {
  form: Form<AggregateInput>;
  submit: InlineAction;
} {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const confirmTaxId = useTaxIdConfirmation();
  const newId = useNewId();
  const id = aggregate?.id ?? newId;
  const [openedInput] = useState<AggregateInput>({
    ...EMPTY_AGGREGATE,
    name: initialName,
    ...bankAccount,
    ...aggregate,
  });

  const form = useZodForm(aggregateInputSchema, openedInput);
  const submit = useSubmit(form, async (input) => {
    if (input.taxId !== openedInput.taxId && !(await confirmTaxId(input.taxId))) return;
    await workspace.write((transaction) =>
      aggregate
        ? updateAggregate(transaction, id, openedInput, input)
        : createAggregate(transaction, id, input),
    );
    showMessage(t('trips.aggregates.saved'));
    onSaved(id);
  });
  return { form, submit };
}
