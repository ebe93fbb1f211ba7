import { ENVELOPE_OVERHEAD_BYTES } from '../../crypto/aead';
import type { BackupCipher, BackupKey } from '../../crypto/backupCipher';
import { type BackupEntry, backupEntrySchema } from '../../domain/backup/backupEntries';
import { getChunkCount } from '../../domain/documents/chunkLayout';
import { AppError } from '../../domain/errors';
import type { TemporaryFile } from '../../platform/fileTypes';
import type { Bytes, CryptoProvider } from '../../platform/types';
import { type BackupSource, createDataView, createHeader, HEADER_LENGTH } from './backupHeader';

const LENGTH_PREFIX_BYTES = 4;
const MAX_ENVELOPE_BYTES = 512 * 1024;

/** Each read crosses the native bridge, so one read serves many small frames. */
const READ_AHEAD_BYTES = 1024 * 1024;

export interface FramePosition {
  offset: number;
  index: number;
}

export const FIRST_FRAME_POSITION: FramePosition = { offset: HEADER_LENGTH, index: 1 };

/** The position that follows the chunks of a document, if they begin at `start`. */
export function getPositionAfterContent(start: FramePosition, sizeBytes: number): FramePosition {
  const chunkCount = getChunkCount(sizeBytes);
  return {
    offset: start.offset + sizeBytes + chunkCount * (LENGTH_PREFIX_BYTES + ENVELOPE_OVERHEAD_BYTES),
    index: start.index + chunkCount,
  };
}

export type FrameWriter = Awaited<ReturnType<typeof createFrameWriter>>;

/** Writes the header. Calls to the writer must not overlap. */
export async function createFrameWriter(
  crypto: CryptoProvider,
  key: BackupKey,
  file: Pick<TemporaryFile, 'appendBytes'>,
) {
  const { header, cipher } = await createHeader(crypto, key);
  await file.appendBytes(header);
  let position = FIRST_FRAME_POSITION;

  async function writeFrame(plaintext: Bytes): Promise<void> {
    const envelope = await cipher.encryptFrame(position.index, plaintext);
    if (envelope.length > MAX_ENVELOPE_BYTES) {
      throw new AppError('item_too_large', `Frame ${position.index} has ${envelope.length} bytes`);
    }
    const frame = new Uint8Array(LENGTH_PREFIX_BYTES + envelope.length);
    createDataView(frame).setUint32(0, envelope.length);
    frame.set(envelope, LENGTH_PREFIX_BYTES);
    await file.appendBytes(frame);
    position = { offset: position.offset + frame.length, index: position.index + 1 };
  }

  return {
    writeFrame,
    writeEntry: (entry: BackupEntry) =>
      writeFrame(crypto.encodeUtf8(JSON.stringify(backupEntrySchema.parse(entry)))),
    getSizeBytes: () => position.offset,
  };
}

/** `readFrame` rejects with `backup_damaged` for a frame that is missing, altered or moved. */
export function createFrameReader(source: BackupSource, cipher: BackupCipher) {
  let buffer: { offset: number; bytes: Bytes } = { offset: 0, bytes: new Uint8Array() };

  async function readBytes(offset: number, length: number): Promise<Bytes> {
    if (offset + length > source.sizeBytes) {
      throw new AppError('backup_damaged', `The file ends before offset ${offset + length}`);
    }
    if (offset < buffer.offset || offset + length > buffer.offset + buffer.bytes.length) {
      const readLength = Math.min(READ_AHEAD_BYTES, source.sizeBytes - offset);
      buffer = { offset, bytes: await source.readRange(offset, readLength) };
    }
    return buffer.bytes.slice(offset - buffer.offset, offset - buffer.offset + length);
  }

  async function readFrame({ offset, index }: FramePosition) {
    const length = createDataView(await readBytes(offset, LENGTH_PREFIX_BYTES)).getUint32(0);
    if (length > MAX_ENVELOPE_BYTES) {
      throw new AppError('backup_damaged', `Frame ${index} declares ${length} bytes`);
    }
    const envelope = await readBytes(offset + LENGTH_PREFIX_BYTES, length);
    const plaintext = await cipher.decryptFrame(index, envelope).catch(() => {
      throw new AppError('backup_damaged', `Frame ${index} failed authentication`);
    });
    const nextPosition = { offset: offset + LENGTH_PREFIX_BYTES + length, index: index + 1 };
    return { plaintext, nextPosition };
  }

  return { readFrame };
}
