import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardGroup, DetailRow, Illustration, Notice, Screen, Text } from '../../components';
import { useDependencies } from '../../store/appContext';
import { spacing } from '../../theme';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useDependencies().config;
  return (
    <Screen title={t('navigation.pages.About')}>
      <View style={styles.brand}>
        <Illustration name="trunk" />
        <Text variant="display">{t('common.appName')}</Text>
        <Text variant="captionStrong" color="onSurfaceVariant">
          {t('settings.support.version', { version: appVersion })}
        </Text>
        <Text align="center" style={styles.story}>
          {t('settings.about.story')}
        </Text>
      </View>
      <CardGroup>
        <DetailRow
          label={t('settings.about.encryption')}
          value={t('settings.about.encryptionValue')}
        />
        <DetailRow
          label={t('settings.about.translation')}
          value={t('settings.about.translationValue')}
        />
      </CardGroup>
      <Notice tone="neutral" message={t('settings.about.disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingBottom: spacing.md },
  story: { maxWidth: 420, marginTop: spacing.md, paddingHorizontal: spacing.md },
});
