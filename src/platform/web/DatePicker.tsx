import { type CSSProperties, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../components';
import { getLocalDate } from '../../domain/calendarDate';
import { type AppTheme, radii, spacing, typography, useAppTheme } from '../../theme';
import type { DatePickerProps } from '../componentTypes';
import { DatePickerSheet } from '../DatePickerSheet';

/** These bounds also limit the year to four digits. */
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';

export function DatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isInvalid, setIsInvalid] = useState(false);

  function confirmDate() {
    if (inputRef.current?.validity.valid) {
      onSelect(inputRef.current.value);
    } else {
      setIsInvalid(true);
    }
  }

  return (
    <DatePickerSheet onConfirm={confirmDate} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type="date"
        required
        min={MIN_DATE}
        max={MAX_DATE}
        defaultValue={value ?? getLocalDate(Date.now())}
        aria-label={t('platform.datePicker.label')}
        aria-invalid={isInvalid}
        style={createInputStyle(theme)}
        onChange={() => setIsInvalid(false)}
        onKeyUp={event => event.key === 'Enter' && confirmDate()}
      />
      {isInvalid && <FieldError message={t('platform.datePicker.invalid')} />}
    </DatePickerSheet>
  );
}

const createInputStyle = ({ colors, dark }: AppTheme): CSSProperties => ({
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 52,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.input,
  outlineColor: colors.primary,
  background: colors.surface,
  color: colors.onSurface,
  colorScheme: dark ? 'dark' : 'light',
  fontFamily: typography.input.fontFamily,
  fontSize: typography.input.fontSize,
});
