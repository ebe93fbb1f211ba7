import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorNotice, Notice, Skeleton, Text } from '../../components';
import { getErrorCode } from '../../domain/errors';
import { TRIAL_DAYS } from '../../domain/plans';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../i18n/errorMessages';
import {
  type BillingAction,
  type BillingOptions,
  useBillingAction,
} from '../../store/billingStore';
import { radii, spacing } from '../../theme';

interface PlanActionsProps {
  options: BillingOptions;
  isSubscribed: boolean;
  onComplete: (action: BillingAction) => void;
}

export function PlanActions({ options, isSubscribed, onComplete }: PlanActionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runBillingAction = useBillingAction();
  const [lastAction, setLastAction] = useState<BillingAction | null>(null);
  const request = useAsyncAction(async (action: BillingAction) => {
    setLastAction(action);
    await runBillingAction(action);
    onComplete(action);
  });
  const { status, offer, loadError, reloadOptions } = options;

  function getButtonProps(action: BillingAction) {
    const isBusy = request.isBusy && lastAction === action;
    return { isBusy, isDisabled: request.isBusy && !isBusy, onPress: () => request.run(action) };
  }

  if (isOffline) {
    return <Notice tone="warning" icon="cloud-off-outline" message={t('plan.offline')} />;
  }
  const loadErrorMessage = loadError === null ? null : getErrorMessage(t, loadError);
  if (loadErrorMessage === null && (status === null || offer === undefined)) {
    return <Skeleton height={52} radius={radii.card} />;
  }

  const canStartTrial = status?.can_start_trial === true;
  const isCancelled = getErrorCode(request.error) === 'purchase_cancelled';
  return (
    <View style={styles.actions}>
      <ErrorNotice message={loadErrorMessage} onRetry={reloadOptions} />
      <ErrorNotice message={isCancelled ? null : request.errorMessage} />
      {offer === null && !isSubscribed && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t(canStartTrial ? 'plan.noStoreBeforeTrial' : 'plan.noStore')}
        </Text>
      )}
      {canStartTrial && (
        <Button
          icon="gift-outline"
          label={t('plan.actions.startTrial', { dayCount: TRIAL_DAYS })}
          {...getButtonProps('startTrial')}
        />
      )}
      {offer && !isSubscribed && (
        <Button
          variant={canStartTrial ? 'tonal' : 'primary'}
          label={t(`plan.actions.subscribe.${offer.period}`, { price: offer.priceText })}
          {...getButtonProps('subscribe')}
        />
      )}
      {offer && (
        <Button
          variant="text"
          isCompact
          label={t('plan.actions.restore')}
          {...getButtonProps('restore')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
