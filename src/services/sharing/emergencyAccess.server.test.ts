import { sendShareReminders } from '../../../functions/src/sharing/shareReminders';
import { createNewDocument } from '../../../testing/documentFactory';
import { setTestPlan } from '../../../testing/server/accountRecord';
import { addDocument } from '../../../testing/server/documentScenarios';
import {
  createSharingFamily,
  fetchRecordIds,
  getShareView,
  listMailSubjects,
  listNotificationTypes,
  listTitles,
  renameItem,
  syncDevices,
} from '../../../testing/server/shareScenarios';
import { setUpTestServer } from '../../../testing/server/testServer';
import { createTestTerms } from '../../../testing/shareFactory';
import { downloadDocumentChunkOperation } from '../../domain/operations/documentOperations';
import { getItemHistoryOperation } from '../../domain/operations/vaultOperations';
import { DAY_MS } from '../../domain/primitives';

const server = setUpTestServer();
const EMERGENCY_TERMS = createTestTerms({ access_delay_days: 7 });
const DELAY_MS = 7 * DAY_MS;

async function createRequest() {
  const family = await createSharingFamily(server, EMERGENCY_TERMS);
  await family.grantee.session.sharing.requestEmergencyAccess(family.shareId);
  return family;
}

describe('before a request', () => {
  it('serves nothing, however long it has been', async () => {
    const { owner, grantee } = await createSharingFamily(server, EMERGENCY_TERMS);
    server.clock.advanceTime(100 * DAY_MS);
    expect(await fetchRecordIds(server, grantee.userId, owner.userId)).toEqual([]);
  });

  it('tells the grantee nothing about edits', async () => {
    const { owner, grantee, savingsId } = await createSharingFamily(server, EMERGENCY_TERMS);
    await renameItem(owner, owner.userId, savingsId, 'Edited');
    await syncDevices(owner);
    expect(await listNotificationTypes(server, grantee.userId)).toEqual(['invite']);
  });
});

