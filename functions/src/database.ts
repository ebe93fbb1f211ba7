import type { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type {
  AccountAddressRecord,
  NotificationRecord,
  PrivateStateRecord,
  UserRecord,
} from '../../src/domain/accountRecords';
import type { PlanEntitlement } from '../../src/domain/plans';
import type {
  DocumentRecord,
  ItemRecord,
  ItemVersionRecord,
  MutationResultRecord,
  VaultRecord,
} from '../../src/domain/records';
import type { ShareEvent, ShareGrant, ShareRecord } from '../../src/domain/shareRecords';
import type {
  AccountCredentialRecord,
  DeviceRecord,
  SignInCodeRecord,
} from './account/accountRecords';
import type { BlobRecord, ChunkRecord } from './documents/blobRecords';

/** The typed collections. `firestore.rules` denies clients whatever it does not name. */
export function getCollections(firestore: Firestore) {
  function getCollection<Stored extends object>(name: string) {
    return firestore.collection(name) as CollectionReference<Stored, Stored>;
  }
  return {
    users: getCollection<UserRecord>('users'),
    accountAddresses: getCollection<AccountAddressRecord>('accountAddresses'),
    accountCredentials: getCollection<AccountCredentialRecord>('accountCredentials'),
    devices: getCollection<DeviceRecord>('devices'),
    signInCodes: getCollection<SignInCodeRecord>('signInCodes'),
    privateStates: getCollection<PrivateStateRecord>('privateStates'),
    entitlements: getCollection<PlanEntitlement>('entitlements'),
    trialMarkers: getCollection<Record<string, never>>('trialMarkers'),
    syncSignals: getCollection<{ sequence: number }>('syncSignals'),
    notifications: getCollection<NotificationRecord>('notifications'),
    vaults: getCollection<VaultRecord>('vaults'),
    items: getCollection<ItemRecord>('items'),
    itemVersions: getCollection<ItemVersionRecord>('itemVersions'),
    mutationResults: getCollection<MutationResultRecord>('mutationResults'),
    documents: getCollection<DocumentRecord>('documents'),
    documentBlobs: getCollection<BlobRecord>('documentBlobs'),
    shares: getCollection<ShareRecord>('shares'),
    shareGrants: getCollection<ShareGrant>('shareGrants'),
  };
}

export function getChunkCollection(firestore: Firestore, blobId: string) {
  const collection = getCollections(firestore).documentBlobs.doc(blobId).collection('chunks');
  return collection as CollectionReference<ChunkRecord, ChunkRecord>;
}

export function getShareEventCollection(firestore: Firestore, shareId: string) {
  const collection = getCollections(firestore).shares.doc(shareId).collection('events');
  return collection as CollectionReference<ShareEvent, ShareEvent>;
}

export async function readQueryRecords<Stored extends object>(
  transaction: Transaction,
  query: Query<Stored, Stored>,
): Promise<Stored[]> {
  return (await transaction.get(query)).docs.map(snapshot => snapshot.data());
}
