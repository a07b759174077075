import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FieldProps, TextField } from '@/shared/form';

type PlaceFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  /** Called when the user types, which makes any coordinates of the place obsolete. */
  onTyped?(): void;
};

export function PlaceField<Values extends FieldValues>({
  onTyped,
  ...props
}: PlaceFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <TextField
      {...props}
      kind="name"
      placeholder={t('trips.route.placePlaceholder')}
      onChangeText={(text) => {
        field.onChange(text);
        onTyped?.();
      }}
    />
  );
}
