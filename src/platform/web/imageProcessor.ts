import { AppError } from '../../domain/errors';
import type { ImageProcessor } from '../fileTypes';

/** HEIF files start with a box whose type, at bytes 4 to 8, is `ftyp`. */
async function isHeifContainer(blob: Blob): Promise<boolean> {
  return (await blob.slice(4, 8).text()) === 'ftyp';
}

/** Both decoders apply the stored orientation. */
async function decodeImage(blob: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(blob);
  } catch (error) {
    if (!(await isHeifContainer(blob))) {
      throw error;
    }
    // Only Safari decodes HEIC itself. This decoder is 3 MB, so it loads on demand.
    const { heicTo } = await import('heic-to/csp').catch(() => {
      throw new AppError('network_unavailable', 'The HEIC decoder could not be downloaded');
    });
    return heicTo({ blob, type: 'bitmap' });
  }
}

function drawScaledImage(image: ImageBitmap, maxDimension: number): OffscreenCanvas {
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale)),
  );
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  // JPEG has no alpha channel, so transparent pixels would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export function createWebImageProcessor(): ImageProcessor {
  return {
    async convertToJpeg(file, { maxDimension, qualityPercent }) {
      const image = await decodeImage(new Blob([await file.readRange(0, file.sizeBytes)]));
      const canvas = drawScaledImage(image, maxDimension);
      image.close();
      const jpeg = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: qualityPercent / 100,
      });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
  };
}
