import { createTestShare } from '../../../testing/shareFactory';
import { createShareMail } from './shareMails';

const WEB_APP_URL = 'https://app.example.com';

function createInvitationText(ownerName: string): string {
  return createShareMail('invitation', createTestShare({ owner_name: ownerName }), WEB_APP_URL)
    .text;
}

it('keeps links, numbers and line breaks in a name out of the mail', () => {
  expect(createInvitationText('Bank\r\nhttps://pay.test 98765')).toMatch(
    /^Bank https pay test \(meera@example\.com\) has invited you/,
  );
});

it('keeps a Devanagari name whole', () => {
  expect(createInvitationText('मीरा शर्मा')).toContain('मीरा शर्मा (meera@example.com)');
});

it('gives the opening time of emergency access in Indian time', () => {
  const share = createTestShare({ access_opens_at: Date.UTC(2027, 0, 16, 20) });
  expect(createShareMail('access_request', share, WEB_APP_URL).text).toContain('17 January 2027');
});

it('has a subject in English and then Hindi', () => {
  expect(createShareMail('invitation', createTestShare(), WEB_APP_URL).subject).toMatch(
    /^[A-Za-z ]+ \/ \p{Script=Devanagari}/u,
  );
});
