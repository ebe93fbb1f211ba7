import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow, Notice, Screen, Section, showToast, Skeleton } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { type BillingAction, useBillingOptions } from '../../store/billingStore';
import { usePlanUsage } from '../../store/syncStore';
import { radii } from '../../theme';
import { LoadingVaultState } from '../Vault/components/LoadingVaultState';
import { PrimaryPlanAction, SecondaryPlanActions } from './PlanActions';
import { PlanComparison } from './PlanComparison';
import { PlanHero } from './PlanHero';
import { UsageMeters } from './UsageMeters';
import { usePlanRequest } from './usePlanRequest';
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
  const request = usePlanRequest(handleComplete);
  const { limit, category, template } = route.params ?? {};
  const isSubscribed = summary?.period.name === 'subscription';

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
        <Skeleton height={128} radius={radii.sheet} />
        <LoadingVaultState hasHeroCard={false} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('plan.title')}
      footer={isSubscribed ? undefined : <PrimaryPlanAction options={options} request={request} />}
    >
      {(limit === 'assets' || limit === 'shares') && <LimitNotice limit={limit} />}
      <PlanHero summary={summary} />
      <UsageMeters />
      <PlanComparison />
      <SecondaryPlanActions options={options} request={request} />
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
