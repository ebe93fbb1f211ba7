import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type IconName, IconTile, Text, Touchable } from '../../../components';
import { radii, spacing, type Tone } from '../../../theme';

/** The window width that a column needs, at normal text size, for its longest word. */
const MIN_COLUMN_WIDTH = 90;

interface AddTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  maxColumnCount: number;
  onPress: () => void;
}

export function AddTile({ label, icon, tone, maxColumnCount, onPress }: AddTileProps) {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingColumnCount));
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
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
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: 6,
    borderRadius: radii.input,
  },
});
