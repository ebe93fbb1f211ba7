import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../store/appContext';
import { spacing } from '../../theme';
import { Text } from '../basic/Text';
import { Illustration } from '../illustrations/Illustration';
import { GradientBackground } from './GradientBackground';

export function SplashView() {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.splash]}>
      <GradientBackground variant="lock" />
      <Illustration name="trunk" isOnBrand />
      <Text variant="display" color="onBrand">
        {t('common.appName')}
      </Text>
    </View>
  );
}

/** Covers its parent while the app is not in the foreground, so the app switcher shows no records. */
export function PrivacyCover() {
  const { lifecycle } = useDependencies();
  const isInForeground = useSyncExternalStore(
    onChange => lifecycle.subscribe(onChange),
    () => lifecycle.isInForeground(),
  );
  return isInForeground ? null : <SplashView />;
}

const styles = StyleSheet.create({
  splash: { zIndex: 1000, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
