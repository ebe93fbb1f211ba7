import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';

/** Opens the Preparedness Summary of a shared vault. */
export function SummaryRow({ vaultId }: { vaultId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="hand-heart-outline"
      title={t('sharing.vault.summary')}
      subtitle={t('sharing.vault.summaryHint')}
      onPress={() => navigation.navigate('PreparednessSummary', { vaultId })}
    />
  );
}
