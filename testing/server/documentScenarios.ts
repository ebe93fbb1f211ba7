import type { NewDocument } from '../../src/services/documents/documentTypes';
import type { SignedInDevice } from './testDevice';

/** Finishes the device's uploads, then sends its changes and delivers the grants. */
export async function syncDocuments({ session }: SignedInDevice): Promise<void> {
  await session.documents.flushUploads();
  await session.sync.syncNow();
}

/** Uploads and syncs `document`, and resolves to its id. */
export async function addDocument(owner: SignedInDevice, document: NewDocument): Promise<string> {
  await owner.session.documents.addDocument(document);
  await syncDocuments(owner);
  return document.id;
}

/** The documents that `device` shows for a vault, by default its own. */
export function listDocuments(device: SignedInDevice, vaultId = device.userId) {
  return device.session.documents.state.getState().vaults[vaultId]?.documents ?? [];
}

/** Opens a document as the viewer does, and resolves to the content of its temporary file. */
export async function openDocumentContent(
  device: SignedInDevice,
  vaultId: string,
  documentId: string,
): Promise<Buffer> {
  const { uri } = await device.session.documents.openDocument(vaultId, documentId);
  return Buffer.from(device.platform.temporaryFiles.files.get(uri)?.content ?? []);
}
