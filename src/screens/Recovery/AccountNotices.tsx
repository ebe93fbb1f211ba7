import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccountReminders } from '../../store/accountStore';

/** The yearly recovery phrase check, and the notice that the address has a newer account. */
export function AccountNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useAccountReminders();
  const dismissal = useAsyncAction(reminders.markSupersessionSeen);
  return (
    <>
      {reminders.isSupersessionUnseen && (
        <Notice
          tone="warning"
          title={t('account.superseded.title')}
          message={t('account.superseded.message')}
          action={{ label: t('account.superseded.dismiss'), onPress: dismissal.run }}
        />
      )}
      <ErrorNotice message={dismissal.errorMessage} />
      {reminders.isRecoveryCheckDue && (
        <Notice
          icon="key-outline"
          title={t('account.check.noticeTitle')}
          message={t('account.check.noticeMessage')}
          onPress={() => navigation.navigate('RecoveryCheck')}
        />
      )}
    </>
  );
}
