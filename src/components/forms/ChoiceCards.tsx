import { StyleSheet, View } from 'react-native';

import { radii, spacing, useThemedStyles, type AppTheme } from '../../theme';
import { Icon, type IconName } from '../basic/Icon';
import { Touchable } from '../basic/Touchable';
import { RowContent } from '../lists/RowContent';

interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

export interface ChoiceProps<Value> {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A radio group. `label` names it for screen readers. */
export function ChoiceCards<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.card, isChecked && styles.checkedCard]}
          >
            <RowContent
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              tone={isChecked ? 'primary' : 'neutral'}
              isDisabled={option.isDisabled}
              accessory={
                <Icon
                  name={isChecked ? 'check-circle' : 'circle-outline'}
                  color={isChecked ? 'primary' : 'outline'}
                  size={24}
                />
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    group: { gap: spacing.md },
    card: {
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    checkedCard: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  });
