import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import type { CategoryReference } from '../../../domain/items/categories';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { spacing } from '../../../theme';
import { CategoryIcon } from './CategoryIcon';

interface ItemTitleRowProps {
  item: CategoryReference;
  title: string;
  subtitle: string;
}

/** A narrow layout puts the icon above the text, so that a long word has the full width. */
export function ItemTitleRow({ item, title, subtitle }: ItemTitleRowProps) {
  const isStacked = useIsNarrowLayout();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <CategoryIcon item={item} />
      <View style={!isStacked && styles.text}>
        <Text variant="header" isHeading selectable>
          {title}
        </Text>
        <Text color="onSurfaceVariant" selectable>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.sm },
  text: { flex: 1 },
});
