import type { AccountService } from '../../src/services/account/accountTypes';
import { fetchSignInCode } from '../inbox/inboxClient';
import { TEST_PIN, type TestLogin } from '../testLogins';

/** Signs out, then takes the steps that a person takes on a second device. */
export async function signInAsTestLogin(
  account: AccountService,
  inboxUrl: string,
  { email, recoveryPhrase }: TestLogin,
): Promise<void> {
  await account.requestCode(email, 'en');
  const ticket = await account.verifyCode(email, (await fetchSignInCode(inboxUrl, email)) ?? '');
  await account.signOut();
  await account.setUpDevice(await account.restoreAccount(ticket, recoveryPhrase), TEST_PIN);
}
