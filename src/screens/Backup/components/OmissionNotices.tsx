import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow, Notice, Section } from '../../../components';
import type { BackupOmission } from '../../../domain/backup/backupEntries';
import { getCategoryDefinition } from '../../../domain/items/categories';
import { getCategoryName } from '../../Vault/text/categoryText';

function getOmissionName(t: TFunction, omission: BackupOmission): string {
  switch (omission.cause) {
    case 'unreadable_item':
      return getCategoryName(t, getCategoryDefinition(omission).id);
    case 'unreadable_document':
      return t('documents.detail.title');
    default:
      return omission.name;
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
        <Section tone="warning" title={t('backup.omissions.title', { count: omissions.length })}>
          <CardGroup>
            {omissions.map((omission, index) => (
              <ListRow
                key={index}
                icon="file-alert-outline"
                tone="warning"
                title={getOmissionName(t, omission)}
                subtitle={t(`backup.omissions.${omission.cause}`)}
              />
            ))}
          </CardGroup>
        </Section>
      )}
      {!isSynced && <Notice icon="cloud-off-outline" message={t('backup.omissions.notSynced')} />}
    </>
  );
}
