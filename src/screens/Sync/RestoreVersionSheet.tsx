import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ButtonRow, ErrorNotice, showToast } from '../../components';
import { createEmptyContent } from '../../domain/itemChanges';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ItemVersion } from '../../services/vault/vaultTypes';
import { useOwnVaultId, useVaultActions, useVaultItem } from '../../store/vaultStore';
import { FieldComparison } from './FieldComparison';
import { useChangeLabels } from './useChangeLabels';

interface RestoreVersionSheetProps {
  itemId: string;
  version: ItemVersion;
  isVisible: boolean;
  onClose(): void;
  onDismissed(): void;
}

export function RestoreVersionSheet({ itemId, version, ...sheetProps }: RestoreVersionSheetProps) {
  const { t } = useTranslation();
  const vaultId = useOwnVaultId();
  const item = useVaultItem(vaultId, itemId);
  const { restoreItemVersion } = useVaultActions();
  const { getAuthorName, formatTime } = useChangeLabels();
  const restoration = useAsyncAction(async () => {
    await restoreItemVersion(itemId, version.content);
    sheetProps.onClose();
    showToast(t('sync.history.restored', { title: version.content.payload.title }));
  });
  const describeSave = (save: Pick<ItemVersion, 'updated_by' | 'updated_at'>) => [
    getAuthorName(save.updated_by),
    formatTime(save.updated_at),
  ];

  return (
    <BottomSheet
      {...sheetProps}
      title={t('sync.history.restoreTitle')}
      subtitle={t('sync.history.restoreMessage')}
      footer={
        <>
          <ErrorNotice message={restoration.errorMessage} />
          <ButtonRow>
            <Button variant="tonal" label={t('common.cancel')} onPress={sheetProps.onClose} />
            <Button
              icon="history"
              label={t('sync.history.restore')}
              isBusy={restoration.isBusy}
              onPress={restoration.run}
            />
          </ButtonRow>
        </>
      }
    >
      <FieldComparison
        vaultId={vaultId}
        left={{
          heading: t('sync.history.now'),
          details: item ? describeSave(item) : [t('errors.decryption_failed')],
          content: item ?? createEmptyContent(version.content),
        }}
        right={{
          heading: t('sync.history.afterRestore'),
          details: describeSave(version),
          content: version.content,
        }}
      />
    </BottomSheet>
  );
}
