import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../basic/Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  trailing?: ReactNode;
}

export function DetailRow({ label, value, trailing }: DetailRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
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
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  value: { fontWeight: '600' },
  trailing: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
