import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListScreen,
  NoResults,
  Pill,
  SearchField,
  SegmentedControl,
} from '../../components';
import type { TabParamList } from '../../navigation/types';
import { useInvitationCount } from '../../store/sharingStore';
import { usePlanUsage, useSyncActions, useSyncStore } from '../../store/syncStore';
import { LoadingVaultState } from '../Vault/components/LoadingVaultState';
import { createRecordListProps } from './components/recordList';
import { IncomingShares } from './family/IncomingShares';
import { OutgoingShares } from './family/OutgoingShares';
import { useNewShare } from './hooks/useNewShare';
import { useSharedRecordSearch } from './hooks/useSharedRecordSearch';

function ShareCountPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareCount, shareLimit } = usePlanUsage();
  return (
    <Pill
      label={t('sharing.family.usage', { shareCount, count: shareLimit })}
      onPress={() => navigation.navigate('Plan', { limit: 'shares' })}
    />
  );
}

export function FamilyScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Family'>) {
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  const isLoaded = useSyncStore(state => state.account !== null);
  const { shareCount } = usePlanUsage();
  const invitationCount = useInvitationCount();
  const openNewShare = useNewShare();
  const [query, setQuery] = useState('');

  const isIncoming = route.params?.section === 'shared_with_me';
  const search = useSharedRecordSearch(isIncoming ? query : '');
  const canSearch = isIncoming && search.hasRecords;
  const isSearching = canSearch && query.trim() !== '';
  const shares = isIncoming ? <IncomingShares /> : <OutgoingShares onNewShare={openNewShare} />;

  return (
    <ListScreen
      variant="tab"
      title={t('navigation.pages.Family')}
      actions={isLoaded && <ShareCountPill />}
      header={
        <>
          <SegmentedControl
            label={t('navigation.pages.Family')}
            options={[
              { value: 'sharing', label: t('sharing.family.outgoing') },
              {
                value: 'shared_with_me',
                label: t('sharing.family.incoming'),
                badgeCount: invitationCount,
              },
            ]}
            value={isIncoming ? 'shared_with_me' : 'sharing'}
            onChange={section => navigation.setParams({ section })}
          />
          {canSearch && (
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t('sharing.family.search')}
            />
          )}
        </>
      }
      {...createRecordListProps(search.entries)}
      listHeader={!isSearching && (isLoaded ? shares : <LoadingVaultState hasHeroCard={false} />)}
      listEmpty={isSearching && <NoResults onClear={() => setQuery('')} />}
      listFooter={
        !isIncoming &&
        shareCount > 0 && (
          <Button
            icon="account-plus-outline"
            label={t('sharing.newShare')}
            onPress={openNewShare}
          />
        )
      }
      onRefresh={syncNow}
    />
  );
}
