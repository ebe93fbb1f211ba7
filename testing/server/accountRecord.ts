import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import type { UserRecord } from '../../src/domain/accountRecords';
import type { Plan } from '../../src/domain/plans';
import { DAY_MS } from '../../src/domain/primitives';
import type { TestServer } from './testServer';

export function createTestEmail(name = 'user'): string {
  return `${name.toLowerCase().replace(/\W/g, '') || 'user'}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Stores the plan directly. Premium lasts a year from the server's current time. */
export async function setTestPlan(server: TestServer, userId: string, plan: Plan): Promise<void> {
  await server.collections.entitlements.doc(userId).set({
    user_id: userId,
    plan,
    trial_ends_at: null,
    expires_at: plan === 'premium' ? server.clock.getTime() + 365 * DAY_MS : null,
    source: plan === 'premium' ? 'store' : 'none',
  });
}

/** Stores an account with an empty vault and random bytes for keys, for tests of handlers. */
export async function createAccountRecord(
  server: TestServer,
  { plan = 'free', ...overrides }: Partial<UserRecord> & { plan?: Plan } = {},
): Promise<UserRecord> {
  const now = server.clock.getTime();
  const user: UserRecord = {
    id: randomUUID(),
    email: createTestEmail(),
    display_name: 'Test User',
    public_key: randomBytes(32).toString('base64'),
    wrapped_private_key: randomBytes(60).toString('base64'),
    created_at: now,
    first_seen_at: now,
    last_rating_prompt_at: null,
    superseded_at: null,
    deleted_at: null,
    ...overrides,
  };
  const { users, vaults, accountAddresses } = server.collections;
  await Promise.all([
    users.doc(user.id).create(user),
    vaults.doc(user.id).create({
      id: user.id,
      owner_id: user.id,
      created_at: now,
      change_sequence: 0,
      purge_version: 0,
      asset_count: 0,
      item_count: 0,
      document_bytes: 0,
    }),
    accountAddresses
      .doc(createHash('sha256').update(user.email).digest('hex'))
      .set({ user_ids: FieldValue.arrayUnion(user.id) }, { merge: true }),
    setTestPlan(server, user.id, plan),
  ]);
  return user;
}
