import { formatTaxId, hasTaxIdFormat, normalizeIdentifier } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Input } from './TextField';
import type { FieldProps } from './useZodForm';

/** A CNPJ or CPF, shown with its punctuation except while it is being typed. A CNPJ can have letters. */
export function TaxIdField<Values extends FieldValues>({
  control,
  name,
  isCpf,
  ...frame
}: FieldProps<Values> & { isCpf?: boolean }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isTyping, setIsTyping] = useState(false);

  return (
    <Input
      {...frame}
      ref={ref}
      value={!isTyping && hasTaxIdFormat(value) ? formatTaxId(normalizeIdentifier(value)) : value}
      onChangeText={(text) => {
        setIsTyping(true);
        onChange(text);
      }}
      onBlur={() => {
        setIsTyping(false);
        onBlur();
      }}
      errorCode={fieldState.error?.message}
      inputMode={isCpf ? 'numeric' : 'text'}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
