import { randomUUID } from 'node:crypto';

import {
  acceptInvitationOperation,
  createShareOperation,
  deliverGrantsOperation,
  getShareEventsOperation,
  type GrantInput,
  rotateKeysOperation,
  type RotationInput,
  updateShareOperation,
} from '../../../src/domain/operations/shareOperations';
import { saveItemOperation } from '../../../src/domain/operations/vaultOperations';
import { createAccountRecord } from '../../../testing/server/accountRecord';
import { createSharingFamily, getStoredShare } from '../../../testing/server/shareScenarios';
import { setUpTestServer } from '../../../testing/server/testServer';
import { createTestTerms } from '../../../testing/shareFactory';

const server = setUpTestServer();

function deliverGrant(
  callerId: string,
  shareId: string,
  policyVersion: number,
  grant: Partial<GrantInput>,
) {
  return server.callOperation(callerId, deliverGrantsOperation, {
    share_id: shareId,
    policy_version: policyVersion,
    grants: [
      {
        record_type: 'item',
        record_id: randomUUID(),
        key_version: 1,
        wrapped_key_for_grantee: 'AAAA',
        ...grant,
      },
    ],
    is_final_batch: true,
  });
}

function createRotation(overrides: Partial<RotationInput> & { record_id: string }): RotationInput {
  return {
    record_type: 'item',
    version: 1,
    key_version: 2,
    ciphertext: 'AAAA',
    nonce: 'AAAA',
    wrapped_key_for_owner: 'AAAA',
    wrapped_keys_for_grantees: {},
    ...overrides,
  };
}

async function createScenario() {
  const family = await createSharingFamily(server);
  const { policy_version } = await getStoredShare(server, family.shareId);
  return { ...family, policyVersion: policy_version };
}

describe('a viewer who calls the server directly', () => {
  it('cannot write the item', async () => {
    const { owner, grantee, savingsId } = await createScenario();
    const request = server.callOperation(grantee.userId, saveItemOperation, {
      mutation_id: randomUUID(),
      vault_id: owner.userId,
      item_id: savingsId,
      base_version: 1,
      key_version: 1,
      kind: 'asset',
      category: 'bank_account',
      ciphertext: 'AAAA',
      nonce: 'AAAA',
      wrapped_item_key_owner: null,
      restores_item: false,
    });
    await expect(request).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('cannot raise their permission', async () => {
    const { grantee, shareId, policyVersion } = await createScenario();
    const request = server.callOperation(grantee.userId, updateShareOperation, {
      share_id: shareId,
      owner_policy: 'AAAA',
      policy_version: policyVersion + 1,
      terms: createTestTerms({ permission: 'edit' }),
    });
    await expect(request).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('cannot grant themselves another item', async () => {
    const { grantee, shareId, policyVersion, lockerId } = await createScenario();
    const request = deliverGrant(grantee.userId, shareId, policyVersion, { record_id: lockerId });
    await expect(request).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('cannot re-share the item through a share of their own', async () => {
    const { grantee, savingsId } = await createScenario();
    const thirdPerson = await createAccountRecord(server);
    const { id } = await server.callOperation(grantee.userId, createShareOperation, {
      share_id: randomUUID(),
      grantee_email: thirdPerson.email,
      terms: createTestTerms({ scope: 'items', item_ids: [savingsId] }),
      owner_policy: 'AAAA',
      policy_version: 1,
    });
    await server.callOperation(thirdPerson.id, acceptInvitationOperation, { share_id: id });
    const request = deliverGrant(grantee.userId, id, 1, { record_id: savingsId });
    await expect(request).rejects.toMatchObject({ code: 'share_changed' });
  });

  it('cannot overwrite the item with a key rotation', async () => {
    const { grantee, savingsId } = await createScenario();
    const reply = await server.callOperation(grantee.userId, rotateKeysOperation, {
      policy_versions: {},
      rotations: [createRotation({ record_id: savingsId })],
    });
    expect(reply.rotated_count).toBe(0);
  });
});

describe('deliverGrants', () => {
  it('refuses a record outside the scope', async () => {
    const { owner, shareId, policyVersion, lockerId } = await createScenario();
    const request = deliverGrant(owner.userId, shareId, policyVersion, { record_id: lockerId });
    await expect(request).rejects.toMatchObject({ code: 'share_changed' });
  });

  it('refuses an older policy_version', async () => {
    const { owner, shareId, policyVersion, savingsId } = await createScenario();
    const request = deliverGrant(owner.userId, shareId, policyVersion - 1, {
      record_id: savingsId,
    });
    await expect(request).rejects.toMatchObject({ code: 'share_changed' });
  });

  it('refuses another key_version', async () => {
    const { owner, shareId, policyVersion, savingsId } = await createScenario();
    const grant = { record_id: savingsId, key_version: 2 };
    const request = deliverGrant(owner.userId, shareId, policyVersion, grant);
    await expect(request).rejects.toMatchObject({ code: 'share_changed' });
  });
});

describe('rotateKeys', () => {
  it('skips a record that starts from another version', async () => {
    const { owner, shareId, policyVersion, lockerId } = await createScenario();
    const reply = await server.callOperation(owner.userId, rotateKeysOperation, {
      policy_versions: { [shareId]: policyVersion },
      rotations: [createRotation({ record_id: lockerId, version: 0 })],
    });
    expect(reply.rotated_count).toBe(0);
  });

  it('refuses a device that does not know an open share', async () => {
    const { owner, savingsId } = await createScenario();
    const request = server.callOperation(owner.userId, rotateKeysOperation, {
      policy_versions: {},
      rotations: [createRotation({ record_id: savingsId })],
    });
    await expect(request).rejects.toMatchObject({ code: 'share_changed' });
  });
});

it("refuses an unrelated user a share's history", async () => {
  const { shareId } = await createScenario();
  const unrelatedUser = await createAccountRecord(server);
  const request = server.callOperation(unrelatedUser.id, getShareEventsOperation, {
    share_id: shareId,
  });
  await expect(request).rejects.toMatchObject({ code: 'permission_denied' });
});
