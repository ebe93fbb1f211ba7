import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import type { ItemContent } from '../../domain/vaultContent';
import { spacing } from '../../theme';
import { CategoryIcon } from '../Vault/components/CategoryIcon';

/** The title is empty for a redacted or unreadable item. */
export function ItemHeading({ content, caption }: { content: ItemContent; caption: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <CategoryIcon item={content} />
      <View style={styles.text}>
        <Text variant="header" isHeading>
          {content.payload.title || t('sync.untitled')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
