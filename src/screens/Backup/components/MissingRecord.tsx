import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';

/** After a reload, the chosen file can differ from the one that the route's id came from. */
export function MissingRecord() {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.pages.BackupContents')}>
      <EmptyState illustration="search" title={t('backup.contents.missing')} />
    </Screen>
  );
}
