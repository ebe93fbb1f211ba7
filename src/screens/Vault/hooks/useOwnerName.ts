import { useTranslation } from 'react-i18next';

import { usePersonName } from '../../../store/vaultStore';

export function useOwnerName(vaultId: string): string {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  return getPersonName(vaultId) ?? t('vault.item.owner');
}
