import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GradientBackground, Icon, Illustration, Text } from '../../../components';
import { spacing } from '../../../theme';

const SLIDES = [
  { name: 'trunk', icon: 'safe-square-outline' },
  { name: 'shield', icon: 'shield-lock-outline' },
  { name: 'family', icon: 'account-heart-outline' },
] as const;

/** Repeats the intro slides beside a form in the wide layout. */
export function BrandPanel() {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <GradientBackground variant="lock" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Illustration name="trunk" size={88} isOnBrand />
          <Text variant="display" color="onBrand">
            {t('common.appName')}
          </Text>
        </View>
        {SLIDES.map(({ name, icon }) => (
          <View key={name} style={styles.slide}>
            <Icon name={icon} size={28} color="brass" />
            <View style={styles.slideText}>
              <Text variant="header" color="onBrand">
                {t(`account.intro.${name}.title`)}
              </Text>
              <Text color="onBrandMuted">{t(`account.intro.${name}.message`)}</Text>
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: '40%', maxWidth: 560 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxxl, padding: spacing.huge },
  brand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  slide: { flexDirection: 'row', gap: spacing.lg },
  slideText: { flex: 1, gap: spacing.xs },
});
