import { createTestPdf } from '../../../testing/documentFactory';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { type InspectableFile, inspectFile, MAX_SOURCE_IMAGE_BYTES } from './inspectFile';

const JPEG_HEADER = '\xff\xd8\xff\xe0';

function createFile(content: Uint8Array | string, overrides: Partial<InspectableFile> = {}) {
  const bytes = typeof content === 'string' ? Buffer.from(content, 'latin1') : content;
  return {
    name: 'policy.pdf',
    mime: 'application/pdf',
    sizeBytes: bytes.length,
    readRange: jest.fn((offset: number, length: number) =>
      Promise.resolve(bytes.subarray(offset, offset + length)),
    ),
    ...overrides,
  };
}

it.each<Partial<InspectableFile>>([
  { name: 'SCAN.PDF', mime: null },
  { name: 'वसीयत.pdf' },
  { name: 'download', mime: 'application/octet-stream' },
  { name: 'misnamed.jpg', mime: 'image/jpeg' },
])('identifies a PDF by its content when it is declared as %j', async overrides => {
  expect(await inspectFile(createFile(createTestPdf(), overrides))).toBe('pdf');
});

it.each([
  ['JPEG', JPEG_HEADER],
  ['PNG', '\x89PNG\r\n\x1a\n'],
  ['WebP', 'RIFF\x0a\x00\x00\x00WEBPVP8 '],
  ['HEIC', '\x00\x00\x00\x18ftypheic'],
])('identifies a %s image that has no extension or MIME type', async (_format, header) => {
  expect(await inspectFile(createFile(header, { name: 'photo', mime: null }))).toBe('image');
});

it('accepts a PDF of exactly 10 MB', async () => {
  const file = createFile(createTestPdf(MAX_DOCUMENT_BYTES));

  expect([file.sizeBytes, await inspectFile(file)]).toEqual([MAX_DOCUMENT_BYTES, 'pdf']);
});

it('refuses a PDF one byte over 10 MB without reading it', async () => {
  const file = createFile(createTestPdf(), { sizeBytes: MAX_DOCUMENT_BYTES + 1 });

  await expect(inspectFile(file)).rejects.toMatchObject({ code: 'file_too_large' });
  expect(file.readRange).not.toHaveBeenCalled();
});

it('accepts a photo over 10 MB, since it will be compressed', async () => {
  const photo = { name: 'IMG_1.JPG', mime: null, sizeBytes: MAX_DOCUMENT_BYTES + 1 };

  expect(await inspectFile(createFile(JPEG_HEADER, photo))).toBe('image');
});

it('accepts a PDF with padding after its end marker', async () => {
  const padded = Buffer.concat([createTestPdf(), Buffer.alloc(10_000)]);

  expect(await inspectFile(createFile(padded))).toBe('pdf');
});

it.each([
  ['an empty file', 'file_empty', createFile('')],
  ['an empty photo', 'file_empty', createFile('', { name: 'a.jpg', mime: null })],
  ['a truncated PDF', 'file_damaged', createFile(createTestPdf().subarray(0, 400))],
  [
    'a truncated linearized PDF',
    'file_damaged',
    createFile('%PDF-1.6\n1 0 obj\n<< /Linearized 1 /L 90000 >>\nendobj\n%%EOF\n2 0 obj'),
  ],
  ['a web page saved as a PDF', 'file_damaged', createFile('<html>Session expired</html>')],
  ['a Word file', 'file_unsupported', createFile('PK\x03\x04', { name: 'will.docx', mime: null })],
  [
    'a large PDF that is named as a photo',
    'file_too_large',
    createFile(createTestPdf(), { name: 'a.jpg', mime: null, sizeBytes: MAX_DOCUMENT_BYTES + 1 }),
  ],
  [
    'a photo over the source limit',
    'image_too_large',
    createFile(JPEG_HEADER, { name: 'a.jpg', mime: null, sizeBytes: MAX_SOURCE_IMAGE_BYTES + 1 }),
  ],
])('refuses %s with %s', async (_case, code, file) => {
  await expect(inspectFile(file)).rejects.toMatchObject({ code });
});
