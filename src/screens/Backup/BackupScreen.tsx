import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow, Screen, Section } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useBackupFileActions } from '../../store/backupStore';
import { useVaultDocuments } from '../../store/documentStore';
import { useOwnVaultId, useVaultItems } from '../../store/vaultStore';
import { BackupHero } from './components/BackupHero';

const FACTS = [
  { key: 'phrase', icon: 'key-outline' },
  { key: 'family', icon: 'account-heart-outline' },
  { key: 'scope', icon: 'calendar-clock-outline' },
] as const;

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const vaultId = useOwnVaultId();
  const items = useVaultItems(vaultId)?.items ?? [];
  const documents = useVaultDocuments(vaultId)?.documents ?? [];
  const { pickFile } = useBackupFileActions();

  function openBackup() {
    // Navigating first puts the file's screen in the state that an unlock restores.
    navigation.navigate('BackupContents');
    pickFile();
  }

  return (
    <Screen title={t('backup.title')}>
      <BackupHero
        eyebrow={t('backup.home.eyebrow')}
        title={t('backup.home.headline')}
        itemCount={items.length}
        documents={documents}
      />
      <CardGroup>
        <ListRow
          icon="tray-arrow-down"
          title={t('backup.home.export')}
          subtitle={t('backup.home.exportHint')}
          onPress={() => navigation.navigate('BackupExport')}
        />
        <ListRow
          icon="folder-open-outline"
          tone="info"
          title={t('backup.home.open')}
          subtitle={t('backup.home.openHint')}
          onPress={openBackup}
        />
      </CardGroup>
      <Section title={t('backup.facts.title')}>
        <CardGroup>
          {FACTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              tone="neutral"
              title={t(`backup.facts.${key}.title`)}
              subtitle={t(`backup.facts.${key}.message`)}
            />
          ))}
        </CardGroup>
      </Section>
    </Screen>
  );
}
