import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow, Notice, Screen, Section, showToast } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { type BillingAction, useBillingOptions } from '../../store/billingStore';
import { usePlanUsage } from '../../store/syncStore';
import { LoadingVaultState } from '../Vault/components/LoadingVaultState';
import { PlanActions } from './PlanActions';
import { PlanComparison } from './PlanComparison';
import { PlanHero } from './PlanHero';
import { UsageMeters } from './UsageMeters';
import { usePlanSummary } from './usePlanSummary';

function LimitNotice({ limit }: { limit: 'assets' | 'shares' }) {
  const { t } = useTranslation();
  const usage = usePlanUsage();
  const isBelowLimit = limit === 'assets' ? usage.canAddAsset : usage.canAddShare;
  if (isBelowLimit) {
    return null;
  }
  const maxCount = limit === 'assets' ? usage.assetLimit : usage.shareLimit;
  return (
    <Notice
      tone="warning"
      title={t(`plan.limit.${limit}.title`, { count: maxCount })}
      message={t(`plan.limit.${limit}.${usage.plan}`)}
    />
  );
}

export function PlanScreen({ navigation, route }: RootScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const summary = usePlanSummary();
  const options = useBillingOptions();
  const { limit, category, template } = route.params ?? {};
  const isSubscribed = summary?.period.name === 'subscription';
  const hasActions = !isSubscribed || Boolean(options.offer);

  function handleComplete(action: BillingAction) {
    showToast(t(`plan.success.${action}`));
    if (category !== undefined) {
      navigation.replace('ItemEditor', { kind: 'asset', category, template });
    } else if (limit !== undefined && navigation.canGoBack()) {
      navigation.goBack();
    }
  }

  if (summary === null) {
    return (
      <Screen title={t('plan.title')}>
        <LoadingVaultState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('plan.title')}
      footer={
        hasActions ? (
          <PlanActions options={options} isSubscribed={isSubscribed} onComplete={handleComplete} />
        ) : undefined
      }
    >
      {(limit === 'assets' || limit === 'shares') && <LimitNotice limit={limit} />}
      <PlanHero summary={summary} />
      <UsageMeters />
      <PlanComparison />
      <Section title={t('plan.terms.title')}>
        <CardGroup>
          <ListRow
            icon="gift-outline"
            title={t('plan.terms.trial.title')}
            subtitle={t('plan.terms.trial.description')}
          />
          <ListRow
            icon="calendar-remove-outline"
            title={t('plan.terms.cancel.title')}
            subtitle={t('plan.terms.cancel.description')}
          />
          <ListRow
            icon="shield-check-outline"
            title={t('plan.terms.downgrade.title')}
            subtitle={t('plan.terms.downgrade.description')}
          />
        </CardGroup>
      </Section>
    </Screen>
  );
}
