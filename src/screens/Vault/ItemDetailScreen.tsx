import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, IconButton, Notice, Screen, Text } from '../../components';
import { formatLocalDate } from '../../domain/calendarDate';
import { getCategoryDefinition } from '../../domain/items/categories';
import type { VaultItem } from '../../domain/vaultContent';
import { useIsVaultLoading } from '../../hooks/useIsVaultLoading';
import type { RootScreenProps } from '../../navigation/types';
import { useSyncActions } from '../../store/syncStore';
import { useVaultItem, useVaultRole } from '../../store/vaultStore';
import { LinkedDocumentsSection } from '../Documents/links/LinkedDocumentsSection';
import { ClaimGuideRow } from '../Preparedness/claims/ClaimGuideRow';
import { ItemAudienceSection } from '../Sharing/ItemAudienceSection';
import { ItemBody } from './components/ItemBody';
import { ItemPlaceholderScreen } from './components/ItemPlaceholderScreen';
import { OwnerMenu } from './components/OwnerMenu';
import { SecuredLoansSection } from './detail/SecuredLoansSection';
import { useDisplayContext } from './hooks/useDisplayContext';
import { getCategoryName } from './text/categoryText';

export function ItemDetailScreen({ navigation, route }: RootScreenProps<'ItemDetail'>) {
  const { vaultId, itemId } = route.params;
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  const role = useVaultRole(vaultId);
  const context = useDisplayContext(vaultId);
  const isLoading = useIsVaultLoading(vaultId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [itemBeingDeleted, setItemBeingDeleted] = useState<VaultItem>();
  const item = useVaultItem(vaultId, itemId) ?? itemBeingDeleted;

  if (!item || role === null) {
    return <ItemPlaceholderScreen cause={isLoading ? 'loading' : 'unavailable'} />;
  }

  const isOwner = role === 'owner';
  const updateDate = formatLocalDate(item.updated_at, context.language);
  const footer = role !== 'viewer' && (
    <ButtonRow>
      {isOwner && (
        <Button
          variant="tonal"
          icon="account-plus-outline"
          label={t('common.share')}
          onPress={() => navigation.navigate('ShareEditor', { itemId })}
        />
      )}
      <Button
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ItemEditor', { vaultId, itemId })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      onRefresh={syncNow}
      key={itemId}
      title={getCategoryName(t, getCategoryDefinition(item).id)}
      actions={
        isOwner && (
          <IconButton
            icon="dots-horizontal"
            label={t('common.more')}
            onPress={() => setIsMenuVisible(true)}
          />
        )
      }
      footer={footer}
    >
      {!isOwner && (
        <Notice
          icon="account-multiple-outline"
          message={t(
            role === 'editor' ? 'vault.detail.sharedToEdit' : 'vault.detail.sharedToView',
            {
              name: context.ownerName,
            },
          )}
        />
      )}
      <ItemBody item={item} context={context} />
      <ClaimGuideRow item={item} />
      <LinkedDocumentsSection vaultId={vaultId} itemId={itemId} />
      <SecuredLoansSection vaultId={vaultId} itemId={itemId} />
      {isOwner && <ItemAudienceSection itemId={itemId} />}
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('vault.detail.updated', { date: updateDate })}
      </Text>
      <OwnerMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        itemId={itemId}
        title={item.payload.title}
        onDeleteStart={() => setItemBeingDeleted(item)}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  );
}
