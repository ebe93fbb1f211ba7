import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';

import { formatLocalDate } from '../../domain/calendarDate';
import type { Timestamp } from '../../domain/primitives';
import { useLanguage } from '../../store/preferencesStore';
import { useOwnVaultId, usePersonName } from '../../store/vaultStore';

/** Formatters for the author and the time of a change. */
export function useChangeLabels() {
  const { t } = useTranslation();
  const language = useLanguage();
  const ownId = useOwnVaultId();
  const getPersonName = usePersonName();
  return {
    getAuthorName: (userId: string) =>
      userId === ownId ? t('sync.you') : (getPersonName(userId) ?? t('sync.someoneElse')),
    formatTime: (time: Timestamp) =>
      `${formatLocalDate(time, language)}, ${lightFormat(time, 'h:mm\u00A0aaa')}`,
  };
}
