import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';
import { Icon } from '../basic/Icon';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';
import { IconButton } from '../buttons/IconButton';
import { Field, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text field, and opens a picker when pressed. */
export function PickerField({
  valueText,
  placeholder,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { label } = fieldProps;
  const isClearable = onClear !== undefined && valueText !== null;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={valueText === null ? label : `${label}, ${valueText}`}
        onPress={openPicker}
        style={styles.target}
      >
        <Text
          variant="input"
          color={valueText === null ? 'onSurfaceVariant' : 'onSurface'}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        {!isClearable && <Icon name="chevron-down" size={20} />}
      </Touchable>
      {isClearable && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  value: { flex: 1 },
});
