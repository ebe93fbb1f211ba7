import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import type { BackupOmission } from '../../../domain/backup/backupEntries';
import { getCategoryDefinition } from '../../../domain/items/categories';
import { getCategoryName } from '../../Vault/text/categoryText';

function describeOmission(t: TFunction, omission: BackupOmission): string {
  switch (omission.cause) {
    case 'unreadable_item':
      return t('backup.omissions.unreadable_item', {
        name: getCategoryName(t, getCategoryDefinition(omission).id),
      });
    case 'unreadable_document':
      return t('backup.omissions.unreadable_document');
    default:
      return t(`backup.omissions.${omission.cause}`, { name: omission.name });
  }
}

interface OmissionNoticesProps {
  omissions: BackupOmission[];
  isSynced: boolean;
}

/** Names what the file lacks. It draws nothing for a complete file. */
export function OmissionNotices({ omissions, isSynced }: OmissionNoticesProps) {
  const { t } = useTranslation();
  return (
    <>
      {omissions.length > 0 && (
        <Notice
          tone="warning"
          title={t('backup.omissions.title', { count: omissions.length })}
          message={omissions.map(omission => describeOmission(t, omission)).join('\n')}
        />
      )}
      {!isSynced && <Notice icon="cloud-off-outline" message={t('backup.omissions.notSynced')} />}
    </>
  );
}
