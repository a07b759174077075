import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row, Touchable } from '../ui';
import type { FieldProps } from './useZodForm';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable role="switch" aria-label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <Row
        title={label}
        subtitle={hint}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch value={value} />
          </View>
        }
      />
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} value={field.value} onChange={field.onChange} />;
}
