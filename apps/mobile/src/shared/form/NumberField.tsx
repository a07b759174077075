import { parseDecimal } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useFormatter, useLocale } from '../i18n';
import { Input, type InputProps } from './TextField';
import type { FieldProps } from './useZodForm';

const MAX_FRACTION_DIGITS = 6;

type NumberFieldProps<Values extends FieldValues> = FieldProps<Values> &
  InputProps & {
    /** `money` stores cents and shows reais; `rate` stores reais with at least two decimals shown. */
    kind?: 'decimal' | 'integer' | 'rate' | 'money';
  };

/** Stores `null` while the field is empty and `NaN` while its text is not a number. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  kind = 'decimal',
  ...props
}: NumberFieldProps<Values>): ReactNode {
  const locale = useLocale();
  const { formatNumber } = useFormatter();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);
  const scale = kind === 'money' ? 100 : 1;

  function changeText(text: string): void {
    const scaledNumber = (parseDecimal(text, locale) ?? NaN) * scale;
    // toFixed removes the binary error of the multiplication, as in 0.07 * 100.
    const nextValue =
      text.trim() === '' ? null : Number(scaledNumber.toFixed(kind === 'money' ? 4 : MAX_FRACTION_DIGITS));
    setTyped({ text, value: nextValue });
    onChange(nextValue);
  }

  function formatValue(): string {
    if (value === null || value === undefined || Number.isNaN(value)) return '';
    return formatNumber(value / scale, MAX_FRACTION_DIGITS, kind === 'money' || kind === 'rate' ? 2 : 0);
  }

  return (
    <Input
      ref={ref}
      // The typed text gives way to a value that the form sets itself.
      value={typed && Object.is(typed.value, value) ? typed.text : formatValue()}
      onChangeText={changeText}
      onBlur={() => {
        if (!Number.isNaN(value)) setTyped(null);
        onBlur();
      }}
      errorCode={fieldState.error?.message}
      inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
      unit={kind === 'money' ? 'R$' : undefined}
      selectTextOnFocus
      {...props}
    />
  );
}
