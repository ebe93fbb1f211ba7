import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type IconName, IconTile, Text, Touchable } from '../../../components';
import { radii, spacing, type Tone } from '../../../theme';

/** The width, at normal text size, from which four labels fit side by side. */
const FOUR_COLUMN_MIN_WIDTH = 360;

interface AddTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function AddTile({ label, icon, tone, onPress }: AddTileProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FOUR_COLUMN_MIN_WIDTH;
  return (
    <Touchable onPress={onPress} style={[styles.tile, isNarrow && styles.wideTile]}>
      <IconTile icon={icon} tone={tone} size={52} />
      <Text variant="tag" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function AddTileGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radii.input,
  },
  wideTile: { width: '33.33%' },
});
