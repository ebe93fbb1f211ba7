import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '../components';
import { spacing } from '../theme';
import { TAB_ICONS, type TabName } from './tabs';

/** Has no illustration, because the list beside it may be showing its own empty state. */
export function EmptyDetailPane({ tabName }: { tabName: TabName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pane}>
      <IconTile icon={TAB_ICONS[tabName]} size={72} />
      <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
        {t(`navigation.detailPane.${tabName}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
