import * as z from 'zod';

import type { AccountSnapshot, PrivateStateRecord } from '../accountRecords';
import { type Base64, base64Schema, idSchema, versionSchema } from '../primitives';
import type { DocumentRecord, ItemRecord } from '../records';
import { defineOperation } from './defineOperation';

const MAX_PRIVATE_STATE_LENGTH = 600_000;

export interface AccountReply {
  account: AccountSnapshot;
  private_state: PrivateStateRecord | null;
}

export const syncAccountOperation = defineOperation<AccountReply>()('syncAccount', z.object({}));

const syncCursorSchema = z.object({
  /** Changes when the caller may have lost a record, which no later change would report. */
  epoch: z.string().max(100),
  change_sequence: versionSchema,
});

export type SyncCursor = z.infer<typeof syncCursorSchema>;

/** `wrapped_key` is the record's key, wrapped by the owner for the caller. */
export type SyncedRecord = { wrapped_key: Base64 } & (
  | { record_type: 'item'; record: Omit<ItemRecord, 'wrapped_item_key_owner'> }
  | { record_type: 'document'; record: Omit<DocumentRecord, 'wrapped_doc_key_owner'> }
);

export interface VaultPage {
  /** In order of `change_sequence`. */
  records: SyncedRecord[];
  /** True when the page starts from the beginning, so that earlier records no longer count. */
  starts_snapshot: boolean;
  cursor: SyncCursor;
  has_more: boolean;
}

export const syncVaultOperation = defineOperation<VaultPage>()(
  'syncVault',
  z.object({ vault_id: idSchema, cursor: syncCursorSchema.nullable() }),
);

/** Replies with the stored record. If `base_version` was stale, that is another device's. */
export const savePrivateStateOperation = defineOperation<PrivateStateRecord>()(
  'savePrivateState',
  z.object({
    base_version: versionSchema,
    ciphertext: base64Schema.min(1).max(MAX_PRIVATE_STATE_LENGTH),
  }),
);
