import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useOwnVaultId } from '../../../store/vaultStore';

export function OwnSummaryRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vaultId = useOwnVaultId();
  return (
    <ListRow
      icon="hand-heart-outline"
      title={t('navigation.pages.PreparednessSummary')}
      subtitle={t('preparedness.summary.entryHint')}
      onPress={() => navigation.navigate('PreparednessSummary', { vaultId })}
    />
  );
}
