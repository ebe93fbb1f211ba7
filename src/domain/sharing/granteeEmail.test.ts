import { createTestShare } from '../../../testing/shareFactory';
import { checkGranteeEmail } from './granteeEmail';

const OWNER_EMAIL = 'meera@example.com';

it('accepts an address that was pasted with invisible direction marks', () => {
  expect(checkGranteeEmail('\u202aarjun@example.com\u202c', OWNER_EMAIL, [])).toBeNull();
});

it('recognises the owner’s address in capitals and between spaces', () => {
  expect(checkGranteeEmail(' Meera@Example.com ', OWNER_EMAIL, [])).toBe('share_address_own');
});

it('allows a new invitation after a share has ended', () => {
  const share = createTestShare({ state: 'revoked' });
  expect(checkGranteeEmail(share.grantee_email, OWNER_EMAIL, [share])).toBeNull();
});
