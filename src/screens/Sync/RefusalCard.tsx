import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, ConfirmDialog, ErrorNotice, Notice } from '../../components';
import { createEmptyContent } from '../../domain/itemChanges';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import type { FailedMutation } from '../../services/vault/vaultTypes';
import { useOwnVaultId, useVaultItem } from '../../store/vaultStore';
import { getDisplayTitle, ItemHeading } from './ItemHeading';
import { TypedFields } from './TypedFields';
import { useChangeLabels } from './useChangeLabels';
import { useMutationSettlement } from './useMutationSettlement';

type Refusal = Extract<FailedMutation, { cause: 'refusal' }>;

function RefusalReason({ refusal: { errorCode, isRedacted, vaultId } }: { refusal: Refusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnVault = vaultId === useOwnVaultId();
  const isAssetLimit = errorCode === 'asset_limit_reached';

  function getMessage() {
    if (isRedacted) {
      return t('sync.refusal.noLongerShared');
    }
    if (!isOwnVault && isAssetLimit) {
      return t('sync.refusal.ownerLimit');
    }
    if (!isOwnVault && errorCode === 'permission_denied') {
      return t('sync.refusal.noLongerEditable');
    }
    return getErrorCodeMessage(t, errorCode);
  }

  const planAction = {
    label: t('common.seePlans'),
    onPress: () => navigation.navigate('Plan', { limit: 'assets' }),
  };
  return (
    <Notice
      tone="error"
      message={getMessage()}
      action={isOwnVault && isAssetLimit ? planAction : undefined}
    />
  );
}

export function RefusalCard({ refusal, onSettled }: { refusal: Refusal; onSettled(): void }) {
  const { t } = useTranslation();
  const { formatTime } = useChangeLabels();
  const { localContent, vaultId, action, isRedacted } = refusal;
  const savedItem = useVaultItem(vaultId, refusal.itemId);
  const [isConfirming, setIsConfirming] = useState(false);
  const settlement = useMutationSettlement(
    refusal.mutationId,
    { retry: t('sync.refusal.retrying'), discard: t('sync.refusal.discarded') },
    onSettled,
  );
  const caption = t(`sync.refusal.${action}`, { time: formatTime(refusal.queuedAt) });

  function discardChange() {
    setIsConfirming(false);
    settlement.run('discard');
  }

  return (
    <Card>
      <ItemHeading content={localContent} caption={caption} />
      <RefusalReason refusal={refusal} />
      {action === 'save' && (
        <TypedFields
          content={localContent}
          vaultId={vaultId}
          savedContent={isRedacted ? createEmptyContent(localContent) : savedItem}
        />
      )}
      <ErrorNotice message={settlement.errorMessage} />
      <ButtonRow>
        <Button
          variant="dangerTonal"
          label={t('sync.refusal.discard')}
          isDisabled={settlement.isBusy}
          onPress={action === 'save' ? () => setIsConfirming(true) : discardChange}
        />
        {!isRedacted && (
          <Button
            label={t('sync.refusal.retry')}
            isDisabled={settlement.isBusy}
            onPress={() => settlement.run('retry')}
          />
        )}
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
        title={t('sync.refusal.discardTitle')}
        message={t('sync.refusal.discardMessage', { title: getDisplayTitle(t, localContent) })}
        confirmLabel={t('sync.refusal.discard')}
        onConfirm={discardChange}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
