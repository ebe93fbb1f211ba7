import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSharingStore } from '../../../store/sharingStore';
import { spacing } from '../../../theme';
import { InvitationActions } from '../components/InvitationActions';
import { RecoverySheetOffer } from '../components/RecoverySheetOffer';
import { ShareCard } from '../components/ShareCard';
import { groupShares } from '../shareGroups';
import { describeScope } from '../text/shareText';
import { EndedShares } from './EndedShares';
import { NoIncomingShares } from './NoIncomingShares';
import { OwnerCard } from './OwnerCard';
import { ShareSection } from './ShareSection';
import { formatEmail } from '../../../domain/text';

export function IncomingShares() {
  const { t } = useTranslation();
  const groups = groupShares(useSharingStore(state => state.incomingShares));
  const [isOfferVisible, setIsOfferVisible] = useState(false);
  return (
    <>
      {!groups.hasOpenShares && <NoIncomingShares />}
      <ShareSection title={t('sharing.family.invitations')}>
        {groups.pendingShares.map(share => (
          <ShareCard
            key={share.record.id}
            share={share}
            subtitle={`${formatEmail(share.peerEmail)}\n${describeScope(t, share.terms, 'incoming')}`}
          >
            <View style={styles.actions}>
              <InvitationActions share={share} onAccepted={() => setIsOfferVisible(true)} />
            </View>
          </ShareCard>
        ))}
      </ShareSection>
      <ShareSection title={t('sharing.family.owners')}>
        {groups.activeShares.map(share => (
          <OwnerCard key={share.record.id} share={share} />
        ))}
      </ShareSection>
      <EndedShares shares={groups.endedShares} direction="incoming" />
      <RecoverySheetOffer isVisible={isOfferVisible} onClose={() => setIsOfferVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, padding: spacing.md },
});
