import { createTestShareView } from '../../../testing/shareFactory';
import type { ShareView } from '../../services/sharing/sharingTypes';
import { listHomeNotices } from './homeNotices';

function listNotices(outgoingShares: ShareView[], incomingShares: ShareView[] = []) {
  return listHomeNotices({ outgoingShares, incomingShares });
}

it('has no notice for an active share', () => {
  expect(listNotices([createTestShareView()], [createTestShareView()])).toEqual([]);
});

it('counts pending shares and shares that await keys in one notice', () => {
  const shares = [
    createTestShareView({ status: 'pending' }),
    createTestShareView({ status: 'awaiting_keys' }),
  ];
  expect(listNotices(shares)).toMatchObject([{ type: 'keysUndelivered', shareCount: 2 }]);
});

it('puts an emergency request before an invitation', () => {
  const notices = listNotices(
    [createTestShareView({ emergencyStatus: 'requested' })],
    [createTestShareView({ status: 'pending' })],
  );
  expect(notices.map(notice => notice.type)).toEqual(['accessRequested', 'invitation']);
});
