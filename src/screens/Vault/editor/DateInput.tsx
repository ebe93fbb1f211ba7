import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton, TextField } from '../../../components';
import {
  type CalendarDate,
  formatCalendarDate,
  parseCalendarDate,
} from '../../../domain/calendarDate';
import { useDependencies } from '../../../store/appContext';
import { useLanguage } from '../../../store/preferencesStore';
import { type FormInputProps, useFormInput } from './useFormInput';

/** Takes a date from the platform's picker, or as text, which is quicker for a distant year. */
export function DateInput({ hint, ...props }: FormInputProps & { hint?: string }) {
  const { t } = useTranslation();
  const { DatePicker } = useDependencies().components;
  const language = useLanguage();
  const input = useFormInput(props);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = parseCalendarDate(input.value);

  function commitDate(newDate: CalendarDate | null) {
    if (newDate !== null) {
      input.onChangeText(formatCalendarDate(newDate, language));
    }
    input.onBlur();
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <TextField
        {...input}
        hint={hint}
        placeholder={t('vault.editor.datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onBlur={() => commitDate(date)}
        trailing={
          <IconButton
            variant="plain"
            icon="calendar-month-outline"
            label={t('vault.editor.pickDate', { label: props.label })}
            onPress={openPicker}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          value={date}
          onSelect={selectedDate => {
            setIsPickerOpen(false);
            commitDate(selectedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
