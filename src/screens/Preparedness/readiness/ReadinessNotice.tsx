import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useOwnVaultId, useVaultStore } from '../../../store/vaultStore';
import { useReadinessChecks } from './useReadinessChecks';

/** Stays when nothing is open, since it also leads to the dismissed checks and the nominees. */
export function ReadinessNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vaultId = useOwnVaultId();
  const hasItems = useVaultStore(state => Boolean(state.vaults[vaultId]?.items.length));
  const openCheckCount = useReadinessChecks().openChecks.length;

  if (openCheckCount === 0 && !hasItems) {
    return null;
  }
  return (
    <Notice
      tone={openCheckCount > 0 ? 'warning' : 'success'}
      message={
        openCheckCount > 0
          ? t('preparedness.readiness.count', { count: openCheckCount })
          : t('preparedness.readiness.allClear')
      }
      onPress={() => navigation.navigate('ReadinessChecks')}
    />
  );
}
