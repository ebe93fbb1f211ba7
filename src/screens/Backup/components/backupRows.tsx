import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Tag } from '../../../components';
import { joinParts } from '../../../domain/text';
import type { VaultItem } from '../../../domain/vaultContent';
import type { RootScreenProps } from '../../../navigation/types';
import type { StoredDocument } from '../../../services/backup/readBackup';
import {
  formatFileSummary,
  LABEL_APPEARANCES,
} from '../../Documents/components/documentAppearance';
import { DocumentThumbnail } from '../../Documents/components/DocumentThumbnail';
import { ItemRow } from '../../Vault/components/ItemRow';

export function BackupItemRow({ item }: { item: VaultItem }) {
  const navigation = useNavigation<RootScreenProps<'BackupContents'>['navigation']>();
  return <ItemRow item={item} onPress={() => navigation.push('BackupItem', { itemId: item.id })} />;
}

export function BackupDocumentRow({ document }: { document: StoredDocument }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { file_name, label, original_location } = document.payload;
  const openViewer = () => navigation.navigate('BackupDocument', { documentId: document.id });
  const labelTag = label && (
    <Tag label={t(`documents.labels.${label}`)} tone={LABEL_APPEARANCES[label].tone} />
  );
  return (
    <ListRow
      title={file_name}
      subtitle={joinParts([formatFileSummary(t, document), original_location])}
      leading={<DocumentThumbnail document={document} />}
      tags={
        document.isDamaged ? <Tag tone="error" label={t('backup.contents.damaged')} /> : labelTag
      }
      onPress={document.isDamaged ? undefined : openViewer}
    />
  );
}
