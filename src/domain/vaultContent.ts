import type { ItemPayload } from './items/itemPayload';
import type { Base64, Timestamp } from './primitives';
import type { DocumentMime, ItemCategory, ItemKind } from './records';

/** The part of an item that a person edits. */
export interface ItemContent {
  kind: ItemKind;
  category: ItemCategory;
  payload: ItemPayload;
}

interface DecryptedRecord {
  id: string;
  vault_id: string;
  /** 0 until the server has stored the record. */
  version: number;
  updated_by: string;
  created_at: Timestamp;
  updated_at: Timestamp;
  deleted_at: Timestamp | null;
  /** True while a change to the record is in a queue. */
  is_unsynced: boolean;
}

/** An item as screens see it: the server's version with the queued changes applied. */
export interface VaultItem extends DecryptedRecord, ItemContent {}

/** An item that failed authentication. Its row says so, and every other item opens. */
export interface UnreadableItem {
  id: string;
  vault_id: string;
  kind: ItemKind;
  category: ItemCategory;
}

export const DOCUMENT_LABELS = ['will', 'deed', 'policy', 'id', 'tax', 'statement'] as const;
export type DocumentLabel = (typeof DOCUMENT_LABELS)[number];

export interface DocumentPayload {
  file_name: string;
  label: DocumentLabel | null;
  original_location: string;
  /** A JPEG of at most 8 KB. */
  thumbnail: Base64 | null;
  /** Encrypts the chunks. Content never changes, so key rotation leaves this key as it is. */
  content_key: Base64;
  chunk_count: number;
}

export interface VaultDocument extends DecryptedRecord {
  mime: DocumentMime;
  size_bytes: number;
  item_ids: string[];
  payload: DocumentPayload;
}

/** What a row or the viewer shows of a document, whether it is in a vault or in a backup. */
export interface DocumentSummary extends Pick<VaultDocument, 'mime' | 'size_bytes'> {
  payload: Omit<DocumentPayload, 'content_key' | 'chunk_count'>;
}
