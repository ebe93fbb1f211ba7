import { getChunkCount } from '../../domain/documents/chunkLayout';
import type { Bytes } from '../../platform/types';
import type { OpenedDocument, TransferOptions } from '../documents/documentTypes';
import { assertNotAborted, createOpenedDocument } from '../documents/openedDocument';
import type { SessionContext } from '../session/sessionContext';
import type { StoredDocument } from './readBackup';

/** Decrypts into a temporary file for the viewer. The caller removes it, and so does a lock. */
export function openStoredDocument(
  context: SessionContext,
  document: StoredDocument,
  options: TransferOptions = {},
): Promise<OpenedDocument> {
  async function readContent(onChunk: (plaintext: Bytes) => Promise<void>): Promise<void> {
    const chunkCount = getChunkCount(document.size_bytes);
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      assertNotAborted(options.signal);
      await onChunk(await document.readChunk(chunkIndex));
      options.onProgress?.((chunkIndex + 1) / chunkCount);
    }
  }
  return createOpenedDocument(context, document, readContent, options);
}
