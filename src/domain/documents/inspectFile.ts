import { AppError } from '../errors';
import { MAX_DOCUMENT_BYTES } from '../limits';

/** A photo may exceed `MAX_DOCUMENT_BYTES`, since only its compressed form is stored. */
export const MAX_SOURCE_IMAGE_BYTES = 50 * 1024 * 1024;

/** PDF readers accept `%PDF-` anywhere in the first kilobyte. */
const HEADER_BYTES = 1024;
const PDF_SEARCH_WINDOW_BYTES = 4096;
const PDF_END_MARKER = '%%EOF';

const IMAGE_SIGNATURES = [
  /^\xff\xd8\xff/,
  /^\x89PNG/,
  /^RIFF.{4}WEBP/s,
  /^.{4}ftyp(heic|heix|heim|heis|hevc|mif1|msf1)/s,
];

export type FileKind = 'pdf' | 'image';

export interface InspectableFile {
  name: string;
  mime: string | null;
  sizeBytes: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

/** What the name or the MIME type claims. It never decides how the content is stored. */
function getDeclaredKind({ name, mime }: InspectableFile): FileKind | null {
  if (/\.pdf$/i.test(name) || mime === 'application/pdf') {
    return 'pdf';
  }
  const isImage =
    /\.(jpe?g|png|webp|hei[cf])$/i.test(name) ||
    /^image\/(jpeg|png|webp|hei[cf])$/.test(mime ?? '');
  return isImage ? 'image' : null;
}

async function readLatin1(file: InspectableFile, start: number, end: number): Promise<string> {
  const offset = Math.max(0, start);
  const bytes = await file.readRange(offset, Math.min(end, file.sizeBytes) - offset);
  return String.fromCharCode(...bytes);
}

/** Searches backwards, because some generators append padding after the marker. */
async function hasPdfEndMarker(file: InspectableFile): Promise<boolean> {
  for (let end = file.sizeBytes; end > 0; end -= PDF_SEARCH_WINDOW_BYTES) {
    const text = await readLatin1(file, end - PDF_SEARCH_WINDOW_BYTES, end + PDF_END_MARKER.length);
    if (text.includes(PDF_END_MARKER)) {
      return true;
    }
  }
  return false;
}

/** A linearized PDF has an end marker near its start too, so its declared length decides. */
async function isPdfComplete(file: InspectableFile, header: string): Promise<boolean> {
  const declaredLength = /\/Linearized[^>]*\/L\s+(\d+)/.exec(header)?.[1];
  return Number(declaredLength ?? 0) <= file.sizeBytes && hasPdfEndMarker(file);
}

export function assertDocumentSize(sizeBytes: number): void {
  if (sizeBytes === 0) {
    throw new AppError('file_empty', 'sizeBytes is 0');
  }
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    throw new AppError('file_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_DOCUMENT_BYTES}`);
  }
}

/** Identifies `file` by its content, or rejects with the cause. The size is checked before any read. */
export async function inspectFile(file: InspectableFile): Promise<FileKind> {
  const declaredKind = getDeclaredKind(file);
  if (declaredKind !== 'image' || file.sizeBytes === 0) {
    assertDocumentSize(file.sizeBytes);
  }
  if (file.sizeBytes > MAX_SOURCE_IMAGE_BYTES) {
    throw new AppError(
      'image_too_large',
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_SOURCE_IMAGE_BYTES}`,
    );
  }

  const header = await readLatin1(file, 0, HEADER_BYTES);
  if (IMAGE_SIGNATURES.some(signature => signature.test(header))) {
    return 'image';
  }
  if (!header.includes('%PDF-')) {
    const code = declaredKind === null ? 'file_unsupported' : 'file_damaged';
    throw new AppError(code, 'The header matches no supported signature');
  }

  assertDocumentSize(file.sizeBytes);
  if (!(await isPdfComplete(file, header))) {
    throw new AppError('file_damaged', 'The PDF is truncated');
  }
  return 'pdf';
}
