import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/shared/services';
import { Button, Sheet } from '@/shared/ui';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const selectDate = (): void => {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  };
  return (
    <Sheet
      title={t('common.select')}
      onDismiss={onDismiss}
      footer={<Button label={t('common.actions.done')} onPress={selectDate} />}
    >
      <input
        ref={inputRef}
        type="date"
        required
        aria-label="Date picker"
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={{ padding: 12, fontSize: 16 }}
      />
    </Sheet>
  );
}
