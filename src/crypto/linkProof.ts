import type { Base64 } from '../domain/primitives';
import type { DocumentRecord } from '../domain/records';
import type { CryptoProvider } from '../platform/types';
import { type AssociatedData, decryptBytes, encryptBytes } from './aead';
import type { AccountKeys } from './keyTypes';

export type DocumentLinks = Pick<DocumentRecord, 'id' | 'version' | 'item_ids'>;

function getAssociatedData({ id, version, item_ids }: DocumentLinks): AssociatedData {
  return ['document_links', id, version, ...item_ids];
}

/** An AES-GCM tag over `links`, with an empty plaintext. Only the owner can create or verify it. */
export async function createLinkProof(
  crypto: CryptoProvider,
  ownerDataKey: AccountKeys['ownerDataKey'],
  links: DocumentLinks,
): Promise<Base64> {
  const proof = await encryptBytes(
    crypto,
    ownerDataKey,
    new Uint8Array(),
    getAssociatedData(links),
  );
  return crypto.encodeBase64(proof);
}

export async function verifyLinkProof(
  crypto: CryptoProvider,
  ownerDataKey: AccountKeys['ownerDataKey'],
  document: DocumentLinks & Pick<DocumentRecord, 'link_proof'>,
): Promise<boolean> {
  try {
    const proof = crypto.decodeBase64(document.link_proof);
    await decryptBytes(crypto, ownerDataKey, proof, getAssociatedData(document));
    return true;
  } catch {
    return false;
  }
}
