import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListScreen, NoResults, SearchField } from '../../components';
import { ITEM_KINDS } from '../../domain/records';
import type { TabParamList } from '../../navigation/types';
import { useDependencies } from '../../store/appContext';
import { useProfile } from '../../store/profileStore';
import { useSyncActions } from '../../store/syncStore';
import { useOwnVaultId, useVaultItems } from '../../store/vaultStore';
import { NotificationBell } from '../Notifications/NotificationBell';
import { DeletedRecordsLink } from './components/DeletedRecordsLink';
import { KindTabs } from './components/KindTabs';
import { LoadingVaultState } from './components/LoadingVaultState';
import { CategoryChips } from './home/CategoryChips';
import { EmptyKindState } from './home/EmptyKindState';
import { HomeNotices } from './home/HomeNotices';
import { createListEntries } from './home/listEntries';
import { ListEntryView } from './home/ListEntryView';
import { TotalsCard } from './home/TotalsCard';
import { useItemGroups } from './home/useItemGroups';
import { useOwnerName } from './hooks/useOwnerName';

function getDayPeriod(hour: number) {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function VaultHomeScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Vault'>) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { syncNow } = useSyncActions();
  const vaultId = useOwnVaultId();
  const vault = useVaultItems(vaultId);
  const ownerName = useOwnerName(vaultId);
  const { displayName } = useProfile();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  const kind = ITEM_KINDS.find(value => value === route.params?.kind) ?? 'asset';
  const groups = useItemGroups(vaultId, kind, query);
  const selectedGroup = groups.find(group => group.categoryId === route.params?.categoryId);
  const entries = useMemo(
    () => createListEntries(selectedGroup && !isSearching ? [selectedGroup] : groups),
    [groups, selectedGroup, isSearching],
  );

  const overview = vault ? (
    <>
      <TotalsCard items={vault.items} ownerName={ownerName} />
      <HomeNotices />
      <KindTabs
        value={kind}
        onChange={value => navigation.setParams({ kind: value, categoryId: undefined })}
      />
      <CategoryChips
        groups={groups}
        selectedId={selectedGroup?.categoryId}
        onSelect={categoryId => navigation.setParams({ categoryId })}
      />
    </>
  ) : (
    <LoadingVaultState />
  );

  return (
    <ListScreen
      variant="tab"
      eyebrow={t(`vault.home.greeting.${getDayPeriod(new Date(clock.getTime()).getHours())}`)}
      title={displayName.split(' ')[0]}
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={t(isSearching ? 'vault.home.closeSearch' : 'common.search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
          <NotificationBell />
        </>
      }
      header={
        isSearching && (
          <SearchField
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={t('vault.home.searchPlaceholder')}
          />
        )
      }
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={({ item }) => <ListEntryView entry={item} />}
      listHeader={!isSearching && overview}
      listEmpty={
        query ? <NoResults onClear={() => setQuery('')} /> : vault && <EmptyKindState kind={kind} />
      }
      listFooter={!isSearching && Boolean(vault?.deletedItems.length) && <DeletedRecordsLink />}
      onRefresh={syncNow}
    />
  );
}
