import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Section, Text } from '../../components';
import { usePlanUsage } from '../../store/syncStore';
import { spacing } from '../../theme';

interface UsageMeterProps {
  label: string;
  usedCount: number;
  limit: number;
}

function UsageMeter({ label, usedCount, limit }: UsageMeterProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="body" color="onSurfaceVariant" isTabular>
          {t('plan.usage.count', { usedCount, limit })}
        </Text>
      </View>
      <ProgressBar
        label={label}
        value={Math.min(usedCount / limit, 1)}
        tone={usedCount >= limit ? 'warning' : 'primary'}
      />
    </View>
  );
}

export function UsageMeters() {
  const { t } = useTranslation();
  const { assetCount, assetLimit, shareCount, shareLimit } = usePlanUsage();
  const isOverLimit = assetCount > assetLimit || shareCount > shareLimit;
  return (
    <Section title={t('plan.usage.title')}>
      <Card>
        <UsageMeter label={t('plan.features.assets')} usedCount={assetCount} limit={assetLimit} />
        <UsageMeter label={t('plan.features.shares')} usedCount={shareCount} limit={shareLimit} />
        {isOverLimit && (
          <Text variant="caption" color="onSurfaceVariant">
            {t('plan.usage.overLimit')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
