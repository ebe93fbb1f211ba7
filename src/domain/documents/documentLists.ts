import type { DocumentLabel, VaultDocument } from '../vaultContent';

/** Puts wills first, since a family needs them before any other paper. Otherwise keeps the order. */
export function sortWillFirst(documents: VaultDocument[]): VaultDocument[] {
  const isWill = (document: VaultDocument) => document.payload.label === 'will';
  return [...documents.filter(isWill), ...documents.filter(document => !isWill(document))];
}

export interface DocumentFilter {
  query: string;
  label: DocumentLabel | null;
}

function normalizeText(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

/** Each word of the query must occur in the name, the location or one of `getRelatedTexts`. */
export function filterDocuments(
  documents: VaultDocument[],
  { query, label }: DocumentFilter,
  getRelatedTexts: (document: VaultDocument) => string[],
): VaultDocument[] {
  const words = normalizeText(query).split(/\s+/);
  return documents.filter(document => {
    const { payload } = document;
    const texts = [payload.file_name, payload.original_location, ...getRelatedTexts(document)];
    const searchText = normalizeText(texts.join(' '));
    return (
      (label === null || payload.label === label) && words.every(word => searchText.includes(word))
    );
  });
}
