import type { TFunction } from 'i18next';

import type { ShareTerms } from '../../../domain/shareRecords';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { formatEmail } from '../../../domain/text';

/** `outgoing` is a share of the own vault. Many texts have one wording for each direction. */
export type ShareDirection = 'outgoing' | 'incoming';

const MAX_LISTED_TITLE_COUNT = 2;

export function getPeerLabel(share: ShareView): string {
  return share.peerName ?? formatEmail(share.peerEmail);
}

function formatTitles(t: TFunction, titles: string[]): string {
  const listedTitles = titles.slice(0, MAX_LISTED_TITLE_COUNT).join(', ');
  const omittedCount = titles.length - MAX_LISTED_TITLE_COUNT;
  return omittedCount > 0
    ? t('sharing.scope.andMore', { titles: listedTitles, count: omittedCount })
    : listedTitles;
}

/** For example `2 records · 1 document`. */
export function formatRecordCounts(t: TFunction, itemCount: number, documentCount: number): string {
  const parts = [
    itemCount > 0 && t('common.recordCount', { count: itemCount }),
    documentCount > 0 && t('common.documentCount', { count: documentCount }),
  ].filter(Boolean);
  return parts.length > 0 ? parts.join(' · ') : t('sharing.scope.nothing');
}

/** Names the chosen records by `titles` where it has any, and otherwise counts them. */
export function describeScope(
  t: TFunction,
  terms: ShareTerms,
  direction: ShareDirection,
  titles: string[] = [],
): string {
  if (terms.scope === 'full_vault') {
    const isEmergency = terms.access_delay_days !== null;
    return t(`sharing.scope.fullVault.${isEmergency ? 'emergency' : direction}`);
  }
  return titles.length > 0
    ? formatTitles(t, titles)
    : formatRecordCounts(t, terms.item_ids.length, terms.document_ids.length);
}

/** Says who ended a declined or revoked share. */
export function describeEnding(t: TFunction, share: ShareView, direction: ShareDirection): string {
  const { state, ended_by, responded_at } = share.record;
  if (state === 'declined') {
    return t(`sharing.ending.${direction}.declined`);
  }
  if (ended_by === 'grantee') {
    return t(`sharing.ending.${direction}.left`);
  }
  const ending = responded_at === null ? 'cancelled' : 'revoked';
  return t(`sharing.ending.${direction}.${ending}`);
}
