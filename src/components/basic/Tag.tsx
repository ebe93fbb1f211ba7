import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { tones } = useAppTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].background }]}>
      {icon && <InlineIcon name={icon} tone={tone} size={13} textVariant="tag" />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function TagRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
