import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow, Section } from '../../../components';
import { sortByTitle } from '../../../domain/items/itemLists';
import type { VaultDocument, VaultItem } from '../../../domain/vaultContent';
import { useDocumentActions } from '../../../store/documentStore';
import { useVaultItems } from '../../../store/vaultStore';
import { CategoryIcon } from '../../Vault/components/CategoryIcon';
import { LinkSheet } from '../links/LinkSheet';

interface AttachedItemsSectionProps {
  document: VaultDocument;
  isOwner: boolean;
}

function getRowProps(item: VaultItem) {
  const { title, institution } = item.payload;
  return { title, subtitle: institution, leading: <CategoryIcon item={item} /> };
}

/** Lists only the items that the viewer can see. */
export function AttachedItemsSection({ document, isOwner }: AttachedItemsSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateDocument } = useDocumentActions();
  const items = sortByTitle(useVaultItems(document.vault_id)?.items ?? []);
  const attachedItems = items.filter(({ id }) => document.item_ids.includes(id));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = () => setIsSheetVisible(true);

  if ((isOwner ? items : attachedItems).length === 0) {
    return null;
  }
  const canChange = isOwner && attachedItems.length > 0;
  return (
    <Section
      title={t('documents.detail.attachedTo')}
      action={canChange ? { label: t('documents.detail.change'), onPress: openSheet } : undefined}
    >
      <CardGroup>
        {attachedItems.map(item => (
          <ListRow
            key={item.id}
            {...getRowProps(item)}
            onPress={() =>
              navigation.navigate('ItemDetail', { vaultId: item.vault_id, itemId: item.id })
            }
          />
        ))}
        {attachedItems.length === 0 && (
          <ListRow
            icon="paperclip"
            title={t('documents.detail.attach')}
            subtitle={t('documents.detail.attachExample')}
            onPress={openSheet}
          />
        )}
      </CardGroup>
      <LinkSheet
        isVisible={isSheetVisible}
        title={t('documents.detail.attach')}
        searchPlaceholder={t('documents.detail.searchRecords')}
        options={items.map(item => ({ id: item.id, ...getRowProps(item) }))}
        linkedIds={document.item_ids}
        onSave={changes => updateDocument(document.id, { item_links: changes })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
