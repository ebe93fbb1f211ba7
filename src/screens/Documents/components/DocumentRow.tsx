import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, ProgressBar, Tag } from '../../../components';
import type { VaultDocument } from '../../../domain/vaultContent';
import { useSelectedDetailId } from '../../../navigation/selectedDetail';
import { useDocumentStore } from '../../../store/documentStore';
import { spacing } from '../../../theme';
import { formatFileSummary, LABEL_APPEARANCES } from './documentAppearance';
import { DocumentThumbnail } from './DocumentThumbnail';

/** The longest item title, in characters, that a tag shows instead of a count. */
const MAX_TAG_LENGTH = 24;

interface DocumentRowProps {
  document: VaultDocument;
  /** The titles of the items that the document is attached to. */
  itemTitles?: string[];
}

/** Opens the document's detail. It belongs in a `CardGroup` or a `CardRow`. */
export function DocumentRow({ document, itemTitles = [] }: DocumentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upload = useDocumentStore(state => state.uploads[document.id]);
  const isSelected = useSelectedDetailId() === document.id;
  const { file_name, label, original_location } = document.payload;
  const hasShortAttachmentText =
    itemTitles.length < 2 && itemTitles.join().length <= MAX_TAG_LENGTH;
  const attachmentText = hasShortAttachmentText
    ? itemTitles[0]
    : t('common.recordCount', { count: itemTitles.length });

  const tags = Boolean(label ?? attachmentText ?? upload) && (
    <>
      {label && <Tag label={t(`documents.labels.${label}`)} tone={LABEL_APPEARANCES[label].tone} />}
      {attachmentText && <Tag icon="paperclip" tone="neutral" label={attachmentText} />}
      {upload?.phase === 'queued' && (
        <Tag icon="cloud-upload-outline" tone="warning" label={t('documents.upload.queued')} />
      )}
      {upload?.phase === 'uploading' && (
        <Tag
          icon="cloud-upload-outline"
          tone="info"
          label={t('documents.upload.uploading', { percent: Math.round(upload.progress * 100) })}
        />
      )}
      {upload?.phase === 'refused' && (
        <Tag icon="alert-circle-outline" tone="error" label={t('documents.upload.refused')} />
      )}
    </>
  );

  return (
    <>
      <ListRow
        title={file_name}
        subtitle={original_location || formatFileSummary(t, document)}
        leading={<DocumentThumbnail document={document} />}
        tags={tags}
        isSelected={isSelected}
        onPress={() =>
          navigation.navigate('DocumentDetail', {
            vaultId: document.vault_id,
            documentId: document.id,
          })
        }
      />
      {upload?.phase === 'uploading' && (
        <View style={styles.progress}>
          <ProgressBar
            value={upload.progress}
            label={t('documents.upload.progressLabel', { name: file_name })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
