import type { BackupOmission } from '../../domain/backup/backupEntries';
import { getLocalDate } from '../../domain/calendarDate';
import { AppError } from '../../domain/errors';
import type { VaultDocument, VaultItem } from '../../domain/vaultContent';
import type { TemporaryFile } from '../../platform/fileTypes';
import type { Bytes } from '../../platform/types';
import type { TransferOptions } from '../documents/documentTypes';
import { assertNotAborted } from '../documents/openedDocument';
import { assertSessionOpen } from '../session/sessionContext';
import type { VaultSession } from '../session/vaultSession';
import { createFrameWriter, type FrameWriter } from './backupFrames';

const BACKUP_MIME = 'application/octet-stream';

/** What an item counts for in the progress, beside the documents' bytes. */
const ITEM_PROGRESS_BYTES = 16 * 1024;

export interface ExportedBackup {
  /** The caller shares it and then removes it. */
  file: TemporaryFile;
  fileName: string;
  sizeBytes: number;
  itemCount: number;
  documentCount: number;
  isSynced: boolean;
  omissions: BackupOmission[];
}

interface VaultSnapshot {
  ownerName: string;
  items: VaultItem[];
  documents: VaultDocument[];
  omissions: BackupOmission[];
}

/** The own vault as the screens show it, queued changes included. */
function getVaultSnapshot(session: VaultSession): VaultSnapshot {
  const { userId } = session.context;
  const { account } = session.sync.state.getState();
  const { vaults, failedMutations } = session.vault.state.getState();
  const { vaults: documentVaults, refusedChanges } = session.documents.state.getState();
  const vault = vaults[userId];
  const documentVault = documentVaults[userId];
  const isPulled = userId in session.replica.state.getState().vaults;
  if (!isPulled || !account || !vault || !documentVault) {
    throw new AppError('network_unavailable', `Vault ${userId} has never synced to this device`);
  }

  const failedChangeNames = [
    ...failedMutations
      .filter(({ vaultId, action }) => vaultId === userId && action !== 'delete')
      .map(({ localContent }) => localContent.payload.title),
    ...refusedChanges.map(({ fileName }) => fileName),
  ];
  return {
    ownerName: account.user.display_name,
    items: vault.items,
    documents: documentVault.documents,
    omissions: [
      ...vault.unreadableItems.map(({ kind, category }) => ({
        cause: 'unreadable_item' as const,
        kind,
        category,
      })),
      ...Array.from({ length: documentVault.unreadableCount }, () => ({
        cause: 'unreadable_document' as const,
      })),
      ...failedChangeNames.map(name => ({ cause: 'failed_change' as const, name })),
    ],
  };
}

/** Holds one document in memory, so that a failure halfway leaves no part of it in the file. */
async function fetchChunks(
  session: VaultSession,
  { vault_id, id }: VaultDocument,
  options: TransferOptions,
): Promise<Bytes[] | null> {
  const chunks: Bytes[] = [];
  const collectChunk = async (chunk: Bytes) => void chunks.push(chunk);
  try {
    await session.documents.readDocumentContent(vault_id, id, collectChunk, options);
    return chunks;
  } catch {
    assertSessionOpen(session.context.closeSignal);
    assertNotAborted(options.signal);
    return null;
  }
}

/** Resolves to the documents that could not be fetched. */
async function writeRecords(
  session: VaultSession,
  writer: FrameWriter,
  { items, documents }: VaultSnapshot,
  { signal, onProgress }: TransferOptions,
): Promise<VaultDocument[]> {
  const totalBytes = documents.reduce(
    (sum, document) => sum + document.size_bytes,
    items.length * ITEM_PROGRESS_BYTES,
  );
  let completedBytes = 0;
  for (const item of items) {
    assertNotAborted(signal);
    await writer.writeEntry({ type: 'item', item });
    completedBytes += ITEM_PROGRESS_BYTES;
    onProgress?.(completedBytes / totalBytes);
  }

  const unavailableDocuments: VaultDocument[] = [];
  for (const document of documents) {
    const chunks = await fetchChunks(session, document, {
      signal,
      onProgress: progress =>
        onProgress?.((completedBytes + progress * document.size_bytes) / totalBytes),
    });
    completedBytes += document.size_bytes;
    if (chunks === null) {
      unavailableDocuments.push(document);
      continue;
    }
    await writer.writeEntry({ type: 'document', document });
    for (const chunk of chunks) {
      await writer.writeFrame(chunk);
    }
  }
  return unavailableDocuments;
}

/** Writes the own vault to an encrypted temporary file. It leaves no file when it rejects. */
export async function exportBackup(
  session: VaultSession,
  options: TransferOptions = {},
): Promise<ExportedBackup> {
  const { dependencies, keys, userId, closeSignal } = session.context;
  const isSynced = await session.sync.syncNow().then(
    () => true,
    () => false,
  );
  const snapshot = getVaultSnapshot(session);
  const createdAt = dependencies.clock.getTime();
  const fileName = `Backup-${getLocalDate(createdAt)}.sandook`;
  const file = await dependencies.temporaryFiles.createFile(fileName, BACKUP_MIME);
  try {
    const writer = await createFrameWriter(dependencies.crypto, keys.backupKey, file);
    await writer.writeEntry({
      type: 'manifest',
      manifest: {
        vault_id: userId,
        owner_name: snapshot.ownerName,
        created_at: createdAt,
        is_synced: isSynced,
      },
    });
    const unavailableDocuments = await writeRecords(session, writer, snapshot, options);
    const omissions: BackupOmission[] = [
      ...unavailableDocuments.map(({ payload }) => ({
        cause: 'unavailable_document' as const,
        name: payload.file_name,
      })),
      ...snapshot.omissions,
    ];
    for (const omission of omissions) {
      await writer.writeEntry({ type: 'omission', omission });
    }
    await writer.writeEntry({ type: 'end' });
    await file.finishFile();
    assertSessionOpen(closeSignal);
    assertNotAborted(options.signal);
    return {
      file,
      fileName,
      isSynced,
      omissions,
      sizeBytes: writer.getSizeBytes(),
      itemCount: snapshot.items.length,
      documentCount: snapshot.documents.length - unavailableDocuments.length,
    };
  } catch (error) {
    await file.removeFile();
    throw error;
  }
}
