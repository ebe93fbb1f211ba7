import type { ShareRecord, ShareTerms } from '../src/domain/shareRecords';
import { normalizeShareTerms } from '../src/domain/sharing/shareTerms';
import type { ShareView } from '../src/services/sharing/sharingTypes';
import { TEST_TIME } from './itemFactory';

const TEST_OWNER_ID = '00000000-0000-4000-8000-000000000001';
const TEST_GRANTEE_ID = '00000000-0000-4000-8000-000000000002';

/** The full vault, view only, unless `overrides` says otherwise. */
export function createTestTerms(overrides: Partial<ShareTerms> = {}): ShareTerms {
  return {
    scope: 'full_vault',
    item_ids: [],
    document_ids: [],
    permission: 'view',
    access_delay_days: null,
    ...overrides,
  };
}

/** An active share from Meera to Arjun whose keys are delivered. */
export function createTestShare(overrides: Partial<ShareRecord> = {}): ShareRecord {
  return {
    ...createTestTerms(),
    id: crypto.randomUUID(),
    vault_id: TEST_OWNER_ID,
    state: 'active',
    owner_name: 'Meera Sharma',
    owner_email: 'meera@example.com',
    owner_public_key: 'b3duZXI=',
    owner_superseded_at: null,
    grantee_email: 'arjun@example.com',
    grantee_id: TEST_GRANTEE_ID,
    grantee_name: 'Arjun Sharma',
    grantee_public_key: 'Z3JhbnRlZQ==',
    replacement_grantee: null,
    owner_policy: 'cG9saWN5',
    policy_version: 1,
    access_version: 0,
    has_stale_grants: false,
    invitation_sent_at: TEST_TIME,
    keys_delivered_at: TEST_TIME,
    key_reminder_count: 0,
    access_requested_at: null,
    access_opens_at: null,
    next_access_notice: null,
    revision: 1,
    created_at: TEST_TIME,
    updated_at: TEST_TIME,
    responded_at: TEST_TIME,
    ended_at: null,
    ended_by: null,
    ...overrides,
  };
}

/** The owner's view of `createTestShare(overrides.record)`. */
export function createTestShareView(
  overrides: Partial<Omit<ShareView, 'record'>> & { record?: Partial<ShareRecord> } = {},
): ShareView {
  const record = createTestShare(overrides.record);
  return {
    terms: normalizeShareTerms(record),
    status: record.state,
    emergencyStatus: record.access_delay_days === null ? null : 'closed',
    peerName: record.grantee_name,
    peerEmail: record.grantee_email,
    keyFingerprint: '10482 77310 56029 91844 20375 68113 04956 33287',
    isVerified: false,
    ...overrides,
    record,
  };
}
