import { createTestShareView } from '../../../../testing/shareFactory';
import { createShareDraft } from './shareDraft';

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
