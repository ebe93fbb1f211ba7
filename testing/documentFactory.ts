import { randomBytes, randomUUID } from 'node:crypto';

import { createSamplePdf } from '../dev/seed/samplePdf';
import type { DocumentPayload, VaultDocument } from '../src/domain/vaultContent';
import type { Bytes } from '../src/platform/types';
import type { NewDocument } from '../src/services/documents/documentTypes';

const TEST_PAGES = [
  { heading: 'Policy bond', lines: ['Sum assured: Rs. 1,00,00,000'] },
  { heading: 'Terms', lines: ['The nominee receives the sum assured.'] },
];

/** A two-page PDF. With `sizeBytes`, random padding brings it to exactly that size. */
export function createTestPdf(sizeBytes?: number): Bytes {
  if (sizeBytes === undefined) {
    return createSamplePdf(TEST_PAGES);
  }
  // The overhead depends on the number of digits in the file's offsets, so it is measured near the size.
  const trialLength = sizeBytes - createSamplePdf(TEST_PAGES).length;
  const overhead = createSamplePdf(TEST_PAGES, Buffer.alloc(trialLength)).length - trialLength;
  return createSamplePdf(TEST_PAGES, randomBytes(sizeBytes - overhead));
}

/** The argument of `DocumentService.addDocument`. */
export function createNewDocument({
  bytes = createTestPdf(),
  ...overrides
}: Partial<NewDocument> & { bytes?: Bytes } = {}): NewDocument {
  return {
    id: randomUUID(),
    file_name: 'Policy bond.pdf',
    label: null,
    original_location: '',
    item_ids: [],
    content: {
      mime: 'application/pdf',
      sizeBytes: bytes.length,
      thumbnail: null,
      readRange: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
    },
    ...overrides,
  };
}

type DocumentOverrides = Partial<Omit<VaultDocument, 'payload'>> & {
  payload?: Partial<DocumentPayload>;
};

export function createTestDocument({
  payload,
  ...overrides
}: DocumentOverrides = {}): VaultDocument {
  return {
    id: randomUUID(),
    vault_id: 'test-vault',
    version: 1,
    updated_by: 'test-vault',
    created_at: 0,
    updated_at: 0,
    deleted_at: null,
    is_unsynced: false,
    mime: 'application/pdf',
    size_bytes: 1024,
    item_ids: [],
    payload: {
      file_name: 'Policy bond.pdf',
      label: null,
      original_location: '',
      thumbnail: null,
      content_key: randomBytes(32).toString('base64'),
      chunk_count: 1,
      ...payload,
    },
    ...overrides,
  };
}
