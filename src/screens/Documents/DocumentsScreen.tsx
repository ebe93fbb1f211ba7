import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CardRow,
  EmptyState,
  IconButton,
  ListScreen,
  NoResults,
  SearchField,
  Skeleton,
} from '../../components';
import { filterByQuery, sortWillFirst } from '../../domain/documents/documentLists';
import type { DocumentLabel, VaultDocument } from '../../domain/vaultContent';
import { useIntakeActions } from '../../store/documentIntakeStore';
import { useVaultDocuments } from '../../store/documentStore';
import { useSyncActions } from '../../store/syncStore';
import { useOwnVaultId, useVaultItems } from '../../store/vaultStore';
import { radii, spacing } from '../../theme';
import { DeletedRecordsLink } from '../Vault/components/DeletedRecordsLink';
import { LoadingVaultState } from '../Vault/components/LoadingVaultState';
import { DocumentNotices } from './components/DocumentNotices';
import { DocumentRow } from './components/DocumentRow';
import { DocumentsSummary } from './components/DocumentsSummary';
import { LabelFilter } from './components/LabelFilter';
import { DocumentDropZone } from './intake/DocumentDropZone';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const vaultId = useOwnVaultId();
  const vault = useVaultDocuments(vaultId);
  const items = useVaultItems(vaultId)?.items;
  const { syncNow } = useSyncActions();
  const { openSheet } = useIntakeActions({ type: 'vault' });
  const [query, setQuery] = useState('');
  const [label, setLabel] = useState<DocumentLabel | null>(null);

  const titlesById = useMemo(
    () => new Map(items?.map(item => [item.id, item.payload.title])),
    [items],
  );
  const getItemTitles = ({ item_ids }: VaultDocument) =>
    item_ids.flatMap(itemId => titlesById.get(itemId) ?? []);

  const documents = sortWillFirst(vault?.documents ?? []);
  const visibleDocuments = filterByQuery(documents, query, document => [
    document.payload.file_name,
    document.payload.original_location,
    document.payload.label ? t(`documents.labels.${document.payload.label}`) : '',
    ...getItemTitles(document),
  ]).filter(({ payload }) => label === null || payload.label === label);

  function clearFilters() {
    setQuery('');
    setLabel(null);
  }

  function renderEmptyList() {
    if (documents.length > 0) {
      return <NoResults onClear={clearFilters} />;
    }
    return (
      <EmptyState
        illustration="documents"
        title={t('documents.list.emptyTitle')}
        message={t('documents.list.emptyMessage')}
        action={{ label: t('documents.list.add'), icon: 'plus', onPress: openSheet }}
      />
    );
  }

  return (
    <DocumentDropZone>
      <ListScreen
        variant="tab"
        title={t('documents.title')}
        actions={
          documents.length > 0 && (
            <IconButton
              icon="file-plus-outline"
              label={t('documents.list.add')}
              onPress={openSheet}
            />
          )
        }
        onRefresh={syncNow}
        listHeader={
          <>
            <DocumentNotices unreadableCount={vault?.unreadableCount ?? 0} />
            {vault === undefined && (
              <View style={styles.controls}>
                <Skeleton height={52} radius={radii.input} />
                <Skeleton height={144} radius={radii.sheet} />
                <LoadingVaultState hasHeroCard={false} />
              </View>
            )}
            {documents.length > 0 && (
              <View style={styles.controls}>
                <SearchField
                  value={query}
                  onChangeText={setQuery}
                  placeholder={t('documents.list.search')}
                />
                {/* The results need the summary's space while the keyboard is open. */}
                {query === '' && (
                  <DocumentsSummary
                    documents={documents}
                    attachedCount={
                      documents.filter(entry => getItemTitles(entry).length > 0).length
                    }
                  />
                )}
                <LabelFilter documents={documents} value={label} onChange={setLabel} />
              </View>
            )}
          </>
        }
        data={visibleDocuments}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === visibleDocuments.length - 1}>
            <DocumentRow document={item} itemTitles={getItemTitles(item)} />
          </CardRow>
        )}
        listEmpty={vault !== undefined && renderEmptyList()}
        listFooter={Boolean(vault?.deletedDocuments.length) && <DeletedRecordsLink />}
      />
    </DocumentDropZone>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.md },
});
