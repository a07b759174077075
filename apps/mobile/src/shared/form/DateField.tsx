import type { CalendarDate } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useFormatter } from '../i18n';
import { useServices } from '../services';
import { useToday } from '../session';
import { ButtonField } from './FieldFrame';
import type { FieldProps } from './useZodForm';

type DateFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
};

export function DateField<Values extends FieldValues>({
  control,
  name,
  minimumDate,
  maximumDate,
  ...frame
}: DateFieldProps<Values>): ReactNode {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ButtonField
        {...frame}
        icon="calendar-outline"
        valueText={field.value ? formatDate(field.value) : null}
        errorCode={fieldState.error?.message}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DatePicker
          value={field.value ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            field.onChange(date);
          }}
        />
      )}
    </>
  );
}
