import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, ConfirmDialog, IconButton, showToast } from '../../../components';
import { SOFT_DELETE_RETENTION_DAYS } from '../../../domain/limits';
import type { VaultItem } from '../../../domain/vaultContent';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useVaultActions } from '../../../store/vaultStore';

interface OwnerMenuProps {
  item: VaultItem;
  /** Runs before the item leaves the vault, so that the screen can keep showing it until it closes. */
  onDeleteStart: () => void;
}

export function OwnerMenu({ item, onDeleteStart }: OwnerMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteItem } = useVaultActions();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'confirmation' | null>(null);
  const { title } = item.payload;
  const deletion = useAsyncAction(async () => {
    onDeleteStart();
    await deleteItem(item.id);
    setOpenOverlay(null);
    navigation.goBack();
    showToast(t('vault.detail.deleted', { title }));
  });

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setOpenOverlay('menu')}
      />
      <ActionMenu
        isVisible={openOverlay === 'menu'}
        title={title}
        onClose={() => setOpenOverlay(null)}
        actions={[
          {
            label: t('navigation.pages.ItemHistory'),
            icon: 'history',
            onPress: () => navigation.navigate('ItemHistory', { itemId: item.id }),
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setOpenOverlay('confirmation'),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={openOverlay === 'confirmation'}
        isDestructive
        icon="trash-can-outline"
        title={t('vault.detail.deleteTitle', { title })}
        message={t('vault.detail.deleteMessage', { dayCount: SOFT_DELETE_RETENTION_DAYS })}
        confirmLabel={t('common.delete')}
        isBusy={deletion.isBusy}
        errorMessage={deletion.errorMessage}
        onConfirm={deletion.run}
        onCancel={() => setOpenOverlay(null)}
      />
    </>
  );
}
