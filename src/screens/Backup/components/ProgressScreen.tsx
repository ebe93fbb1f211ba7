import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, ProgressBar, Screen, Text } from '../../../components';
import { spacing } from '../../../theme';

interface ProgressScreenProps {
  title: string;
  heading: string;
  percent: number;
  onCancel: () => void;
}

export function ProgressScreen({ title, heading, percent, onCancel }: ProgressScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      footer={<Button variant="tonal" label={t('common.cancel')} onPress={onCancel} />}
    >
      <EmptyState illustration="trunk" title={heading} message={t('backup.keepOpen')}>
        <View style={styles.progress}>
          <ProgressBar value={percent / 100} label={heading} />
          <Text variant="label" align="center" isTabular>
            {`${percent}%`}
          </Text>
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
