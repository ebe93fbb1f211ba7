import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow, Section } from '../../components';
import { useUnsyncedChangeCount } from '../../store/accountStore';
import { SignOutDialog } from './SignOutDialog';

export function DangerSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsyncedCount = useUnsyncedChangeCount();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <Section title={t('account.settings.danger')} icon="alert-outline" tone="error">
      <CardGroup>
        <ListRow
          isDestructive
          icon="logout"
          tone="error"
          title={t('account.signOut.action')}
          subtitle={
            unsyncedCount > 0
              ? t('account.signOut.unsyncedCount', { count: unsyncedCount })
              : undefined
          }
          hasChevron={false}
          onPress={() => setIsDialogVisible(true)}
        />
        <ListRow
          isDestructive
          icon="delete-forever-outline"
          tone="error"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardGroup>
      <SignOutDialog
        isVisible={isDialogVisible}
        warning={
          unsyncedCount > 0 ? t('account.signOut.unsyncedWarning', { count: unsyncedCount }) : null
        }
        onCancel={() => setIsDialogVisible(false)}
      />
    </Section>
  );
}
