import {
  type BackupCipher,
  type BackupKey,
  computeChecksum,
  createBackupCipher,
} from '../../crypto/backupCipher';
import { AppError } from '../../domain/errors';
import type { PickedFile } from '../../platform/fileTypes';
import type { Bytes, CryptoProvider } from '../../platform/types';

const SIGNATURE = 'SANDOOK\0';
const FORMAT_VERSION = 1;

const VERSION_OFFSET = 8;
const FILE_ID_OFFSET = 10;
const KEY_CHECK_OFFSET = 26;
const CHECKSUM_OFFSET = 54;
export const HEADER_LENGTH = 58;

/** The key check is frame 0, whose plaintext is empty. */
const KEY_CHECK_FRAME_INDEX = 0;

export type BackupSource = Pick<PickedFile, 'sizeBytes' | 'readRange'>;

export function createDataView(bytes: Bytes): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export async function createHeader(crypto: CryptoProvider, key: BackupKey) {
  const fileId = crypto.getRandomBytes(KEY_CHECK_OFFSET - FILE_ID_OFFSET);
  const cipher = createBackupCipher(crypto, key, crypto.encodeBase64(fileId));
  const header = new Uint8Array(HEADER_LENGTH);
  const view = createDataView(header);
  header.set(crypto.encodeUtf8(SIGNATURE));
  view.setUint16(VERSION_OFFSET, FORMAT_VERSION);
  header.set(fileId, FILE_ID_OFFSET);
  header.set(await cipher.encryptFrame(KEY_CHECK_FRAME_INDEX, new Uint8Array()), KEY_CHECK_OFFSET);
  view.setUint32(CHECKSUM_OFFSET, await computeChecksum(crypto, header.slice(0, CHECKSUM_OFFSET)));
  return { header, cipher };
}

/** Resolves to the file's cipher. The checksum tells a damaged header from a wrong `key`. */
export async function verifyHeader(
  crypto: CryptoProvider,
  source: BackupSource,
  key: BackupKey,
): Promise<BackupCipher> {
  if (source.sizeBytes < HEADER_LENGTH) {
    throw new AppError('backup_unrecognized', `sizeBytes ${source.sizeBytes} holds no header`);
  }
  const header = await source.readRange(0, HEADER_LENGTH);
  const view = createDataView(header);
  if (String.fromCharCode(...header.subarray(0, VERSION_OFFSET)) !== SIGNATURE) {
    throw new AppError('backup_unrecognized', 'The file does not start with the signature');
  }
  const checksum = await computeChecksum(crypto, header.slice(0, CHECKSUM_OFFSET));
  if (checksum !== view.getUint32(CHECKSUM_OFFSET)) {
    throw new AppError('backup_damaged', 'The header does not match its checksum');
  }
  const version = view.getUint16(VERSION_OFFSET);
  if (version !== FORMAT_VERSION) {
    throw new AppError('backup_version_unsupported', `Format version ${version} is unknown`);
  }

  const fileId = crypto.encodeBase64(header.slice(FILE_ID_OFFSET, KEY_CHECK_OFFSET));
  const cipher = createBackupCipher(crypto, key, fileId);
  const keyCheck = header.slice(KEY_CHECK_OFFSET, CHECKSUM_OFFSET);
  await cipher.decryptFrame(KEY_CHECK_FRAME_INDEX, keyCheck).catch(() => {
    throw new AppError('backup_phrase_mismatch', 'The key check does not open under key');
  });
  return cipher;
}
