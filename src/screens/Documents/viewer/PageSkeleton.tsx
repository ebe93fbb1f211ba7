import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '../../../components';
import { spacing } from '../../../theme';

const LINE_WIDTHS = ['100%', '92%', '100%', '64%', '100%', '88%', '40%'] as const;

export function PageSkeleton() {
  return (
    <View style={styles.container}>
      <Card style={styles.page}>
        <Skeleton width="55%" height={24} />
        {LINE_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={12} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, padding: spacing.md, pointerEvents: 'none' },
  page: { flex: 1, maxHeight: 520, gap: spacing.lg, padding: spacing.xxl },
});
