import { useTranslation } from 'react-i18next';

import {
  Button,
  CardGroup,
  ListRow,
  Section,
  showErrorToast,
  showToast,
  Text,
} from '../../../components';
import { countRetentionDays } from '../../../domain/items/softDeletion';
import type { VaultDocument } from '../../../domain/vaultContent';
import { useDocumentActions, useVaultDocuments } from '../../../store/documentStore';
import { useSyncActions } from '../../../store/syncStore';
import { DocumentThumbnail } from './DocumentThumbnail';

interface DeletedDocument {
  document: VaultDocument;
  /** Days until the purge. */
  dayCount: number;
}

/** The documents that can still be restored, most recently deleted first. */
export function useDeletedDocuments(vaultId: string): DeletedDocument[] {
  const now = useSyncActions().getServerTime();
  return (useVaultDocuments(vaultId)?.deletedDocuments ?? [])
    .map(document => ({ document, dayCount: countRetentionDays(document.deleted_at ?? now, now) }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((left, right) => right.dayCount - left.dayCount);
}

export function DeletedDocumentsSection({ rows }: { rows: DeletedDocument[] }) {
  const { t } = useTranslation();
  const { restoreDocument } = useDocumentActions();

  function requestRestoration({ id, payload }: VaultDocument) {
    restoreDocument(id).then(
      () => showToast(t('documents.delete.restored', { name: payload.file_name })),
      (error: unknown) => showErrorToast(t, error),
    );
  }

  return (
    <Section title={t('documents.title')}>
      <CardGroup>
        {rows.map(({ document, dayCount }) => (
          <ListRow
            key={document.id}
            leading={<DocumentThumbnail document={document} />}
            title={document.payload.file_name}
            subtitle={t('vault.deleted.daysLeft', { count: dayCount })}
            trailing={
              <Button
                variant="tonal"
                isCompact
                label={t('vault.deleted.restore')}
                accessibilityLabel={t('vault.deleted.restoreNamed', {
                  title: document.payload.file_name,
                })}
                onPress={() => requestRestoration(document)}
              />
            }
          />
        ))}
      </CardGroup>
      <Text variant="caption" color="onSurfaceVariant">
        {t('documents.delete.restoreHint')}
      </Text>
    </Section>
  );
}