describe('during the delay', () => {
  it('serves no record in its last millisecond', async () => {
    const { owner, grantee } = await createRequest();
    server.clock.advanceTime(DELAY_MS - 1);
    expect(await fetchRecordIds(server, grantee.userId, owner.userId)).toEqual([]);
  });

  it('serves no item history', async () => {
    const { grantee, savingsId } = await createRequest();
    await expect(
      server.callOperation(grantee.userId, getItemHistoryOperation, { item_id: savingsId }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('serves no document content', async () => {
    const { owner, grantee } = await createRequest();
    const input = { document_id: await addDocument(owner, createNewDocument()), chunk_index: 0 };
    await expect(
      server.callOperation(grantee.userId, downloadDocumentChunkOperation, input),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('does not let the grantee approve', async () => {
    const { grantee, shareId } = await createRequest();
    await expect(grantee.session.sharing.approveEmergencyAccess(shareId)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('keeps the opening time when the grantee asks again', async () => {
    const { grantee, shareId } = await createRequest();
    const opensAt = server.clock.getTime() + DELAY_MS;
    server.clock.advanceTime(DAY_MS);
    await grantee.session.sharing.requestEmergencyAccess(shareId);
    expect(getShareView(grantee, shareId)?.record.access_opens_at).toBe(opensAt);
  });

  it('follows a longer delay that the owner sets', async () => {
    const { owner, grantee, shareId } = await createRequest();
    await owner.session.sharing.updateShare(shareId, createTestTerms({ access_delay_days: 30 }));
    server.clock.advanceTime(29 * DAY_MS);
    expect(await fetchRecordIds(server, grantee.userId, owner.userId)).toEqual([]);
  });
});

describe('release', () => {
  it("needs no job, no owner's device and no plan", async () => {
    const { owner, grantee, shareId } = await createRequest();
    owner.account.lockApp();
    await setTestPlan(server, owner.userId, 'free');
    server.clock.advanceTime(DELAY_MS);
    await syncDevices(grantee);
    expect(listTitles(grantee, owner.userId)).toEqual(['Locker', 'Savings']);
    expect(getShareView(grantee, shareId)?.emergencyStatus).toBe('open');
  });

  it('happens at once when the owner approves', async () => {
    const { owner, grantee, shareId } = await createRequest();
    await owner.session.sharing.approveEmergencyAccess(shareId);
    await syncDevices(grantee);
    expect(listTitles(grantee, owner.userId)).toEqual(['Locker', 'Savings']);
  });

  it('never happens after a decline', async () => {
    const { owner, grantee, shareId } = await createRequest();
    await owner.session.sharing.closeEmergencyAccess(shareId);
    server.clock.advanceTime(DELAY_MS);
    expect(await fetchRecordIds(server, grantee.userId, owner.userId)).toEqual([]);
    expect(await listNotificationTypes(server, grantee.userId)).toContain('access_declined');
  });

  it('is undone when the owner closes access again', async () => {
    const { owner, grantee, shareId } = await createRequest();
    server.clock.advanceTime(DELAY_MS);
    await syncDevices(grantee);
    await owner.session.sharing.closeEmergencyAccess(shareId);
    await syncDevices(grantee);
    expect(listTitles(grantee, owner.userId)).toEqual([]);
  });
});

describe('changing whether a share is for emergencies', () => {
  it('closes an ordinary share', async () => {
    const { owner, grantee, shareId } = await createSharingFamily(server);
    await owner.session.sharing.updateShare(shareId, EMERGENCY_TERMS);
    await syncDevices(grantee);
    expect(listTitles(grantee, owner.userId)).toEqual([]);
  });

  it('does not revive an earlier request', async () => {
    const { owner, grantee, shareId } = await createRequest();
    await owner.session.sharing.updateShare(shareId, createTestTerms());
    await owner.session.sharing.updateShare(shareId, EMERGENCY_TERMS);
    server.clock.advanceTime(DELAY_MS);
    expect(await fetchRecordIds(server, grantee.userId, owner.userId)).toEqual([]);
  });
});

describe("the owner's mail", () => {
  it('is a request, one reminder and one opening notice', async () => {
    const { owner } = await createRequest();
    for (let day = 0; day < 9; day += 1) {
      server.clock.advanceTime(DAY_MS);
      await sendShareReminders(server.dependencies);
    }
    expect(listMailSubjects(server, owner.email, /emergency/i)).toEqual([
      expect.stringMatching(/requested/),
      expect.stringMatching(/^Reminder/),
      expect.stringMatching(/has opened/),
    ]);
  });

  it('about a request is sent by the hourly job if the first attempt failed', async () => {
    const { owner, grantee, shareId } = await createSharingFamily(server, EMERGENCY_TERMS);
    await sendShareReminders(server.dependencies);
    server.mailFaults.failNextCalls();
    await grantee.session.sharing.requestEmergencyAccess(shareId);
    await sendShareReminders(server.dependencies);
    expect(listMailSubjects(server, owner.email, /requested/)).toHaveLength(1);
  });
});

describe('the notification at the end of the delay', () => {
  async function countOpeningNotifications(userId: string) {
    const types = await listNotificationTypes(server, userId);
    return types.filter(type => type === 'access_opened').length;
  }

  it('reaches both people once', async () => {
    const { owner, grantee } = await createRequest();
    server.clock.advanceTime(DELAY_MS);

    await sendShareReminders(server.dependencies);
    await sendShareReminders(server.dependencies);

    expect(await countOpeningNotifications(owner.userId)).toBe(1);
    expect(await countOpeningNotifications(grantee.userId)).toBe(1);
  });

  it('does not wait for the mail server', async () => {
    const { grantee } = await createRequest();
    server.clock.advanceTime(DELAY_MS);
    server.mailFaults.failNextCalls(2);

    await sendShareReminders(server.dependencies);

    expect(await countOpeningNotifications(grantee.userId)).toBe(1);
  });
});
