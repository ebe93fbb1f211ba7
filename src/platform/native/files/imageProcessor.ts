import ImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageProcessor } from '../../fileTypes';
import { readAndRemoveFile } from './fileSystem';

/** The resizer applies the EXIF orientation itself. This rotation would come on top of it. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export function createNativeImageProcessor(): ImageProcessor {
  return {
    async convertToJpeg(file, { maxDimension, qualityPercent }) {
      const { path } = await ImageResizer.createResizedImage(
        file.uri,
        maxDimension,
        maxDimension,
        'JPEG',
        qualityPercent,
        ROTATION_DEGREES,
        OUTPUT_DIRECTORY,
        KEEP_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      );
      return readAndRemoveFile(path);
    },
  };
}
