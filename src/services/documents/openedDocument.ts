import { getExportFileName } from '../../domain/documents/fileNames';
import { AppError } from '../../domain/errors';
import type { DocumentSummary } from '../../domain/vaultContent';
import type { Bytes } from '../../platform/types';
import { assertSessionOpen, type SessionContext } from '../session/sessionContext';
import type { OpenedDocument, TransferOptions } from './documentTypes';

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The transfer was aborted');
  }
}

/** Writes what `readContent` yields to a temporary file. It leaves no plaintext when it rejects. */
export async function createOpenedDocument(
  { dependencies, closeSignal }: SessionContext,
  document: DocumentSummary,
  readContent: (onChunk: (plaintext: Bytes) => Promise<void>) => Promise<void>,
  { signal }: TransferOptions,
): Promise<OpenedDocument> {
  const fileName = getExportFileName(document.payload.file_name, document.mime);
  const file = await dependencies.temporaryFiles.createFile(fileName, document.mime);
  try {
    await readContent(plaintext => file.appendBytes(plaintext));
    const uri = await file.finishFile();
    assertSessionOpen(closeSignal);
    assertNotAborted(signal);
    return { uri, shareFile: () => file.shareFile(), removeFile: () => file.removeFile() };
  } catch (error) {
    await file.removeFile();
    throw error;
  }
}
