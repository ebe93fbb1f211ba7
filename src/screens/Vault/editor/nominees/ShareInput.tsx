import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../../components';
import {
  type AppTheme,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
  useAppTheme,
  useThemedStyles,
} from '../../../../theme';
import { type FormInputProps, useFormInput } from '../useFormInput';

/** Fits "33.33" at normal text size. */
const INPUT_WIDTH = 64;

/** The error is worded once, under the list, because it usually concerns all shares together. */
export function ShareInput({ isInvalid, ...props }: FormInputProps & { isInvalid: boolean }) {
  const styles = useThemedStyles(createStyles);
  const { dark } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { label, ref, value, onChangeText, onBlur } = useFormInput(props);
  return (
    <View style={[styles.box, isInvalid && styles.invalidBox]}>
      <TextInput
        {...{ ref, value, onChangeText, onBlur }}
        aria-label={label}
        aria-invalid={isInvalid}
        autoComplete="off"
        inputMode="decimal"
        enterKeyHint="done"
        keyboardAppearance={dark ? 'dark' : 'light'}
        selectTextOnFocus
        style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
      />
      <Text aria-hidden variant="input" color="onSurfaceVariant">
        %
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.md,
      borderWidth: 1,
      borderRadius: radii.input,
      borderColor: colors.outline,
    },
    invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    input: {
      ...typography.input,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.xs,
      textAlign: 'right',
      color: colors.onSurface,
    },
  });
