import type { ServiceDependencies } from '../../appDependencies';
import { inspectFile } from '../../domain/documents/inspectFile';
import { AppError } from '../../domain/errors';
import type { PickedFile } from '../../platform/fileTypes';
import type { DocumentContent } from './documentTypes';

/** An A4 page at about 200 dpi, which keeps small print legible. */
const PAGE_OPTIONS = { maxDimension: 2400, qualityPercent: 80 };
const THUMBNAIL_OPTIONS = { maxDimension: 160, qualityPercent: 60 };
const MAX_THUMBNAIL_BYTES = 8 * 1024;

type ContentDependencies = Pick<ServiceDependencies, 'crypto' | 'imageProcessor'>;

async function compressImage(
  { crypto, imageProcessor }: ContentDependencies,
  file: PickedFile,
): Promise<DocumentContent> {
  try {
    const jpeg = await imageProcessor.convertToJpeg(file, PAGE_OPTIONS);
    const thumbnail = await imageProcessor.convertToJpeg(file, THUMBNAIL_OPTIONS);
    return {
      mime: 'image/jpeg',
      sizeBytes: jpeg.length,
      thumbnail: thumbnail.length <= MAX_THUMBNAIL_BYTES ? crypto.encodeBase64(thumbnail) : null,
      readRange: async (offset, length) => jpeg.subarray(offset, offset + length),
    };
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('file_damaged', 'The image could not be decoded');
  }
}

/** A PDF is stored unchanged. An image becomes an upright JPEG without metadata. */
export async function prepareContent(
  dependencies: ContentDependencies,
  file: PickedFile,
): Promise<DocumentContent> {
  if ((await inspectFile(file)) === 'image') {
    return compressImage(dependencies, file);
  }
  return {
    mime: 'application/pdf',
    sizeBytes: file.sizeBytes,
    thumbnail: null,
    readRange: (offset, length) => file.readRange(offset, length),
  };
}
