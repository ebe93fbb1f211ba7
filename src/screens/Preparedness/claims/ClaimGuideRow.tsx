import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow } from '../../../components';
import type { VaultItem } from '../../../domain/vaultContent';
import { getGuideTitle } from './claimText';

export function ClaimGuideRow({ item }: { item: VaultItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CardGroup>
      <ListRow
        icon="sign-direction"
        title={getGuideTitle(t, item)}
        subtitle={t('claims.guideHint')}
        onPress={() =>
          navigation.navigate('ClaimGuide', { vaultId: item.vault_id, itemId: item.id })
        }
      />
    </CardGroup>
  );
}
