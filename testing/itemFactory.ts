import type { ItemPayload, Nominee } from '../src/domain/items/itemPayload';
import type { ItemContent, VaultItem } from '../src/domain/vaultContent';

type WithPartialPayload<Value> = Partial<Omit<Value, 'payload'>> & {
  payload?: Partial<ItemPayload>;
};

const TEST_VAULT_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_TIME = Date.UTC(2027, 0, 10);

/** A bank account titled "SBI Savings", unless `overrides` says otherwise. */
export function createTestItemContent(
  overrides: WithPartialPayload<ItemContent> = {},
): ItemContent {
  return {
    kind: overrides.kind ?? 'asset',
    category: overrides.category ?? 'bank_account',
    payload: {
      title: 'SBI Savings',
      institution: 'State Bank of India',
      identifier: '',
      notes: '',
      nominees: [],
      ...overrides.payload,
    },
  };
}

export function createTestItem(overrides: WithPartialPayload<VaultItem> = {}): VaultItem {
  return {
    id: crypto.randomUUID(),
    vault_id: TEST_VAULT_ID,
    version: 1,
    updated_by: TEST_VAULT_ID,
    created_at: TEST_TIME,
    updated_at: TEST_TIME,
    deleted_at: null,
    is_unsynced: false,
    ...overrides,
    ...createTestItemContent(overrides),
  };
}

export function createTestNominee(overrides: Partial<Nominee> = {}): Nominee {
  return { name: 'Sunita Sharma', relation: 'Wife', share_pct: 100, ...overrides };
}
