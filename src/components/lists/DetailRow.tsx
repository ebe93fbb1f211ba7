import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../basic/Text';

/** `trailing` wraps below the text when it would leave the text less width than this. */
const MIN_TEXT_WIDTH = 140;

interface DetailRowProps {
  label: string;
  value: ReactNode;
  trailing?: ReactNode;
}

export function DetailRow({ label, value, trailing }: DetailRowProps) {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis }]}>
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        {typeof value === 'string' ? (
          <Text variant="rowTitle" selectable style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { fontWeight: '600' },
  trailing: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
