import { randomBytes } from 'node:crypto';

import { parseSignInCode } from '../../../dev/inbox/inboxClient';
import {
  deleteAccountOperation,
  registerAccountOperation,
  registerDeviceOperation,
  renewSessionOperation,
  requestSignInCodeOperation,
  signInOperation,
  verifySignInCodeOperation,
} from '../../../src/domain/operations/accountOperations';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/primitives';
import { createTestEmail } from '../../../testing/server/accountRecord';
import { setUpTestServer } from '../../../testing/server/testServer';
import { getSignInCodeReference, purgeSignInCodes } from './signInCodes';

const server = setUpTestServer();
const createKey = () => randomBytes(32).toString('base64');
const createIncorrectCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function requestCode(email: string): Promise<string> {
  await server.callOperation(null, requestSignInCodeOperation, { email, language: 'en' });
  return parseSignInCode({ text: server.sentMail.at(-1)?.text ?? '' }) ?? '';
}

function verifyCode(email: string, code: string) {
  return server.callOperation(null, verifySignInCodeOperation, { email, code });
}

async function submitIncorrectCodes(email: string, code: string, count: number): Promise<void> {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await verifyCode(email, createIncorrectCode(code)).catch(() => null);
  }
}

async function getTicket(email: string): Promise<string> {
  return (await verifyCode(email, await requestCode(email))).sign_in_ticket;
}

async function registerAccount(email: string, authKey = createKey(), supersedesAccount = false) {
  const reply = await server.callOperation(null, registerAccountOperation, {
    sign_in_ticket: await getTicket(email),
    account_auth_key: authKey,
    display_name: 'Meera',
    public_key: createKey(),
    wrapped_private_key: createKey(),
    supersedes_account: supersedesAccount,
  });
  return { ...reply, authKey };
}

function signIn(ticket: string, authKey: string) {
  const input = { sign_in_ticket: ticket, account_auth_key: authKey };
  return server.callOperation(null, signInOperation, input);
}

let email: string;
beforeEach(() => {
  email = createTestEmail();
});

describe('a sign-in code', () => {
  it('reaches the account of an address typed with capitals and spaces', async () => {
    await registerAccount(email);
    const typedEmail = ` ${email.toUpperCase()} `;
    const reply = await verifyCode(typedEmail, await requestCode(typedEmail));
    expect(reply.has_account).toBe(true);
  });

  it('is stored without the code or the address', async () => {
    const code = await requestCode(email);
    const record = await getSignInCodeReference(server.dependencies, email).get();
    expect(JSON.stringify([record.id, record.data()])).not.toMatch(`"${code}"|${email}`);
  });

  it('works once', async () => {
    const code = await requestCode(email);
    await verifyCode(email, code);
    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'sign_in_code_expired' });
  });

  it('expires after 10 minutes', async () => {
    const code = await requestCode(email);
    server.clock.advanceTime(10 * MINUTE_MS);
    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'sign_in_code_expired' });
  });

  it('works at the fifth attempt', async () => {
    const code = await requestCode(email);
    await submitIncorrectCodes(email, code, 4);
    await expect(verifyCode(email, code)).resolves.toMatchObject({ has_account: false });
  });

  it('stops working after 5 wrong attempts', async () => {
    const code = await requestCode(email);
    await submitIncorrectCodes(email, code, 5);
    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'sign_in_code_expired' });
  });

  it('is sent at most 10 times an hour', async () => {
    for (let sendCount = 0; sendCount < 10; sendCount += 1) {
      await requestCode(email);
    }
    await expect(requestCode(email)).rejects.toMatchObject({
      code: 'sign_in_rate_limited',
      details: { minutes: 60 },
    });
  });

  it('is not sent after 20 wrong attempts in a day', async () => {
    for (let codeCount = 0; codeCount < 4; codeCount += 1) {
      await submitIncorrectCodes(email, await requestCode(email), 5);
    }
    await expect(requestCode(email)).rejects.toMatchObject({ code: 'sign_in_rate_limited' });
  });

  it('leaves no record once its rate windows have ended', async () => {
    await requestCode(email);
    server.clock.advanceTime(2 * DAY_MS);
    await purgeSignInCodes(server.dependencies);
    expect((await getSignInCodeReference(server.dependencies, email).get()).exists).toBe(false);
  });
});

describe('registration', () => {
  it('returns the first account and key when it is repeated', async () => {
    const { user_id, wrapped_private_key, authKey } = await registerAccount(email);
    expect(await registerAccount(email, authKey)).toMatchObject({ user_id, wrapped_private_key });
  });

  it('is refused on an address with an account unless it supersedes it', async () => {
    await registerAccount(email);
    await expect(registerAccount(email)).rejects.toMatchObject({ code: 'account_exists' });
  });

  it('keeps a superseded account open to its own recovery phrase', async () => {
    const { user_id, authKey } = await registerAccount(email);
    await registerAccount(email, createKey(), true);
    expect(await signIn(await getTicket(email), authKey)).toMatchObject({ user_id });
  });

  it('gives the address back to the older account when the newer one is deleted', async () => {
    const older = await registerAccount(email);
    const newer = await registerAccount(email, createKey(), true);
    await server.callOperation(newer.user_id, deleteAccountOperation, {
      account_auth_key: newer.authKey,
    });
    const user = await server.collections.users.doc(older.user_id).get();
    expect(user.data()?.superseded_at).toBeNull();
  });
});

describe('a session', () => {
  it('is refused for an inbox without the recovery phrase', async () => {
    await registerAccount(email);
    await expect(signIn(await getTicket(email), createKey())).rejects.toMatchObject({
      code: 'recovery_phrase_mismatch',
    });
  });

  it('is refused for a ticket whose address was altered', async () => {
    const { authKey } = await registerAccount(email);
    const [payload] = (await getTicket(email)).split('.');
    const [, otherSignature] = (await getTicket(createTestEmail())).split('.');
    await expect(signIn(`${payload}.${otherSignature}`, authKey)).rejects.toMatchObject({
      code: 'sign_in_expired',
    });
  });

  it('is refused for a ticket that is an hour old', async () => {
    const { authKey } = await registerAccount(email);
    const ticket = await getTicket(email);
    server.clock.advanceTime(60 * MINUTE_MS);
    await expect(signIn(ticket, authKey)).rejects.toMatchObject({ code: 'sign_in_expired' });
  });

  it("is not renewed from another account's device", async () => {
    const { user_id, authKey } = await registerAccount(email);
    const other = await registerAccount(createTestEmail());
    const device = await server.callOperation(other.user_id, registerDeviceOperation, {
      escrow: null,
    });
    const input = { ...device, user_id, account_auth_key: authKey };
    await expect(server.callOperation(null, renewSessionOperation, input)).rejects.toMatchObject({
      code: 'device_not_registered',
    });
  });

  it('is not renewed for a locked device', async () => {
    const { user_id } = await registerAccount(email);
    const device = await server.callOperation(user_id, registerDeviceOperation, { escrow: null });
    const input = { ...device, user_id, account_auth_key: createKey() };
    await expect(server.callOperation(null, renewSessionOperation, input)).rejects.toMatchObject({
      code: 'device_not_registered',
    });
  });

  it('cannot delete the account without the account auth key', async () => {
    const { user_id } = await registerAccount(email);
    const input = { account_auth_key: createKey() };
    await expect(
      server.callOperation(user_id, deleteAccountOperation, input),
    ).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});
