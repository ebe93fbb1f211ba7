import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard, Illustration, Text } from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import type { PlanSummary } from './usePlanSummary';

export function PlanHero({ summary }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isPremium = summary.period.name === 'trial' || summary.period.name === 'subscription';
  return (
    <HeroCard>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="caption" color="onBrand">
            {t('plan.currentPlan')}
          </Text>
          <Text variant="display" color="onBrand" isHeading>
            {summary.title}
          </Text>
          <Text variant="body" color="onBrand">
            {summary.description}
          </Text>
        </View>
        {!isNarrow && <Illustration name={isPremium ? 'premium' : 'key'} size={88} isOnBrand />}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
