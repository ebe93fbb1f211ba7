import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ErrorNotice } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useSharingActions } from '../../../store/sharingStore';
import { getPeerLabel } from '../text/shareText';
import { ConfirmedActionButton } from './ConfirmedActionButton';
import { ConnectionNotice } from './ConnectionNotice';

interface InvitationActionsProps {
  share: ShareView;
  onAccepted: () => void;
}

export function InvitationActions({ share, onAccepted }: InvitationActionsProps) {
  const { t } = useTranslation();
  const { acceptInvitation, declineInvitation } = useSharingActions();
  const isOffline = useIsOffline();
  const name = getPeerLabel(share);
  const accept = useAsyncAction(() => acceptInvitation(share.record.id).then(onAccepted));
  return (
    <>
      <ErrorNotice message={accept.errorMessage} />
      <ConnectionNotice />
      <ButtonRow>
        <ConfirmedActionButton
          variant="tonal"
          isDestructive
          label={t('sharing.decline.confirm')}
          texts={t('sharing.decline', { name, returnObjects: true })}
          onConfirm={() => declineInvitation(share.record.id)}
        />
        <Button
          label={t('sharing.invitation.accept')}
          isBusy={accept.isBusy}
          isDisabled={isOffline}
          onPress={() => accept.run()}
        />
      </ButtonRow>
    </>
  );
}
