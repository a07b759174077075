import { DomainError } from '@eixo/domain';
import { useEffect } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { type InlineAction, useInlineAction } from '../feedback';
import { goBack } from '../navigation';
import { createResolver } from './createResolver';

export type Form<Values extends FieldValues> = UseFormReturn<Values>;

/** A form's values before validation: an empty number, date or picker holds `null`. */
export type Draft<Values> = { [Field in keyof Values]: Values[Field] | null };

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  isOptional?: boolean;
}

export function useZodForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  initialValues: NoInfer<Draft<Values>>,
): Form<Values> {
  return useForm<Values>({
    resolver: createResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
}

/** Validates `form`, then runs `save` with the parsed values. A failure keeps every value. */
export function useSubmit<Values extends FieldValues>(
  form: Form<Values>,
  save: (values: Values) => Promise<unknown>,
): InlineAction {
  const { clearError, ...action } = useInlineAction(async () => {
    // A throw inside `handleSubmit`'s callback would keep the fields from showing their errors.
    let isValid = true;
    await form.handleSubmit(save, () => (isValid = false))();
    if (!isValid) throw new DomainError('common.invalidFields');
  });

  // The request to check the marked fields goes away with the last mark.
  const hasInvalidFields = action.error?.code === 'common.invalidFields';
  useEffect(() => {
    if (!hasInvalidFields) return;
    return form.subscribe({
      formState: { errors: true },
      callback: ({ errors = {} }) => Object.keys(errors).length === 0 && clearError(),
    });
  }, [form, hasInvalidFields, clearError]);
  return action;
}

const savedForms = new WeakSet<object>();

/** Runs `navigate` without the question that `FormScreen` asks about unsaved changes. */
export function leaveSavedForm<Values extends FieldValues>(
  form: Form<Values>,
  navigate: () => void = goBack,
): void {
  savedForms.add(form.control);
  navigate();
}

export function isSaveNavigation<Values extends FieldValues>(control: Control<Values>): boolean {
  return savedForms.has(control);
}
