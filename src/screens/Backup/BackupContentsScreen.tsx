import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardRow,
  EmptyState,
  ListScreen,
  NoResults,
  Notice,
  SearchField,
  SectionHeader,
} from '../../components';
import { formatLocalDate } from '../../domain/calendarDate';
import type { RootScreenProps } from '../../navigation/types';
import type { OpenedBackup } from '../../services/backup/readBackup';
import { useBackupFileActions } from '../../store/backupStore';
import { useLanguage } from '../../store/preferencesStore';
import { BackupFileLoader } from './components/BackupFileLoader';
import { BackupHero } from './components/BackupHero';
import { BackupDocumentRow, BackupItemRow } from './components/backupRows';
import { type ContentEntry, createContentEntries } from './components/contentEntries';
import { OmissionNotices } from './components/OmissionNotices';

export function BackupContentsScreen({ navigation }: RootScreenProps<'BackupContents'>) {
  const { closeFile } = useBackupFileActions();
  // A lock unmounts the screen without this event, so the file stays chosen.
  useEffect(() => navigation.addListener('beforeRemove', closeFile), [navigation, closeFile]);
  return <BackupFileLoader>{backup => <BackupContents backup={backup} />}</BackupFileLoader>;
}

function ContentEntryView({ entry }: { entry: ContentEntry }) {
  if (entry.type === 'header') {
    return <SectionHeader isInList title={entry.title} />;
  }
  const { record, isFirst, isLast } = entry;
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      {'kind' in record ? <BackupItemRow item={record} /> : <BackupDocumentRow document={record} />}
    </CardRow>
  );
}

function BackupContents({ backup }: { backup: OpenedBackup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { manifest, items, documents, omissions } = backup;
  const date = formatLocalDate(manifest.created_at, useLanguage());
  const isEmpty = items.length + documents.length === 0;
  const damagedNames = documents.flatMap(({ isDamaged, payload }) =>
    isDamaged ? payload.file_name : [],
  );
  const isDamaged = damagedNames.length > 0;

  return (
    <ListScreen
      title={t('navigation.pages.BackupContents')}
      listHeader={
        <>
          <BackupHero
            eyebrow={t('backup.contents.eyebrow', { date })}
            title={t('backup.contents.owner', { name: manifest.owner_name })}
            itemCount={items.length}
            documents={documents}
          />
          {isDamaged && (
            <Notice
              tone="error"
              title={t('backup.contents.damagedTitle')}
              message={t('backup.contents.damagedMessage', { names: damagedNames.join(', ') })}
            />
          )}
          <OmissionNotices omissions={omissions} isSynced={manifest.is_synced} />
          {!isEmpty && (
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t('backup.contents.search')}
            />
          )}
        </>
      }
      data={createContentEntries(t, backup, query)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <ContentEntryView entry={item} />}
      listEmpty={
        isEmpty ? (
          <EmptyState illustration="trunk" title={t('backup.contents.empty')} />
        ) : (
          <NoResults onClear={() => setQuery('')} />
        )
      }
      footer={
        !isEmpty &&
        !isDamaged && (
          <Button
            variant="tonal"
            icon="backup-restore"
            label={t('backup.contents.restore')}
            onPress={() => navigation.navigate('BackupRestore')}
          />
        )
      }
    />
  );
}
