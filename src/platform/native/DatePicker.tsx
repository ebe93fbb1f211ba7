import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { getLocalDate } from '../../domain/calendarDate';
import { useAppTheme } from '../../theme';
import type { DatePickerProps } from '../componentTypes';
import { DatePickerSheet } from '../DatePickerSheet';

// The pickers work in the device's time zone, and so do both conversions.
const parsePickerDate = (value: string | null) => (value === null ? new Date() : parseISO(value));
const formatPickerDate = (date: Date) => getLocalDate(date.getTime());

function AndroidDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parsePickerDate(value),
      onValueChange: (_event, date) => onSelect(formatPickerDate(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const { i18n } = useTranslation();
  const { colors, dark } = useAppTheme();
  const [date, setDate] = useState(() => parsePickerDate(value));

  return (
    <DatePickerSheet onConfirm={() => onSelect(formatPickerDate(date))} onDismiss={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        locale={`${i18n.language}-IN`}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.calendar}
        onValueChange={(_event, newDate) => setDate(newDate)}
      />
    </DatePickerSheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
