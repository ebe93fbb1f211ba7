import type { IconName } from '../../components';
import type { ShareView, SharingState } from '../../services/sharing/sharingTypes';

interface NoticeRule {
  list: keyof SharingState;
  tone: 'error' | 'warning' | 'info';
  icon: IconName;
  matchesShare: (share: ShareView) => boolean;
}

/** The most urgent comes first. */
const NOTICE_RULES = {
  accessRequested: {
    list: 'outgoingShares',
    tone: 'error',
    icon: 'timer-sand',
    matchesShare: share => share.emergencyStatus === 'requested',
  },
  granteeKeyChanged: {
    list: 'outgoingShares',
    tone: 'error',
    icon: 'shield-alert-outline',
    matchesShare: share => share.status === 'key_changed',
  },
  ownerKeyChanged: {
    list: 'incomingShares',
    tone: 'error',
    icon: 'shield-alert-outline',
    matchesShare: share => share.status === 'key_changed',
  },
  invalidPolicy: {
    list: 'outgoingShares',
    tone: 'error',
    icon: 'shield-alert-outline',
    matchesShare: share => share.status === 'invalid_policy',
  },
  accessOpen: {
    list: 'outgoingShares',
    tone: 'warning',
    icon: 'lock-open-outline',
    matchesShare: share => share.emergencyStatus === 'open',
  },
  keysUndelivered: {
    list: 'outgoingShares',
    tone: 'warning',
    icon: 'key-outline',
    matchesShare: share => share.status === 'pending' || share.status === 'awaiting_keys',
  },
  invitation: {
    list: 'incomingShares',
    tone: 'info',
    icon: 'email-heart-outline',
    matchesShare: share => share.status === 'pending',
  },
} satisfies Record<string, NoticeRule>;

type NoticeType = keyof typeof NOTICE_RULES;

/** One notice for each rule that matches, with the newest of its shares and their count. */
export function listHomeNotices(state: SharingState) {
  return (Object.keys(NOTICE_RULES) as NoticeType[]).flatMap(type => {
    const { matchesShare, ...rule } = NOTICE_RULES[type];
    const shares = state[rule.list].filter(matchesShare);
    return shares.slice(0, 1).map(share => ({ ...rule, type, share, shareCount: shares.length }));
  });
}
