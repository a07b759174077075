import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { type Choice, Column, Icon, Row, Sheet } from '../ui';
import { ButtonField } from './FieldFrame';
import type { FieldProps } from './useZodForm';

type DescribedChoice<Value> = Choice<Value> & { description?: string };

interface ChoiceSheetProps<Value> {
  title: string;
  choices: DescribedChoice<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
  /** Also called after a selection. */
  onDismiss(): void;
}

/** A sheet with a short, fixed list of choices. */
export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onSelect,
  onDismiss,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Column gap="none">
        {choices.map((choice) => (
          <Row
            key={String(choice.value)}
            title={choice.label}
            subtitle={choice.description}
            trailing={choice.value === value ? <Icon name="checkmark" color="primary" /> : null}
            onPress={() => {
              onDismiss();
              onSelect(choice.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  choices,
  ...frame
}: FieldProps<Values> & { choices: DescribedChoice<unknown>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ButtonField
        {...frame}
        valueText={choices.find((choice) => choice.value === field.value)?.label ?? null}
        errorCode={fieldState.error?.message}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <ChoiceSheet
          title={frame.label}
          choices={choices}
          value={field.value}
          onSelect={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
