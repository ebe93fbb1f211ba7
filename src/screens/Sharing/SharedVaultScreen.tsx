import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardGroup,
  EmptyState,
  HeroCard,
  IconButton,
  ListScreen,
  NoResults,
  SearchField,
  Text,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useSharingStore } from '../../store/sharingStore';
import { useSyncActions } from '../../store/syncStore';
import { useOwnVaultId, useVaultItems } from '../../store/vaultStore';
import { createRecordListProps } from './components/recordList';
import { SharePlaceholderScreen } from './components/SharePlaceholderScreen';
import { SummaryRow } from './components/SummaryRow';
import { IncomingNotices } from './detail/IncomingNotices';
import { useRecordSearch, useVaultRecords } from './hooks/useVaultRecords';
import { createRecordEntries } from './recordEntries';
import { canOpenVault } from './shareGroups';
import { getPeerLabel } from './text/shareText';

export function SharedVaultScreen({ navigation, route }: RootScreenProps<'SharedVault'>) {
  const { vaultId } = route.params;
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  const userId = useOwnVaultId();
  const share = useSharingStore(state =>
    state.incomingShares.find(
      view => view.record.vault_id === vaultId && canOpenVault(view, userId),
    ),
  );
  const vault = useVaultItems(vaultId);
  const records = useVaultRecords(vaultId);
  const [query, setQuery] = useState('');
  const matches = useRecordSearch(records, query);

  if (share === undefined || vault === undefined) {
    return <SharePlaceholderScreen />;
  }

  const name = getPeerLabel(share);
  const isSearching = query.trim() !== '';
  const items = isSearching ? matches.items : [...matches.items, ...vault.unreadableItems];
  const overview = (
    <>
      <IncomingNotices share={share} />
      <HeroCard
        statistics={[
          { label: t('sharing.vault.items'), value: String(records.items.length) },
          { label: t('documents.title'), value: String(records.documents.length) },
          {
            label: t('sharing.vault.access'),
            value: t(`sharing.permission.${share.terms.permission}`),
          },
        ]}
      >
        <Text variant="title" color="onBrand" isHeading>
          {name}
        </Text>
        <Text color="onBrandMuted">{t(`sharing.vault.coverage.${share.terms.scope}`)}</Text>
      </HeroCard>
      <CardGroup>
        <SummaryRow vaultId={vaultId} />
      </CardGroup>
    </>
  );

  return (
    <ListScreen
      title={t('sharing.family.incoming')}
      actions={
        <IconButton
          icon="information-outline"
          label={t('sharing.vault.aboutShare')}
          onPress={() => navigation.navigate('ShareDetail', { shareId: share.record.id })}
        />
      }
      header={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('sharing.vault.search')}
        />
      }
      {...createRecordListProps(createRecordEntries(t, { ...matches, items }))}
      listHeader={!isSearching && overview}
      listEmpty={
        isSearching ? (
          <NoResults onClear={() => setQuery('')} />
        ) : (
          <EmptyState
            illustration="trunk"
            title={t('sharing.vault.emptyTitle')}
            message={t('sharing.vault.emptyMessage', { name })}
          />
        )
      }
      onRefresh={syncNow}
    />
  );
}
