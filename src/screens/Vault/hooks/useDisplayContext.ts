import { useTranslation } from 'react-i18next';

import { useToday } from '../../../hooks/useToday';
import { useLanguage } from '../../../store/preferencesStore';
import { useVaultItems } from '../../../store/vaultStore';
import type { DisplayContext } from '../text/displayFields';
import { useOwnerName } from './useOwnerName';

export function useDisplayContext(vaultId: string): DisplayContext {
  const { t } = useTranslation();
  return {
    t,
    language: useLanguage(),
    today: useToday(),
    ownerName: useOwnerName(vaultId),
    items: useVaultItems(vaultId)?.items ?? [],
  };
}
