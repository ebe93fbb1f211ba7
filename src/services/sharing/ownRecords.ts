import type { ReplicaDocument, ReplicaItem } from '../sync/replicaTypes';
import type { SharingContext } from './sharingContext';

export type OwnRecord =
  ({ record_type: 'item' } & ReplicaItem) | ({ record_type: 'document' } & ReplicaDocument);

/** The items and documents of the own vault that this device could decrypt. */
export function listOwnRecords({ replica, userId }: SharingContext): OwnRecord[] {
  const vault = replica.state.getState().vaults[userId];
  if (vault === undefined) {
    return [];
  }
  return [
    ...[...vault.items.values()].map(item => ({ ...item, record_type: 'item' as const })),
    ...[...vault.documents.values()].map(document => ({
      ...document,
      record_type: 'document' as const,
    })),
  ];
}
