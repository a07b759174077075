import { type PixKey, pixKeySchema } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type InputModeOptions, Keyboard } from 'react-native';

import { ButtonField, ChoiceSheet, type FieldProps, Input } from '@/shared/form';

const INPUT_MODES: Record<PixKey['kind'], InputModeOptions> = {
  cpf: 'numeric',
  cnpj: 'text',
  phone: 'tel',
  email: 'email',
  random: 'text',
};

/** Stores a `PixKey`, or `null` while the key is empty. Validate it with `pixKeyInputSchema`. */
export function PixKeyField<Values extends FieldValues>({
  control,
  name,
  ...frame
}: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const key: PixKey | null = value;
  const [kind, setKind] = useState(key?.kind ?? 'cnpj');
  const [isChoosingKind, setIsChoosingKind] = useState(false);

  return (
    <>
      <ButtonField
        label={t('finance.pix.keyKind')}
        valueText={t(`finance.pix.kinds.${kind}`)}
        onPress={() => {
          Keyboard.dismiss();
          setIsChoosingKind(true);
        }}
      />
      <Input
        {...frame}
        ref={ref}
        value={key?.value ?? ''}
        onChangeText={(text) => onChange(text.trim() === '' ? null : { kind, value: text })}
        onBlur={onBlur}
        errorCode={fieldState.error?.message}
        inputMode={INPUT_MODES[kind]}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isChoosingKind && (
        <ChoiceSheet
          title={t('finance.pix.keyKind')}
          choices={pixKeySchema.shape.kind.options.map((option) => ({
            value: option,
            label: t(`finance.pix.kinds.${option}`),
          }))}
          value={kind}
          onSelect={(selectedKind) => {
            setKind(selectedKind);
            if (key) onChange({ ...key, kind: selectedKind });
          }}
          onDismiss={() => setIsChoosingKind(false)}
        />
      )}
    </>
  );
}
