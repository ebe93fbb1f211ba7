import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow, Screen, Section } from '../../components';
import { PlanRow } from '../Plan/PlanRow';
import { OwnSummaryRow } from '../Preparedness/summary/OwnSummaryRow';
import { DangerSection } from './DangerSection';
import { DisplaySettingsGroup } from './DisplaySettingsGroup';
import { ProfileCard } from './ProfileCard';
import { SecuritySection } from './SecuritySection';
import { SupportSettingsGroup } from './SupportSettingsGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen variant="tab" title={t('navigation.pages.Settings')}>
      <ProfileCard />
      <Section title={t('settings.vault.title')} icon="safe-square-outline">
        <CardGroup>
          <PlanRow />
          <OwnSummaryRow />
          <ListRow
            icon="file-lock-outline"
            tone="info"
            title={t('backup.title')}
            subtitle={t('backup.settingsHint')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="delete-clock-outline"
            title={t('settings.vault.deleted')}
            subtitle={t('settings.vault.deletedHint')}
            onPress={() => navigation.navigate('DeletedRecords')}
          />
        </CardGroup>
      </Section>
      <SecuritySection />
      <DisplaySettingsGroup />
      <SupportSettingsGroup />
      <DangerSection />
    </Screen>
  );
}
