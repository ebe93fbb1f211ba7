import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ListScreen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useVaultStore } from '../../store/vaultStore';
import { spacing } from '../../theme';
import { ConflictCard } from './ConflictCard';
import { RefusalCard } from './RefusalCard';

export function FailedMutationsScreen({ navigation }: RootScreenProps<'FailedMutations'>) {
  const { t } = useTranslation();
  const mutations = useVaultStore(state => state.failedMutations);

  function closeAfterLastMutation() {
    if (mutations.length === 1) {
      navigation.goBack();
    }
  }

  return (
    <ListScreen
      title={t('navigation.pages.FailedMutations')}
      data={mutations}
      extraData={mutations.length}
      keyExtractor={mutation => mutation.mutationId}
      renderItem={({ item: mutation }) => (
        // The key stops a recycled card from keeping another mutation's dialog or error.
        <View key={mutation.mutationId} style={styles.card}>
          {mutation.cause === 'conflict' ? (
            <ConflictCard conflict={mutation} onSettled={closeAfterLastMutation} />
          ) : (
            <RefusalCard refusal={mutation} onSettled={closeAfterLastMutation} />
          )}
        </View>
      )}
      listEmpty={
        <EmptyState
          illustration="checklist"
          title={t('sync.settled.title')}
          message={t('sync.settled.message')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
});
