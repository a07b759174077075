import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Text } from '../ui';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useSubmit, useZodForm } from './useZodForm';

interface ReasonSheetProps extends PropsWithChildren {
  title: string;
  /** Names the consequence. */
  message?: string;
  schema: z.ZodType<{ reason: string }, { reason: string }>;
  /** The field's label, when it is not "Reason". */
  label?: string;
  hint?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onSubmit(reason: string): Promise<void>;
  onDismiss(): void;
}

/** Confirms an action that needs a written reason. `children` appear above the field. */
export function ReasonSheet({
  message,
  schema,
  label,
  hint,
  onSubmit,
  children,
  ...sheet
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(schema, { reason: '' });
  const submit = useSubmit(form, async ({ reason }) => {
    await onSubmit(reason);
    sheet.onDismiss();
  });

  return (
    <FormSheet {...sheet} form={form} submit={submit}>
      {message && (
        <Text variant="detail" color="muted">
          {message}
        </Text>
      )}
      {children}
      <TextField
        control={form.control}
        name="reason"
        kind="note"
        label={label ?? t('common.reason')}
        hint={hint}
      />
    </FormSheet>
  );
}
