import { type ComponentProps, useState } from 'react';

import { Button, ConfirmDialog, showToast } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOffline } from '../../../hooks/useIsOffline';

interface ConfirmedActionButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  texts: { title: string; message: string; confirm: string; success: string; cancel?: string };
  isDestructive?: boolean;
  onConfirm: () => Promise<void>;
}

/** Asks before it runs a server action, and shows the failure in the dialog or the success as a toast. */
export function ConfirmedActionButton({
  texts,
  isDestructive,
  onConfirm,
  ...buttonProps
}: ConfirmedActionButtonProps) {
  const isOffline = useIsOffline();
  const [hasPendingAction, setIsAsking] = useState(false);
  const action = useAsyncAction(async () => {
    await onConfirm();
    setIsAsking(false);
    showToast(texts.success);
  });
  return (
    <>
      <Button {...buttonProps} isDisabled={isOffline} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        isVisible={hasPendingAction}
        isDestructive={isDestructive}
        icon={buttonProps.icon}
        title={texts.title}
        message={texts.message}
        confirmLabel={texts.confirm}
        cancelLabel={texts.cancel}
        isBusy={action.isBusy}
        errorMessage={action.errorMessage}
        onConfirm={() => action.run()}
        onCancel={() => setIsAsking(false)}
        onDismissed={action.clearError}
      />
    </>
  );
}
