import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '../../../components';
import {
  type IdentifierFormat,
  isNumericFormat,
  matchesFormat,
} from '../../../domain/items/identifiers';
import { type FormInputProps, useFormInput } from './useFormInput';

/** A browser's text area does not grow with its text, so a longer text gets a taller one. */
const LONG_TEXT_LENGTH = 120;

export function PlainInput({ name, nextName, ...props }: FormInputProps & TextFieldProps) {
  const input = useFormInput({ name, nextName, label: props.label });
  return <TextField {...input} {...props} />;
}

export function MultilineInput({ hint, ...props }: FormInputProps & { hint?: string }) {
  const { label, ref, value, error, onChangeText, onBlur } = useFormInput(props);
  const style = value.length > LONG_TEXT_LENGTH && styles.tallInput;
  return (
    <TextField multiline {...{ label, ref, value, error, hint, style, onChangeText, onBlur }} />
  );
}

export function IdentifierInput({
  format,
  ...props
}: FormInputProps & { format?: IdentifierFormat }) {
  const { t } = useTranslation();
  const input = useFormInput(props);
  const hasFormatMismatch =
    format && input.value.trim() !== '' && !matchesFormat(input.value, format);
  // A hint that appeared on blur would move the control that the user is about to press.
  const hasHint = format === 'card_last_digits' || hasFormatMismatch;

  return (
    <TextField
      {...input}
      inputMode={format && isNumericFormat(format) ? 'numeric' : 'text'}
      autoCapitalize="characters"
      autoCorrect={false}
      hint={hasHint ? t(`categories.formatHints.${format}`) : null}
    />
  );
}

const styles = StyleSheet.create({
  tallInput: { minHeight: 192 },
});
