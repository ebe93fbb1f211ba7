import type { Page } from '@playwright/test';

/** The value of the GPS tag that `addExif` writes. */
export const GPS_MARKER = 'WGS-84 Kothrud';

const EXIF_TYPE = { ascii: 2, short: 3, long: 4 };

/** Returns a little-endian image file directory. Each value fits in its entry or is an offset. */
function createDirectory(entries: [tag: number, type: number, count: number, value: number][]) {
  const directory = Buffer.alloc(2 + 12 * entries.length + 4);
  directory.writeUInt16LE(entries.length);
  entries.forEach(([tag, type, count, value], index) => {
    const offset = 2 + 12 * index;
    directory.writeUInt16LE(tag, offset);
    directory.writeUInt16LE(type, offset + 2);
    directory.writeUInt32LE(count, offset + 4);
    directory.writeUInt32LE(value, offset + 8);
  });
  return directory;
}

/** Inserts an EXIF segment with `orientation` (1 to 8) and a GPS directory. */
export function addExif(jpeg: Buffer, orientation: number): Buffer {
  const [gpsDirectoryOffset, markerOffset] = [38, 56];
  const segment = Buffer.concat([
    Buffer.from('\xff\xe1\0\0Exif\0\0II*\0\x08\0\0\0', 'latin1'),
    createDirectory([
      [0x0112, EXIF_TYPE.short, 1, orientation],
      [0x8825, EXIF_TYPE.long, 1, gpsDirectoryOffset],
    ]),
    createDirectory([[0x0012, EXIF_TYPE.ascii, GPS_MARKER.length + 1, markerOffset]]),
    Buffer.from(`${GPS_MARKER}\0`),
  ]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

/** Decodes `jpeg` in the page. Returns the initials of its quadrants' colours, in reading order. */
export function readQuadrantColors(page: Page, jpeg: Buffer): Promise<string> {
  return page.evaluate(
    async bytes => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      context?.drawImage(bitmap, 0, 0);
      const initials: Record<string, string> = { '100': 'R', '010': 'G', '001': 'B', '111': 'W' };
      return [0.25, 0.75]
        .flatMap(y =>
          [0.25, 0.75].map(x => {
            const pixel = context?.getImageData(x * bitmap.width, y * bitmap.height, 1, 1).data;
            return initials[
              [...(pixel ?? [])]
                .slice(0, 3)
                .map(value => value >> 7)
                .join('')
            ];
          }),
        )
        .join('');
    },
    [...jpeg],
  );
}
