import type { RecordTransaction } from '@eixo/domain';
import { useState } from 'react';
import type * as z from 'zod';

import { type InlineAction, useFeedback } from '../feedback';
import { useNewId } from '../services';
import { useWorkspace } from '../session';
import { useTaxIdConfirmation } from './useTaxIdConfirmation';
import { type Form, useSubmit, useZodForm } from './useZodForm';

interface PersonFormOptions<Input, Person> {
  schema: z.ZodType<Input, Input>;
  /** Absent for a new person. */
  person: Person | undefined;
  initialValues: NoInfer<Input>;
  create(transaction: RecordTransaction, id: string, input: Input): Promise<unknown>;
  /** `openedPerson` is `person` as it was when the form opened. */
  update(transaction: RecordTransaction, openedPerson: Person, input: Input): Promise<unknown>;
  savedMessage: string;
  onSaved(id: string): void;
}

export interface PersonForm<Input extends { taxId: string }> {
  form: Form<Input>;
  submit: InlineAction;
}

/** The form of a customer, driver or aggregate. A new or changed tax id with wrong check digits asks first. */
export function usePersonForm<Input extends { taxId: string }, Person extends { id: string; taxId: string }>({
  schema,
  person,
  initialValues,
  create,
  update,
  savedMessage,
  onSaved,
}: PersonFormOptions<Input, Person>): PersonForm<Input> {
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const confirmTaxId = useTaxIdConfirmation();
  const newId = useNewId();
  const [openedPerson] = useState(person);

  const form = useZodForm(schema, initialValues);
  const submit = useSubmit(form, async (input) => {
    if (input.taxId !== openedPerson?.taxId && !(await confirmTaxId(input.taxId))) return;
    await workspace.write((transaction) =>
      openedPerson ? update(transaction, openedPerson, input) : create(transaction, newId, input),
    );
    showMessage(savedMessage);
    onSaved(openedPerson?.id ?? newId);
  });
  return { form, submit };
}
