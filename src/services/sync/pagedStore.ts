import * as z from 'zod';

import { readIntactValue } from '../session/encryptedStorage';
import type { EncryptedStorage } from '../session/sessionContext';

/** At 3 UTF-8 bytes a character, a full page is 800,000 characters of base64. */
const MAX_PAGE_JSON_LENGTH = 200_000;

interface Manifest<Metadata> {
  metadata: Metadata;
  page_count: number;
}

/** A collection that is stored in a few large values, so that opening it takes few decryptions. */
export interface PagedStore<Metadata, Entry extends { id: string }> {
  /** Null if nothing was stored or a value is damaged. `entries` then holds what could be read. */
  initialMetadata: Metadata | null;
  initialEntries: Map<string, Entry>;
  /**
   * Atomically stores `metadata` and the whole of `entries`. Only the pages with an entry that is
   * not the same object as before are rewritten. Calls must not overlap.
   */
  writeEntries(metadata: Metadata, entries: ReadonlyMap<string, Entry>): Promise<void>;
}

/** Converts an entry to and from the JSON value that a page holds. */
interface EntryCodec<Entry, Stored> {
  encodeEntry: (entry: Entry) => Stored;
  decodeEntry: (stored: Stored) => Entry;
}

export function createIdentityCodec<Entry>(): EntryCodec<Entry, Entry> {
  return { encodeEntry: entry => entry, decodeEntry: stored => stored };
}

/** Removes from the front of `entries` as many as fit on one page, and at least one. */
function takePage<Entry>(entries: Entry[]): Entry[] {
  let jsonLength = 0;
  const overflowIndex = entries.findIndex(entry => {
    jsonLength += JSON.stringify(entry).length;
    return jsonLength > MAX_PAGE_JSON_LENGTH;
  });
  return entries.splice(0, overflowIndex === -1 ? entries.length : Math.max(overflowIndex, 1));
}

function indexEntriesById<Entry extends { id: string }>(pages: Entry[][]): Map<string, Entry> {
  const entries = new Map<string, Entry>();
  for (const page of pages) {
    page.forEach(entry => entries.set(entry.id, entry));
  }
  return entries;
}

/** Returns the pages for `entries`. A page without changes is the same array as in `pages`. */
function assignPages<Entry extends { id: string }>(
  pages: Entry[][],
  entries: ReadonlyMap<string, Entry>,
): Entry[][] {
  const pagedEntries = indexEntriesById(pages);
  const unassignedEntries = [...entries.values()].filter(entry => !pagedEntries.has(entry.id));
  const nextPages = pages.map(page => {
    if (page.every(entry => entries.get(entry.id) === entry)) {
      return page;
    }
    const currentEntries = page.flatMap(entry => entries.get(entry.id) ?? []);
    const nextPage = takePage(currentEntries);
    unassignedEntries.push(...currentEntries);
    return nextPage;
  });
  if (unassignedEntries.length > 0) {
    unassignedEntries.unshift(...(nextPages.pop() ?? []));
  }
  while (unassignedEntries.length > 0) {
    nextPages.push(takePage(unassignedEntries));
  }
  return nextPages;
}

/** The stored values are `<storeName>/manifest` and `<storeName>/page/<index>`. */
export async function openPagedStore<Metadata, Entry extends { id: string }, Stored = Entry>(
  encryptedStorage: EncryptedStorage,
  storeName: string,
  { encodeEntry, decodeEntry }: EntryCodec<Entry, Stored>,
): Promise<PagedStore<Metadata, Entry>> {
  const manifestName = `${storeName}/manifest`;
  const getPageName = (index: number) => `${storeName}/page/${index}`;

  // AES-GCM proves that this app wrote the values, so their schemas check nothing.
  const manifestSchema = z.custom<Manifest<Metadata>>();
  const pageSchema = z.custom<Stored[]>();

  const manifest = await readIntactValue(encryptedStorage, manifestName, manifestSchema);
  const readPages = await Promise.all(
    Array.from({ length: manifest?.page_count ?? 0 }, (_value, index) =>
      readIntactValue(encryptedStorage, getPageName(index), pageSchema),
    ),
  );
  const intactPages = readPages.filter(page => page !== null).map(page => page.map(decodeEntry));
  const isIntact = manifest !== null && intactPages.length === readPages.length;
  // After damage no page counts as stored, so the next write replaces them all.
  let storedPages = isIntact ? intactPages : [];

  return {
    initialMetadata: isIntact ? manifest.metadata : null,
    initialEntries: indexEntriesById(intactPages),
    async writeEntries(metadata, entries) {
      const pages = assignPages(storedPages, entries);
      const values: Record<string, unknown> = {
        [manifestName]: { metadata, page_count: pages.length } satisfies Manifest<Metadata>,
      };
      pages.forEach((page, index) => {
        if (page !== storedPages[index]) {
          values[getPageName(index)] = page.map(encodeEntry);
        }
      });
      await encryptedStorage.writeValues(values);
      storedPages = pages;
    },
  };
}
