import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { ActionError, type InlineAction } from '../feedback';
import { Button, Sheet } from '../ui';
import { FieldOrder } from './FieldOrder';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import type { Form } from './useZodForm';

interface FormSheetProps<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  form: Form<Values>;
  submit: InlineAction;
  submitLabel: string;
  isDestructive?: boolean;
  onDismiss(): void;
}

/** A short form in a sheet. Dismissing it with changes asks first. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  submit,
  submitLabel,
  isDestructive,
  onDismiss,
  children,
}: FormSheetProps<Values>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useDiscardConfirmation();

  async function dismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onDismiss();
  }

  return (
    <Sheet
      title={title}
      onDismiss={dismiss}
      footer={
        <>
          <ActionError action={submit} />
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={submit.isRunning}
            onPress={submit.run}
          />
        </>
      }
    >
      <FieldOrder>{children}</FieldOrder>
    </Sheet>
  );
}
