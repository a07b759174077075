import { parseCalendarDate, toCalendarDate } from '@eixo/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLocale } from '@/shared/i18n';
import type { DatePickerProps } from '@/shared/services';
import { ColorSchemeContext, usePalette } from '@/shared/theme';
import { Button, Sheet } from '@/shared/ui';

function parseDateRange({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };
}

/** Opens the dialog once. The library's component reopens it, and resets the selection, when a callback changes. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseCalendarDate(props.value),
      ...parseDateRange(props),
      onValueChange: (_, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { primary } = usePalette();
  const colorScheme = use(ColorSchemeContext);
  const [date, setDate] = useState(() => parseCalendarDate(props.value));

  return (
    <Sheet
      title={t('common.select')}
      onDismiss={props.onDismiss}
      footer={
        <Button label={t('common.actions.done')} onPress={() => props.onSelect(toCalendarDate(date))} />
      }
    >
      <DateTimePicker
        value={date}
        {...parseDateRange(props)}
        display="inline"
        locale={locale}
        accentColor={primary}
        themeVariant={colorScheme}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, selected) => setDate(selected)}
      />
    </Sheet>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
