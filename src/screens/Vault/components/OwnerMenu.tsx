import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, ConfirmDialog, showToast } from '../../../components';
import { SOFT_DELETE_RETENTION_DAYS } from '../../../domain/limits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useVaultActions } from '../../../store/vaultStore';

interface OwnerMenuProps {
  isVisible: boolean;
  onClose: () => void;
  itemId: string;
  title: string;
  /** Runs before the item leaves the vault, so that a screen can show it until that screen closes. */
  onDeleteStart?: () => void;
  onDeleted?: () => void;
}

/** What only the owner can do with an item: open its history, or delete it. */
export function OwnerMenu({
  itemId,
  title,
  onDeleteStart,
  onDeleted,
  ...menuProps
}: OwnerMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteItem } = useVaultActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    onDeleteStart?.();
    await deleteItem(itemId);
    setIsConfirming(false);
    onDeleted?.();
    showToast(t('vault.detail.deleted', { title }));
  });

  return (
    <>
      <ActionMenu
        {...menuProps}
        title={title}
        actions={[
          {
            label: t('navigation.pages.ItemHistory'),
            icon: 'history',
            onPress: () => navigation.navigate('ItemHistory', { itemId }),
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
        title={t('vault.detail.deleteTitle', { title })}
        message={t('vault.detail.deleteMessage', { dayCount: SOFT_DELETE_RETENTION_DAYS })}
        confirmLabel={t('common.delete')}
        isBusy={deletion.isBusy}
        errorMessage={deletion.errorMessage}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
