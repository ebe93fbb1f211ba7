import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Notice, showErrorToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccountActions } from '../../store/accountStore';

interface SignOutDialogProps {
  isVisible: boolean;
  /** Names the changes that would be lost, if there can be any. */
  warning: string | null;
  onCancel: () => void;
}

export function SignOutDialog({ isVisible, warning, onCancel }: SignOutDialogProps) {
  const { t } = useTranslation();
  const { signOut } = useAccountActions();
  // Signing out unmounts this dialog, so a failure has to be a toast.
  const action = useAsyncAction(() =>
    signOut().catch((error: unknown) => showErrorToast(t, error)),
  );
  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      icon="logout"
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t(warning === null ? 'account.signOut.action' : 'account.signOut.anyway')}
      isBusy={action.isBusy}
      onConfirm={action.run}
      onCancel={onCancel}
    >
      {warning !== null && <Notice tone="warning" icon="cloud-off-outline" message={warning} />}
    </ConfirmDialog>
  );
}
