import { parseCalendarDate, toCalendarDate } from '@eixo/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLocale } from '@/shared/i18n';
import type { DatePickerProps } from '@/shared/services';
import { ColorSchemeContext, usePalette } from '@/shared/theme';
import { Button, Sheet } from '@/shared/ui';

/** Android's picker is a dialog of its own; iOS's is a calendar view, shown here in a sheet. */
export function DeviceDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { primary } = usePalette();
  const colorScheme = use(ColorSchemeContext);
  const [date, setDate] = useState(() => parseCalendarDate(value));
  const range = {
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={date}
        {...range}
        onValueChange={(_, selected) => onSelect(toCalendarDate(selected))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      title={t('common.select')}
      onDismiss={onDismiss}
      footer={<Button label={t('common.actions.done')} onPress={() => onSelect(toCalendarDate(date))} />}
    >
      <DateTimePicker
        value={date}
        {...range}
        display="inline"
        locale={locale}
        accentColor={primary}
        themeVariant={colorScheme}
        onValueChange={(_, selected) => setDate(selected)}
      />
    </Sheet>
  );
}
