import type { DocumentMime } from '../records';
import { MAX_FILE_NAME_LENGTH } from './documentPatch';

const EXTENSIONS: Record<DocumentMime, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
};
const KNOWN_EXTENSION = /\.(pdf|jpe?g|png|webp|hei[cf])$/i;
const FALLBACK_BASE_NAME = 'document';

/** File systems allow 255 bytes, and a Devanagari character takes three. */
const MAX_EXPORT_BASE_NAME_LENGTH = 80;

// eslint-disable-next-line no-control-regex -- File systems reject control characters.
const RESERVED_CHARACTERS = /[\x00-\x1f/\\:*?"<>|#%]/g;

function formatFileName(name: string, mime: DocumentMime, maxBaseNameLength: number): string {
  const baseName = name
    .trim()
    .replace(KNOWN_EXTENSION, '')
    .slice(0, maxBaseNameLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
  return (baseName || FALLBACK_BASE_NAME) + EXTENSIONS[mime];
}

/** The name that a new document starts with. Its extension matches the stored content. */
export function getInitialFileName(sourceName: string, mime: DocumentMime): string {
  const isUsable =
    sourceName.toLowerCase().endsWith(EXTENSIONS[mime]) &&
    sourceName.length <= MAX_FILE_NAME_LENGTH;
  return isUsable
    ? sourceName.trim()
    : formatFileName(sourceName, mime, MAX_FILE_NAME_LENGTH - EXTENSIONS[mime].length);
}

/** A name that every file system accepts, and that other apps open as `mime`. */
export function getExportFileName(fileName: string, mime: DocumentMime): string {
  const safeName = fileName.replace(RESERVED_CHARACTERS, ' ').replace(/^[.\s]+/, '');
  return formatFileName(safeName, mime, MAX_EXPORT_BASE_NAME_LENGTH);
}
