import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { isShareOpen } from '../../domain/shareRecords';
import type { RootScreenProps } from '../../navigation/types';
import type { ShareView } from '../../services/sharing/sharingTypes';
import { useShare } from '../../store/sharingStore';
import { useSyncActions } from '../../store/syncStore';
import { useOwnVaultId } from '../../store/vaultStore';
import { InvitationActions } from './components/InvitationActions';
import { RecoverySheetOffer } from './components/RecoverySheetOffer';
import { SharePlaceholderScreen } from './components/SharePlaceholderScreen';
import { EndedShareCard } from './detail/EndedShareCard';
import { HistorySection } from './detail/HistorySection';
import { IncomingSections } from './detail/IncomingSections';
import { OutgoingSections } from './detail/OutgoingSections';
import { SafetyCodeRow } from './detail/SafetyCodeRow';
import { SafetyCodeSheet } from './detail/SafetyCodeSheet';
import { LeaveButton, OwnerFooter } from './detail/ShareActions';
import { ShareHeader } from './detail/ShareHeader';
import { useShareDirection } from './hooks/useShareDirection';
import { isAwaitingRenewal } from './shareGroups';

function ShareDetail({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  const direction = useShareDirection(share);
  const isParty = !isAwaitingRenewal(share, useOwnVaultId());
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  const [isOfferVisible, setIsOfferVisible] = useState(false);

  const isOwner = direction === 'outgoing';
  const isOpen = isShareOpen(share.record);
  const showCode = () => setIsCodeVisible(true);
  const Sections = isOwner ? OutgoingSections : IncomingSections;
  const footer = isOwner ? (
    <OwnerFooter share={share} />
  ) : (
    share.status === 'pending' && (
      <InvitationActions share={share} onAccepted={() => setIsOfferVisible(true)} />
    )
  );

  return (
    <Screen title={t(`sharing.family.${direction}`)} footer={isOpen && footer} onRefresh={syncNow}>
      <ShareHeader share={share} />
      {isOpen ? <Sections share={share} onCompare={showCode} /> : <EndedShareCard share={share} />}
      <SafetyCodeRow share={share} onPress={showCode} />
      {isParty && <HistorySection share={share} />}
      {isParty && !isOwner && share.record.state === 'active' && <LeaveButton share={share} />}
      <SafetyCodeSheet
        share={share}
        isVisible={isCodeVisible && share.keyFingerprint !== null}
        onClose={() => setIsCodeVisible(false)}
      />
      <RecoverySheetOffer isVisible={isOfferVisible} onClose={() => setIsOfferVisible(false)} />
    </Screen>
  );
}

export function ShareDetailScreen({ route }: RootScreenProps<'ShareDetail'>) {
  const { shareId } = route.params;
  const share = useShare(shareId);
  return share ? <ShareDetail key={shareId} share={share} /> : <SharePlaceholderScreen />;
}
