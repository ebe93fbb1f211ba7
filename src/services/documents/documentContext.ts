import { createLinkProof } from '../../crypto/linkProof';
import { encryptRecord } from '../../crypto/recordCipher';
import type { SessionContext } from '../session/sessionContext';
import type { ReplicaDocument } from '../sync/replicaTypes';
import type { ChunkFiles } from './chunkFiles';
import type { DocumentQueues } from './documentQueues';
import type { DocumentCollaborators } from './documentTypes';

/** What the parts of the document service share. */
export interface DocumentContext extends SessionContext, DocumentCollaborators {
  queues: DocumentQueues;
  chunkFiles: ChunkFiles;
}

export function findReplicaDocument(context: DocumentContext, vaultId: string, documentId: string) {
  return context.replica.state.getState().vaults[vaultId]?.documents.get(documentId);
}

export function findQueuedUpload(context: DocumentContext, documentId: string) {
  return context.queues.uploads.state.getState().entries.find(({ id }) => id === documentId);
}

type DocumentVersion = Pick<
  ReplicaDocument,
  'id' | 'vault_id' | 'version' | 'key_version' | 'record_key' | 'item_ids' | 'payload'
>;

/** Returns the request fields that `createDocument` and `updateDocument` have in common. */
export async function encryptDocumentMetadata(
  { dependencies: { crypto }, keys }: SessionContext,
  document: DocumentVersion,
) {
  const recordContext = { ...document, record_type: 'document' as const };
  return {
    ...(await encryptRecord(crypto, document.record_key, document.payload, recordContext)),
    document_id: document.id,
    item_ids: document.item_ids,
    link_proof: await createLinkProof(crypto, keys.ownerDataKey, document),
  };
}
