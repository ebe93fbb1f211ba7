import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardGroup, Section } from '../../../components';
import { listSecuredLoans } from '../../../domain/items/totals';
import type { RootScreenProps } from '../../../navigation/types';
import { useVaultItems } from '../../../store/vaultStore';
import { ItemRow } from '../components/ItemRow';

export function SecuredLoansSection({ vaultId, itemId }: { vaultId: string; itemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ItemDetail'>['navigation']>();
  const loans = listSecuredLoans(useVaultItems(vaultId)?.items ?? [], itemId);
  if (loans.length === 0) {
    return null;
  }
  return (
    <Section title={t('vault.detail.securedLoans')}>
      <CardGroup>
        {loans.map(loan => (
          <ItemRow
            key={loan.id}
            item={loan}
            onPress={() => navigation.push('ItemDetail', { vaultId, itemId: loan.id })}
          />
        ))}
      </CardGroup>
    </Section>
  );
}
