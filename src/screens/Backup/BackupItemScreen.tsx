import { useTranslation } from 'react-i18next';

import { CardGroup, Notice, Screen, Section } from '../../components';
import { formatLocalDate } from '../../domain/calendarDate';
import { getCategoryDefinition } from '../../domain/items/categories';
import { listSecuredLoans } from '../../domain/items/totals';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/types';
import type { OpenedBackup } from '../../services/backup/readBackup';
import { useLanguage } from '../../store/preferencesStore';
import { ItemBody } from '../Vault/components/ItemBody';
import { getCategoryName } from '../Vault/text/categoryText';
import { BackupFileLoader } from './components/BackupFileLoader';
import { BackupDocumentRow, BackupItemRow } from './components/backupRows';
import { MissingRecord } from './components/MissingRecord';

export function BackupItemScreen({ route }: RootScreenProps<'BackupItem'>) {
  return (
    <BackupFileLoader>
      {backup => <BackupItem backup={backup} itemId={route.params.itemId} />}
    </BackupFileLoader>
  );
}

function BackupItem({ backup, itemId }: { backup: OpenedBackup; itemId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { manifest, items } = backup;
  const item = items.find(({ id }) => id === itemId);
  if (item === undefined) {
    return <MissingRecord />;
  }

  const date = formatLocalDate(manifest.created_at, language);
  const documents = backup.documents.filter(({ item_ids }) => item_ids.includes(itemId));
  const loans = listSecuredLoans(items, itemId);
  return (
    <Screen title={getCategoryName(t, getCategoryDefinition(item).id)}>
      <Notice icon="file-lock-outline" message={t('backup.contents.readOnly', { date })} />
      <ItemBody
        item={item}
        context={{ t, language, today, items, ownerName: manifest.owner_name }}
      />
      {documents.length > 0 && (
        <Section title={t('documents.title')}>
          <CardGroup>
            {documents.map(document => (
              <BackupDocumentRow key={document.id} document={document} />
            ))}
          </CardGroup>
        </Section>
      )}
      {loans.length > 0 && (
        <Section title={t('vault.detail.securedLoans')}>
          <CardGroup>
            {loans.map(loan => (
              <BackupItemRow key={loan.id} item={loan} />
            ))}
          </CardGroup>
        </Section>
      )}
    </Screen>
  );
}
