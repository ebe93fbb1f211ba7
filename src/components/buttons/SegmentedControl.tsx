import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useThemedStyles, type AppTheme } from '../../theme';
import { Badge } from '../basic/Badge';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';
import { useBadgeLabel } from '../basic/useBadgeLabel';

/** The part of the track that is divided equally. The rest lets a longer label take more room. */
const EQUAL_WIDTH_PERCENT = 84;

interface SegmentedControlProps<Value extends string | number> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          badgeCount={option.badgeCount ?? 0}
          minWidth={`${EQUAL_WIDTH_PERCENT / options.length}%`}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface SegmentProps {
  label: string;
  badgeCount: number;
  minWidth: `${number}%`;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({ label, badgeCount, minWidth, isSelected, onPress }: SegmentProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="tab"
      aria-label={useBadgeLabel(label, badgeCount)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.target, { minWidth }]}
    >
      <View style={[styles.segment, isSelected && styles.selectedSegment]}>
        <Text variant="label" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
          {label}
        </Text>
        <Badge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: 14,
      backgroundColor: colors.surfaceVariant,
    },
    target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs, borderRadius: 14 },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: 10,
    },
    selectedSegment: {
      backgroundColor: colors.surfaceRaised,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
  });
