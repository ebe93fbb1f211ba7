import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, Skeleton, Text } from '../../components';
import { TRIAL_DAYS } from '../../domain/plans';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { BillingAction, BillingOptions } from '../../store/billingStore';
import { radii } from '../../theme';
import type { PlanRequest } from './usePlanRequest';

interface PlanActionsProps {
  options: BillingOptions;
  request: PlanRequest;
}

interface RequestButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  action: BillingAction;
  request: PlanRequest;
}

function RequestButton({ action, request, ...buttonProps }: RequestButtonProps) {
  const isLastAction = request.lastAction === action;
  return (
    <>
      <ErrorNotice message={isLastAction ? request.errorMessage : null} />
      <Button
        {...buttonProps}
        isBusy={request.isBusy && isLastAction}
        isDisabled={request.isBusy && !isLastAction}
        onPress={() => request.runAction(action)}
      />
    </>
  );
}

function formatSubscribeLabel(t: TFunction, offer: NonNullable<BillingOptions['offer']>): string {
  return t(`plan.actions.subscribe.${offer.period}`, { price: offer.priceText });
}

/** For an account without a subscription: the trial while it is available, then the purchase. */
export function PrimaryPlanAction({ options, request }: PlanActionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { status, offer, loadError, reloadOptions } = options;

  if (isOffline) {
    return <Notice tone="neutral" icon="cloud-off-outline" message={t('plan.offline')} />;
  }
  const loadErrorMessage = loadError === null ? null : getErrorMessage(t, loadError);
  if (loadErrorMessage === null && (status === null || offer === undefined)) {
    return <Skeleton height={52} radius={radii.card} />;
  }

  const canStartTrial = status?.can_start_trial === true;
  return (
    <>
      <ErrorNotice message={loadErrorMessage} onRetry={reloadOptions} />
      {offer === null && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t(canStartTrial ? 'plan.noStoreBeforeTrial' : 'plan.noStore')}
        </Text>
      )}
      {canStartTrial && (
        <RequestButton
          action="startTrial"
          request={request}
          icon="gift-outline"
          label={t('plan.actions.startTrial', { dayCount: TRIAL_DAYS })}
        />
      )}
      {offer && !canStartTrial && (
        <RequestButton
          action="subscribe"
          request={request}
          label={formatSubscribeLabel(t, offer)}
        />
      )}
    </>
  );
}

/** The store's actions that `PrimaryPlanAction` does not offer. */
export function SecondaryPlanActions({ options, request }: PlanActionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { status, offer } = options;
  if (isOffline || !offer) {
    return null;
  }
  return (
    <>
      {status?.can_start_trial === true && (
        <RequestButton
          action="subscribe"
          request={request}
          variant="tonal"
          label={formatSubscribeLabel(t, offer)}
        />
      )}
      <RequestButton
        action="restore"
        request={request}
        variant="text"
        label={t('plan.actions.restore')}
      />
    </>
  );
}
