import { createTestShareView } from '../../../../testing/shareFactory';
import { createShareDraft, restoreShareDraft, type StoredShareDraft } from './shareDraft';

it('starts a new share as view-only, with the initial record', () => {
  expect(createShareDraft(undefined, { documentId: 'will' }).terms).toMatchObject({
    scope: 'items',
    item_ids: [],
    document_ids: ['will'],
    permission: 'view',
  });
});

it('adds the initial record to the items of an open share', () => {
  const share = createTestShareView({ record: { scope: 'items', item_ids: ['savings'] } });
  expect(createShareDraft(share, { itemId: 'locker' })).toMatchObject({
    baseShare: share,
    terms: { item_ids: ['savings', 'locker'] },
  });
});

it('takes only the address from an ended share', () => {
  const share = createTestShareView({ record: { state: 'revoked', permission: 'edit' } });
  expect(createShareDraft(share, {})).toMatchObject({
    baseShare: null,
    email: share.peerEmail,
    terms: { scope: 'items', permission: 'view' },
  });
});

describe('restoreShareDraft', () => {
  const { terms } = createShareDraft(undefined, { itemId: 'locker' });

  function createStoredDraft(shareId: string | null): StoredShareDraft {
    return { route_key: 'editor', step: 'review', share_id: shareId, email: 'a@b.in', terms };
  }

  it('restores the address and terms of a new share', () => {
    const draft = restoreShareDraft(createStoredDraft(null), []);
    expect(draft).toEqual({ baseShare: null, email: 'a@b.in', terms });
  });

  it('restores a change to an open share', () => {
    const share = createTestShareView();
    const draft = restoreShareDraft(createStoredDraft(share.record.id), [share]);
    expect(draft).toMatchObject({ baseShare: share, terms });
  });

  it('drops a change to a share that has ended', () => {
    const share = createTestShareView({ record: { state: 'revoked' } });
    expect(restoreShareDraft(createStoredDraft(share.record.id), [share])).toBeNull();
  });
});
