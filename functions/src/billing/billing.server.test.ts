import { formatFakeReceipt } from '../../../dev/billing/fakeReceipt';
import {
  getBillingStatusOperation,
  startTrialOperation,
  verifyPurchaseOperation,
} from '../../../src/domain/operations/billingOperations';
import { DAY_MS } from '../../../src/domain/primitives';
import { createAccountRecord } from '../../../testing/server/accountRecord';
import { setUpTestServer } from '../../../testing/server/testServer';
import { verifyPurchase as purchaseHandler } from './verifyPurchase';

const server = setUpTestServer();

const startTrial = (userId: string) => server.callOperation(userId, startTrialOperation, {});
const getStatus = (userId: string) => server.callOperation(userId, getBillingStatusOperation, {});
const verifyPurchase = (userId: string, receipt: string) =>
  server.callOperation(userId, verifyPurchaseOperation, { receipt });

function createReceipt(purchaseId: string, dayCount: number): string {
  const expiresAt = server.clock.getTime() + dayCount * DAY_MS;
  return formatFakeReceipt({ purchase_id: purchaseId, expires_at: expiresAt });
}

describe('startTrial', () => {
  it("gives premium for 7 days of the server's clock", async () => {
    const user = await createAccountRecord(server);

    const status = await startTrial(user.id);

    const endsAt = server.clock.getTime() + 7 * DAY_MS;
    expect(status).toMatchObject({ plan: 'premium', trial_ends_at: endsAt, expires_at: endsAt });
  });

  it('does not extend a running trial', async () => {
    const user = await createAccountRecord(server);
    const firstStatus = await startTrial(user.id);
    server.clock.advanceTime(3 * DAY_MS);

    expect(await startTrial(user.id)).toEqual(firstStatus);
  });

  it('returns the account to free when the trial ends', async () => {
    const user = await createAccountRecord(server);
    await startTrial(user.id);

    server.clock.advanceTime(7 * DAY_MS);

    expect(await getStatus(user.id)).toMatchObject({ plan: 'free', can_start_trial: false });
  });

  it('refuses a second trial', async () => {
    const user = await createAccountRecord(server);
    await startTrial(user.id);
    server.clock.advanceTime(8 * DAY_MS);

    await expect(startTrial(user.id)).rejects.toMatchObject({ code: 'trial_unavailable' });
  });

  it('refuses a trial to a recreated account on the same address', async () => {
    const firstUser = await createAccountRecord(server);
    await startTrial(firstUser.id);
    await server.collections.users.doc(firstUser.id).delete();
    await server.collections.entitlements.doc(firstUser.id).delete();
    const secondUser = await createAccountRecord(server, { email: firstUser.email });

    await expect(startTrial(secondUser.id)).rejects.toMatchObject({ code: 'trial_unavailable' });
  });

  it('leaves a subscription as it is', async () => {
    const user = await createAccountRecord(server);
    const subscribedStatus = await verifyPurchase(user.id, createReceipt(user.id, 365));

    expect(await startTrial(user.id)).toEqual(subscribedStatus);
  });
});

describe('verifyPurchase', () => {
  it('gives premium until the verified purchase expires', async () => {
    const user = await createAccountRecord(server);

    const status = await verifyPurchase(user.id, createReceipt(user.id, 30));

    const expiresAt = server.clock.getTime() + 30 * DAY_MS;
    expect(status).toMatchObject({ plan: 'premium', expires_at: expiresAt });
  });

  it('refuses a receipt that the verifier does not accept', async () => {
    const user = await createAccountRecord(server);

    await expect(verifyPurchase(user.id, 'forged')).rejects.toMatchObject({
      code: 'purchase_refused',
    });
  });

  it('refuses an expired purchase', async () => {
    const user = await createAccountRecord(server);

    await expect(verifyPurchase(user.id, createReceipt(user.id, -1))).rejects.toMatchObject({
      code: 'purchase_not_found',
    });
  });

  it('refuses every receipt when the deployment has no verifier', async () => {
    const user = await createAccountRecord(server);
    const dependencies = { ...server.dependencies, receiptVerifier: null };
    const input = { receipt: createReceipt(user.id, 30) };

    await expect(purchaseHandler.handleRequest(dependencies, user.id, input)).rejects.toMatchObject(
      { code: 'store_unavailable' },
    );
  });

  it('keeps the later expiry when an older receipt is replayed', async () => {
    const user = await createAccountRecord(server);
    const renewedStatus = await verifyPurchase(user.id, createReceipt(user.id, 60));

    expect(await verifyPurchase(user.id, createReceipt(user.id, 30))).toEqual(renewedStatus);
  });

  it('takes a purchase from its previous account when another restores it', async () => {
    const firstUser = await createAccountRecord(server);
    const secondUser = await createAccountRecord(server);
    const receipt = createReceipt(firstUser.id, 30);
    await verifyPurchase(firstUser.id, receipt);

    await verifyPurchase(secondUser.id, receipt);

    expect((await getStatus(firstUser.id)).plan).toBe('free');
  });
});
