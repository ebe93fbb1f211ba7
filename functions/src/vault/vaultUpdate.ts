import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import type { VaultRecord } from '../../../src/domain/records';
import { getCollections } from '../database';

type VaultCounter = 'asset_count' | 'item_count' | 'document_bytes' | 'purge_version';

/** Changes to one vault record within one transaction. */
export interface VaultUpdate {
  /** The record, including the changes made so far. */
  readonly vault: Readonly<VaultRecord>;
  /** Returns a new `change_sequence`. Each written item or document needs its own. */
  assignChangeSequence(): number;
  addToCounter(counter: VaultCounter, delta: number): void;
  /** Writes the record. Call it once, after the transaction's last read. */
  writeVault(): void;
}

/** Reads the vault record, which serializes the transactions that change the vault's records. */
export async function beginVaultUpdate(
  firestore: Firestore,
  transaction: Transaction,
  vaultId: string,
): Promise<VaultUpdate> {
  const reference = getCollections(firestore).vaults.doc(vaultId);
  const vault = (await transaction.get(reference)).data();
  if (vault === undefined) {
    throw new AppError('permission_denied', `Vault ${vaultId} is not accessible`);
  }
  return {
    vault,
    assignChangeSequence() {
      vault.change_sequence += 1;
      return vault.change_sequence;
    },
    addToCounter(counter, delta) {
      vault[counter] += delta;
    },
    writeVault() {
      transaction.set(reference, vault);
    },
  };
}
