import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText, HeroCard, InlineIcon, Pill, Text, Touchable } from '../../../components';
import { computeVaultTotals } from '../../../domain/items/totals';
import type { VaultItem } from '../../../domain/vaultContent';
import { usePreferenceActions, usePreferences } from '../../../store/preferencesStore';
import { usePlanUsage } from '../../../store/syncStore';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { useAmountFormatters } from '../hooks/useAmountFormatters';
import { AllocationBar } from './AllocationBar';
import { TotalsSheet } from './TotalsSheet';

function TitleRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assetCount, assetLimit } = usePlanUsage();
  const isHidden = usePreferences(preferences => preferences.areAmountsHidden);
  const { updatePreferences } = usePreferenceActions();
  const title = t('vault.totals.estimatedValue');

  return (
    <View style={styles.titleRow}>
      <Touchable
        aria-label={`${title}, ${t(isHidden ? 'vault.totals.showAmounts' : 'vault.totals.hideAmounts')}`}
        onPress={() => void updatePreferences({ areAmountsHidden: !isHidden })}
        style={styles.visibilityToggle}
      >
        <Text variant="label" color="onBrand">
          {title}
        </Text>
        <InlineIcon
          name={isHidden ? 'eye-off-outline' : 'eye-outline'}
          color="onBrand"
          size={18}
          textVariant="label"
        />
      </Touchable>
      <Pill
        isOnBrand
        label={t('vault.totals.assetCount', { assetCount, assetLimit })}
        onPress={() => navigation.navigate('Plan')}
      />
    </View>
  );
}

export function TotalsCard({ items, ownerName }: { items: VaultItem[]; ownerName: string }) {
  const { t } = useTranslation();
  const { formatExact, formatCompact } = useAmountFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const totals = useMemo(() => computeVaultTotals(items, ownerName), [items, ownerName]);
  const hasItems = items.length > 0;
  const missingCount = [totals.estimatedValue, totals.debt, totals.ownerLifeCover].reduce(
    (count, total) => count + total.missingCount,
    0,
  );
  const isOtherLifeCovered = totals.lifeCovers.some(({ person }) => person.name !== null);
  const statistics = [
    { label: t('vault.totals.owed'), value: formatCompact(totals.debt.paise) },
    { label: t('vault.totals.netWorth'), value: formatCompact(totals.netWorthPaise) },
    {
      label: t(isOtherLifeCovered ? 'vault.totals.ownLifeCover' : 'vault.totals.lifeCover'),
      value: formatCompact(totals.ownerLifeCover.paise),
    },
  ];

  return (
    <HeroCard statistics={hasItems ? statistics : []}>
      <TitleRow />
      <AmountText text={formatExact(totals.estimatedValue.paise)} color="onBrand" />
      {missingCount > 0 && (
        <Text variant="caption" color="onBrandMuted">
          {t('vault.totals.missing', { count: missingCount })}
        </Text>
      )}
      {hasItems ? (
        <AllocationBar totals={totals} onPress={() => setIsSheetVisible(true)} />
      ) : (
        <View style={styles.promise}>
          <InlineIcon name="lock-outline" color="onBrandMuted" size={16} textVariant="caption" />
          <Text variant="caption" color="onBrandMuted" style={styles.promiseText}>
            {t('common.privacyPromise')}
          </Text>
        </View>
      )}
      <TotalsSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        totals={totals}
        ownerName={ownerName}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    // A wrapped pill goes above the title, which keeps the title next to its amount.
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  visibilityToggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
  promise: { flexDirection: 'row', gap: spacing.sm },
  promiseText: { flex: 1 },
});
