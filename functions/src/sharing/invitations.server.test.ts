import { randomUUID } from 'node:crypto';

import type { UserRecord } from '../../../src/domain/accountRecords';
import {
  acceptInvitationOperation,
  createShareOperation,
  declineInvitationOperation,
  resendInvitationOperation,
  revokeShareOperation,
} from '../../../src/domain/operations/shareOperations';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/primitives';
import {
  createAccountRecord,
  createTestEmail,
  setTestPlan,
} from '../../../testing/server/accountRecord';
import { listMailSubjects, listNotificationTypes } from '../../../testing/server/shareScenarios';
import { setUpTestServer } from '../../../testing/server/testServer';
import { createTestTerms } from '../../../testing/shareFactory';
import { sendShareReminders } from './shareReminders';

const server = setUpTestServer();

function inviteAddress(
  owner: UserRecord,
  email = createTestEmail(),
  shareId: string = randomUUID(),
) {
  return server.callOperation(owner.id, createShareOperation, {
    share_id: shareId,
    grantee_email: email,
    terms: createTestTerms(),
    owner_policy: 'AAAA',
    policy_version: 1,
  });
}

function revokeShare(owner: UserRecord, shareId: string) {
  const input = { share_id: shareId, owner_policy: 'BBBB', policy_version: 2 };
  return server.callOperation(owner.id, revokeShareOperation, input);
}

async function createInvitation() {
  const [owner, invitee] = await Promise.all([
    createAccountRecord(server),
    createAccountRecord(server),
  ]);
  const { id } = await inviteAddress(owner, invitee.email);
  return { owner, invitee, input: { share_id: id } };
}

describe('createShare', () => {
  it('reaches the account whose address was typed with capitals and spaces', async () => {
    const invitee = await createAccountRecord(server);
    await inviteAddress(await createAccountRecord(server), ` ${invitee.email.toUpperCase()} `);
    expect(await listNotificationTypes(server, invitee.id)).toEqual(['invite']);
  });

  it('does not reveal that the invitee has an account', async () => {
    const invitee = await createAccountRecord(server);
    const share = await inviteAddress(await createAccountRecord(server), invitee.email);
    expect(share).toMatchObject({ grantee_id: null, grantee_name: null, grantee_public_key: null });
  });

  it("refuses the owner's own address", async () => {
    const owner = await createAccountRecord(server);
    await expect(inviteAddress(owner, owner.email)).rejects.toMatchObject({
      code: 'share_address_own',
    });
  });

  it('refuses a second open share for one address', async () => {
    const owner = await createAccountRecord(server, { plan: 'premium' });
    const share = await inviteAddress(owner);
    await expect(inviteAddress(owner, share.grantee_email)).rejects.toMatchObject({
      code: 'share_already_exists',
    });
  });

  it('sends one mail when the same request arrives twice', async () => {
    const { owner, invitee, input } = await createInvitation();
    await inviteAddress(owner, invitee.email, input.share_id);
    expect(listMailSubjects(server, invitee.email, /invitation/)).toHaveLength(1);
  });

  it('keeps the share and marks it as unsent when the mail fails', async () => {
    server.mailFaults.failNextCalls();
    const share = await inviteAddress(await createAccountRecord(server));
    expect(share).toMatchObject({ state: 'pending', invitation_sent_at: null });
  });

  it('refuses a sixth invitation to one address in a day', async () => {
    const owner = await createAccountRecord(server);
    const email = createTestEmail();
    for (let index = 0; index < 5; index += 1) {
      await revokeShare(owner, (await inviteAddress(owner, email)).id);
    }
    await expect(inviteAddress(owner, email)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('the share limit', () => {
  it('leaves one share after parallel requests on the free plan', async () => {
    const owner = await createAccountRecord(server);
    await Promise.allSettled(Array.from({ length: 8 }, () => inviteAddress(owner)));
    expect((await server.collections.shares.where('vault_id', '==', owner.id).get()).size).toBe(1);
  });

  it('refuses an eleventh share on Premium', async () => {
    const owner = await createAccountRecord(server, { plan: 'premium' });
    for (let index = 0; index < 10; index += 1) {
      await inviteAddress(owner);
    }
    await expect(inviteAddress(owner)).rejects.toMatchObject({ code: 'share_limit_reached' });
  });

  it('does not count a declined share', async () => {
    const { owner, invitee, input } = await createInvitation();
    await server.callOperation(invitee.id, declineInvitationOperation, input);
    expect((await inviteAddress(owner)).state).toBe('pending');
  });

  it('applies the free limit after a downgrade', async () => {
    const owner = await createAccountRecord(server, { plan: 'premium' });
    await inviteAddress(owner);
    await setTestPlan(server, owner.id, 'free');
    await expect(inviteAddress(owner)).rejects.toMatchObject({ code: 'share_limit_reached' });
  });
});

describe('resendInvitation', () => {
  it('refuses within an hour of the last mail', async () => {
    const { owner, input } = await createInvitation();
    await expect(
      server.callOperation(owner.id, resendInvitationOperation, input),
    ).rejects.toMatchObject({ code: 'invitation_sent_recently', details: { minutes: 60 } });
  });

  it('sends another mail after an hour', async () => {
    const { owner, invitee, input } = await createInvitation();
    server.clock.advanceTime(60 * MINUTE_MS);
    await server.callOperation(owner.id, resendInvitationOperation, input);
    expect(listMailSubjects(server, invitee.email, /invitation/)).toHaveLength(2);
  });
});

describe('acceptInvitation', () => {
  it('refuses an account on another address', async () => {
    const { input } = await createInvitation();
    const unrelatedUser = await createAccountRecord(server);
    await expect(
      server.callOperation(unrelatedUser.id, acceptInvitationOperation, input),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it("refuses the address's superseded account", async () => {
    const { invitee, input } = await createInvitation();
    const olderAccount = await createAccountRecord(server, {
      email: invitee.email,
      superseded_at: server.clock.getTime(),
    });
    await expect(
      server.callOperation(olderAccount.id, acceptInvitationOperation, input),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('says that a cancelled invitation has ended', async () => {
    const { owner, invitee, input } = await createInvitation();
    await revokeShare(owner, input.share_id);
    await expect(
      server.callOperation(invitee.id, acceptInvitationOperation, input),
    ).rejects.toMatchObject({ code: 'share_ended' });
  });

  it('tells the owner once when the request arrives twice', async () => {
    const { owner, invitee, input } = await createInvitation();
    await server.callOperation(invitee.id, acceptInvitationOperation, input);
    await server.callOperation(invitee.id, acceptInvitationOperation, input);
    expect(await listNotificationTypes(server, owner.id)).toEqual(['accepted']);
    expect(listMailSubjects(server, owner.email, /accepted/)).toHaveLength(1);
  });
});

describe('reminders about undelivered keys', () => {
  it('are sent once a week, four times', async () => {
    const { owner, invitee, input } = await createInvitation();
    await server.callOperation(invitee.id, acceptInvitationOperation, input);
    const reminderCounts: number[] = [];
    for (const dayCount of [6, 1, 1, 6, 7, 7, 7]) {
      server.clock.advanceTime(dayCount * DAY_MS);
      await sendShareReminders(server.dependencies);
      reminderCounts.push(listMailSubjects(server, owner.email, /Reminder/).length);
    }
    expect(reminderCounts).toEqual([0, 1, 1, 2, 3, 4, 4]);
  });
});
