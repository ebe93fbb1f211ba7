import { MAX_FILE_NAME_LENGTH } from './documentPatch';
import { getExportFileName, getInitialFileName } from './fileNames';

describe('getInitialFileName', () => {
  it.each([
    ['SCAN.PDF', 'application/pdf', 'SCAN.PDF'],
    ['वसीयत 2026.pdf', 'application/pdf', 'वसीयत 2026.pdf'],
    ['statement', 'application/pdf', 'statement.pdf'],
    ['IMG_0042.HEIC', 'image/jpeg', 'IMG_0042.jpg'],
    ['', 'image/jpeg', 'document.jpg'],
  ] as const)('names %j of type %s as %j', (sourceName, mime, expected) => {
    expect(getInitialFileName(sourceName, mime)).toBe(expected);
  });

  it('shortens a name to the length that the editor accepts', () => {
    const name = getInitialFileName(`${'a'.repeat(300)}.pdf`, 'application/pdf');

    expect(name).toHaveLength(MAX_FILE_NAME_LENGTH);
  });
});

describe('getExportFileName', () => {
  it.each([
    ['Form 16 2025/26', 'Form 16 2025 26.pdf'],
    ['../../will.pdf', 'will.pdf'],
    ['...', 'document.pdf'],
  ])('exports %j as %j', (fileName, expected) => {
    expect(getExportFileName(fileName, 'application/pdf')).toBe(expected);
  });

  it('keeps the longest Hindi name within 255 bytes', () => {
    const name = getExportFileName('क'.repeat(MAX_FILE_NAME_LENGTH), 'application/pdf');

    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});
