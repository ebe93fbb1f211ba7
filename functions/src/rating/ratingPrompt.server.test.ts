import assert from 'node:assert';

import {
  claimRatingPromptOperation,
  releaseRatingPromptOperation,
} from '../../../src/domain/operations/ratingOperations';
import { DAY_MS } from '../../../src/domain/primitives';
import { createAccountRecord } from '../../../testing/server/accountRecord';
import { setUpTestServer } from '../../../testing/server/testServer';

const server = setUpTestServer();

async function createUser({ ageDayCount = 7, itemCount = 3 } = {}): Promise<string> {
  const firstSeenAt = server.clock.getTime() - ageDayCount * DAY_MS;
  const user = await createAccountRecord(server, { first_seen_at: firstSeenAt });
  await server.collections.vaults.doc(user.id).update({ item_count: itemCount });
  return user.id;
}

async function claimPrompt(userId: string) {
  return (await server.callOperation(userId, claimRatingPromptOperation, {})).claim;
}

describe('claimRatingPrompt', () => {
  it("stores the server's time on the account", async () => {
    const userId = await createUser();

    await claimPrompt(userId);

    const user = (await server.collections.users.doc(userId).get()).data();
    expect(user?.last_rating_prompt_at).toBe(server.clock.getTime());
  });

  it("refuses an account that is 6 days old on the server's clock", async () => {
    expect(await claimPrompt(await createUser({ ageDayCount: 6 }))).toBeNull();
  });

  it('refuses an account with 2 saved items', async () => {
    expect(await claimPrompt(await createUser({ itemCount: 2 }))).toBeNull();
  });

  it('grants one of two simultaneous claims', async () => {
    const userId = await createUser();

    const claims = await Promise.all([claimPrompt(userId), claimPrompt(userId)]);

    expect(claims.filter(claim => claim !== null)).toHaveLength(1);
  });

  it('grants a claim again after 90 days', async () => {
    const userId = await createUser();
    await claimPrompt(userId);
    server.clock.advanceTime(90 * DAY_MS);

    expect(await claimPrompt(userId)).not.toBeNull();
  });
});

describe('releaseRatingPrompt', () => {
  it('makes the prompt due again', async () => {
    const userId = await createUser();
    const claim = await claimPrompt(userId);
    assert(claim !== null);

    await server.callOperation(userId, releaseRatingPromptOperation, claim);

    expect(await claimPrompt(userId)).not.toBeNull();
  });

  it('leaves a later claim in force', async () => {
    const userId = await createUser();
    const staleClaim = await claimPrompt(userId);
    assert(staleClaim !== null);
    server.clock.advanceTime(90 * DAY_MS);
    await claimPrompt(userId);

    await server.callOperation(userId, releaseRatingPromptOperation, staleClaim);

    expect(await claimPrompt(userId)).toBeNull();
  });
});
