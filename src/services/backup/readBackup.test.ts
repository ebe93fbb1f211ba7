import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  BACKUP_FIXTURE_PATH,
  BACKUP_FIXTURE_PHRASE,
  flipByte,
  openBackupFile,
  readStoredContent,
} from '../../../testing/backupFiles';
import { createTestPdf } from '../../../testing/documentFactory';
import { encodeRecoveryWords } from '../../crypto/recoveryPhrase';
import { HEADER_LENGTH } from './backupHeader';

const fixture = readFileSync(BACKUP_FIXTURE_PATH);
const FIXTURE_DOCUMENT_SHA256 = 'ab832842a1c78780e0fde69397a99f7d913a8a7a9f9ebf555e4c27ea2ac62acf';
const FIRST_CHUNK_BYTE_OFFSET = 100_000;

const openContent = (content: Uint8Array) => openBackupFile(content, BACKUP_FIXTURE_PHRASE);
const computeSha256 = (content: Uint8Array) => createHash('sha256').update(content).digest();

/** The fixture's frames: the manifest, 3 items, a document, its 2 chunks and the end. */
function listFrames(): Buffer[] {
  const frames: Buffer[] = [];
  for (let offset = HEADER_LENGTH; offset < fixture.length;) {
    const end = offset + 4 + fixture.readUInt32BE(offset);
    frames.push(fixture.subarray(offset, end));
    offset = end;
  }
  return frames;
}

const joinFrames = (frames: Buffer[]) =>
  Buffer.concat([fixture.subarray(0, HEADER_LENGTH), ...frames]);

describe('the version 1 fixture', () => {
  test('opens with its items and their links', async () => {
    const { manifest, items, documents, omissions } = await openContent(fixture);

    const flatId = items[0]?.id;
    expect(manifest.owner_name).toBe('Meera Sharma');
    expect(omissions).toEqual([]);
    expect(items).toMatchObject([
      {
        kind: 'asset',
        category: 'property',
        payload: {
          title: 'कोथरूड का फ़्लैट',
          value_inr: 950_000_000,
          nominees: [{ name: 'Sunita Sharma', relation: 'Wife', share_pct: 100 }],
        },
      },
      { kind: 'liability', payload: { title: 'Home loan', secured_on_item_id: flatId } },
      { kind: 'entitlement', payload: { title: 'Gratuity' } },
    ]);
    expect(documents).toMatchObject([
      {
        item_ids: [flatId],
        isDamaged: false,
        payload: { file_name: 'Sale deed.pdf', label: 'deed', original_location: 'Bank locker' },
      },
    ]);
  });

  test('yields its document byte for byte', async () => {
    const { documents } = await openContent(fixture);

    const contents = await Promise.all(documents.map(readStoredContent));

    expect(contents.map(content => computeSha256(content).toString('hex'))).toEqual([
      FIXTURE_DOCUMENT_SHA256,
    ]);
  });
});

test('rejects the phrase of another account', async () => {
  const otherPhrase = encodeRecoveryWords(new Uint8Array(32).fill(1)).join(' ');

  await expect(openBackupFile(fixture, otherPhrase)).rejects.toMatchObject({
    code: 'backup_phrase_mismatch',
  });
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a PDF', createTestPdf()],
])('rejects %s as not a backup', async (_description, content) => {
  await expect(openContent(content)).rejects.toMatchObject({ code: 'backup_unrecognized' });
});

test('rejects a later format version', async () => {
  const content = Buffer.from(fixture);
  content.writeUInt16BE(2, 8);
  content.set(computeSha256(content.subarray(0, 54)).subarray(0, 4), 54);

  await expect(openContent(content)).rejects.toMatchObject({ code: 'backup_version_unsupported' });
});

describe('a damaged file', () => {
  const frames = listFrames();
  const selectFrames = (indexes: number[]) => indexes.flatMap(index => frames[index] ?? []);

  test.each([
    ['an altered key check', flipByte(fixture, 30)],
    ['an altered entry', flipByte(fixture, HEADER_LENGTH + 40)],
    ['a declared length of 4 GB', joinFrames([Buffer.alloc(4, 0xff), ...frames])],
    ['a missing item', joinFrames(selectFrames([0, 1, 3, 4, 5, 6, 7]))],
    ['a repeated item', joinFrames(selectFrames([0, 1, 1, 3, 4, 5, 6, 7]))],
    ['reordered items', joinFrames(selectFrames([0, 2, 1, 3, 4, 5, 6, 7]))],
    ['truncation inside a document', fixture.subarray(0, FIRST_CHUNK_BYTE_OFFSET)],
    ['bytes after the end', Buffer.concat([fixture, Buffer.of(0)])],
  ])('is rejected for %s', async (_description, content) => {
    await expect(openContent(content)).rejects.toMatchObject({ code: 'backup_damaged' });
  });

  test.each([...frames.keys()])('is rejected when truncated to %i frames', async frameCount => {
    await expect(openContent(joinFrames(frames.slice(0, frameCount)))).rejects.toMatchObject({
      code: 'backup_damaged',
    });
  });

  test('keeps its items readable when only a document is altered', async () => {
    const { items, documents } = await openContent(flipByte(fixture, FIRST_CHUNK_BYTE_OFFSET));

    expect(items).toHaveLength(3);
    expect(documents).toMatchObject([{ isDamaged: true }]);
  });
});
