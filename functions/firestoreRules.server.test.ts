import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { getTestEnvironment } from '../dev/nodeEnvironment';
import { setUpTestServer } from '../testing/server/testServer';

const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const server = setUpTestServer({ projectId });

/** Each session's uid and sign-in provider. The last two have the owner's uid. */
const SESSIONS = {
  owner: ['owner', 'custom'],
  viewer: ['viewer', 'custom'],
  editor: ['editor', 'custom'],
  'pending invitee': ['invitee', 'custom'],
  'revoked person': ['revoked', 'custom'],
  unrelatedUser: ['unrelatedUser', 'custom'],
  'password session': ['owner', 'password'],
  'anonymous session': ['owner', 'anonymous'],
} as const;
type Role = keyof typeof SESSIONS | 'signed-out client';
const ROLES = [...Object.keys(SESSIONS), 'signed-out client'] as Role[];
const OTHER_ROLES = ROLES.filter(role => role !== 'owner');

const COLLECTIONS = [
  ...Object.values(server.collections).map(collection => collection.id),
  'documentBlobs',
  'documentBlobs/owner/chunks',
  'shares/viewer/events',
];
const OWNER_READABLE_COLLECTIONS = ['users', 'syncSignals', 'notifications'];
const SERVER_ONLY_COLLECTIONS = COLLECTIONS.filter(
  name => !OWNER_READABLE_COLLECTIONS.includes(name),
);

/** Stored as `{collection}/owner` in every collection, with each field that could name its owner. */
const OWNED_DOCUMENT = {
  id: 'owner',
  user_id: 'owner',
  owner_id: 'owner',
  vault_id: 'owner',
  display_name: 'Meera',
  read: false,
  deleted_at: null,
  granted_share_ids: ['viewer', 'editor'],
};

const SHARES = [
  { id: 'viewer', grantee_id: 'viewer', state: 'active', permission: 'view' },
  { id: 'editor', grantee_id: 'editor', state: 'active', permission: 'edit' },
  { id: 'invitee', grantee_id: null, state: 'pending', permission: 'view' },
  { id: 'revoked', grantee_id: 'revoked', state: 'revoked', permission: 'edit' },
];

let rules: RulesTestEnvironment;
const clients = new Map<Role, ReturnType<RulesTestContext['firestore']>>();

function createContext(role: Role): RulesTestContext {
  if (role === 'signed-out client') {
    return rules.unauthenticatedContext();
  }
  const [userId, provider] = SESSIONS[role];
  return rules.authenticatedContext(userId, {
    account_email: `${userId}@example.com`,
    firebase: { sign_in_provider: provider },
  });
}

function getClient(role: Role) {
  const client = clients.get(role) ?? createContext(role).firestore();
  clients.set(role, client);
  return client;
}

beforeAll(async () => {
  // The SDK logs every refusal, which these tests expect.
  setLogLevel('silent');
  const { host, ports } = getTestEnvironment();
  rules = await initializeTestEnvironment({
    projectId,
    firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
  const { firestore } = server.dependencies;
  const batch = firestore.batch();
  for (const name of COLLECTIONS) {
    batch.set(firestore.doc(`${name}/owner`), OWNED_DOCUMENT);
  }
  for (const share of SHARES) {
    const grantee_email = `${share.id}@example.com`;
    batch.set(firestore.doc(`shares/${share.id}`), { ...share, vault_id: 'owner', grantee_email });
  }
  batch.set(firestore.doc('users/revoked'), { display_name: 'Ravi', deleted_at: 1 });
  await batch.commit();
});

afterAll(() => rules.cleanup());

describe.each(ROLES)('the %s', role => {
  test.each(SERVER_ONLY_COLLECTIONS)('can neither read nor write %s', async name => {
    const collection = getClient(role).collection(name);

    await Promise.all([
      assertFails(collection.doc('owner').get()),
      assertFails(collection.where('vault_id', '==', 'owner').get()),
      assertFails(collection.doc('new').set(OWNED_DOCUMENT)),
      assertFails(collection.doc('owner').update({ display_name: 'Changed' })),
      assertFails(collection.doc('owner').delete()),
    ]);
  });

  test.each(OWNER_READABLE_COLLECTIONS)('cannot list, create or delete %s', async name => {
    const collection = getClient(role).collection(name);

    await Promise.all([
      assertFails(collection.get()),
      assertFails(collection.doc('unrelatedUser').set(OWNED_DOCUMENT)),
      assertFails(collection.doc('owner').delete()),
    ]);
  });
});

describe.each(OTHER_ROLES)('the %s', role => {
  test.each(OWNER_READABLE_COLLECTIONS)("cannot read the owner's %s", async name => {
    await assertFails(getClient(role).doc(`${name}/owner`).get());
  });

  test("cannot query the owner's notifications", async () => {
    const notifications = getClient(role).collection('notifications');

    await assertFails(notifications.where('user_id', '==', 'owner').get());
  });

  test("cannot change the owner's name", async () => {
    await assertFails(getClient(role).doc('users/owner').update({ display_name: 'Changed' }));
  });

  test("cannot mark the owner's notification as read", async () => {
    await assertFails(getClient(role).doc('notifications/owner').update({ read: true }));
  });
});

describe('the owner', () => {
  test.each(OWNER_READABLE_COLLECTIONS)('reads their own document in %s', async name => {
    await assertSucceeds(getClient('owner').doc(`${name}/owner`).get());
  });

  test('queries their own notifications', async () => {
    const notifications = getClient('owner').collection('notifications');

    await assertSucceeds(notifications.where('user_id', '==', 'owner').get());
  });

  test.each([
    ['users', { display_name: 'मीरा शर्मा' }],
    ['notifications', { read: true }],
  ])('updates %s with %j', async (name, change) => {
    await assertSucceeds(getClient('owner').doc(`${name}/owner`).update(change));
  });

  test.each([
    ['users', { display_name: '  ' }],
    ['users', { display_name: 'x'.repeat(81) }],
    ['users', { display_name: 7 }],
    ['users', { email: 'other@example.com' }],
    ['users', { public_key: 'AAAA' }],
    ['users', { display_name: 'Meera', plan: 'premium' }],
    ['notifications', { read: 'yes' }],
    ['notifications', { user_id: 'unrelatedUser' }],
    ['syncSignals', { sequence: 1 }],
    ['entitlements', { plan: 'premium' }],
    ['vaults', { asset_count: 0 }],
  ])('cannot update %s with %j', async (name, change) => {
    await assertFails(getClient('owner').doc(`${name}/owner`).update(change));
  });
});

test.each<[Role, string, object]>([
  ['viewer', 'shares/viewer', { permission: 'edit' }],
  ['pending invitee', 'shares/invitee', { state: 'active' }],
  ['revoked person', 'shares/revoked', { state: 'active' }],
])('the %s cannot update %s with %j', async (role, path, change) => {
  await assertFails(getClient(role).doc(path).update(change));
});

test('a deleted account cannot change its name', async () => {
  const profile = getClient('revoked person').doc('users/revoked');

  await assertFails(profile.update({ display_name: 'Changed' }));
});

test('nobody can look up an address', async () => {
  const users = getClient('owner').collection('users');

  await assertFails(users.where('email', '==', 'viewer@example.com').get());
});
