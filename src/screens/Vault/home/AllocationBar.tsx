import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import type { CategoryGroup } from '../../../domain/items/categories/categoryTypes';
import type { VaultTotals } from '../../../domain/items/totals';
import { type AppTheme, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../../../theme';

function getSegmentColor({ heroSeries, colors }: AppTheme, group: CategoryGroup): string {
  const colorsByGroup: Partial<Record<CategoryGroup, string>> = heroSeries;
  return colorsByGroup[group] ?? colors.onBrandMuted;
}

export function formatPercent(paise: number, totalPaise: number): string {
  const percent = Math.round((100 * paise) / totalPaise);
  return percent === 0 ? '<1%' : `${percent}%`;
}

function listSegments(t: TFunction, { allocation, estimatedValue }: VaultTotals) {
  return allocation.map(({ group, paise }) => ({
    group,
    fraction: paise / estimatedValue.paise,
    label: `${t(`categories.groups.${group}`)} ${formatPercent(paise, estimatedValue.paise)}`,
  }));
}

export function AllocationBar({ totals, onPress }: { totals: VaultTotals; onPress: () => void }) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const segments = listSegments(t, totals);
  const breakdownLabel = t('vault.totals.breakdown');

  return (
    <Touchable
      aria-label={[breakdownLabel, ...segments.map(({ label }) => label)].join(', ')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.bar}>
        {segments.map(({ group, fraction }) => (
          <View
            key={group}
            style={[
              styles.segment,
              { flexGrow: 100 * fraction, backgroundColor: getSegmentColor(theme, group) },
            ]}
          />
        ))}
      </View>
      <View style={styles.legendRow}>
        <View style={styles.legend}>
          {segments.map(({ group, label }) => (
            <View key={group} style={styles.legendEntry}>
              <View style={[styles.swatch, { backgroundColor: getSegmentColor(theme, group) }]} />
              <Text variant="tag" color="onBrandMuted">
                {label}
              </Text>
            </View>
          ))}
          {segments.length === 0 && (
            <Text variant="tag" color="onBrandMuted">
              {breakdownLabel}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="onBrandMuted" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 6, height: 6, borderRadius: radii.pill },
  legendRow: { flexDirection: 'row', alignItems: 'center' },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  // `minWidth` aligns the entries in two columns.
  legendEntry: { minWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
