import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { spacing, typography, useAppTheme } from '../../theme';
import { Text } from '../basic/Text';
import { Field, type FieldProps } from './Field';

const MULTILINE_MIN_HEIGHT = 104;

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit after the text, such as "%". */
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  isLabelHidden,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, dark } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  const message = error || hint || undefined;
  return (
    <Field {...{ label, icon, hint, error, isLabelHidden, isFocused, messageId }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={message && messageId}
        accessibilityHint={message}
        // Vault content must stay out of the browser's and the phone's autofill stores.
        autoComplete="off"
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && [
            styles.multiline,
            { minHeight: MULTILINE_MIN_HEIGHT * fontScale },
          ],
          suffix !== undefined && styles.beforeSuffix,
          { color: colors.onSurface },
          style,
        ]}
      />
      {suffix !== undefined && (
        <Text aria-hidden variant="input" color="onSurfaceVariant" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  multiline: { textAlignVertical: 'top' },
  beforeSuffix: { paddingRight: spacing.xs },
  suffix: { paddingRight: spacing.md },
});
