import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../store/appContext';
import { PrintButton } from './PrintButton';
import { type RecoverySheetAccount, renderRecoverySheetPage } from './recoverySheetPage';

/** Needs no session, so onboarding can use it. */
export function RecoverySheetButton({
  account,
  variant,
}: {
  account: RecoverySheetAccount;
  variant?: 'tonal';
}) {
  const { t } = useTranslation();
  const { config } = useDependencies();
  return (
    <PrintButton
      variant={variant}
      label={t('preparedness.recoverySheet.action')}
      jobName={t('preparedness.recoverySheet.page.jobName')}
      renderHtml={context => renderRecoverySheetPage(account, context, config.webAppUrl)}
    />
  );
}
