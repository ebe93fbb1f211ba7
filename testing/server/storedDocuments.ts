import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { ItemRecord } from '../../src/domain/records';
import type { TestServer } from './testServer';

/** Every document under `parent`, subcollections included, by path. */
export async function readAllDocuments(
  parent: Firestore | DocumentReference,
): Promise<Record<string, DocumentData>> {
  const documents: Record<string, DocumentData> = {};
  for (const collection of await parent.listCollections()) {
    // `listDocuments` also returns missing documents that have subcollections.
    const references = await collection.listDocuments();
    await Promise.all(
      references.map(async reference => {
        const fields = (await reference.get()).data();
        Object.assign(
          documents,
          fields && { [reference.path]: fields },
          await readAllDocuments(reference),
        );
      }),
    );
  }
  return documents;
}

export async function readStoredItem(server: TestServer, itemId: string): Promise<ItemRecord> {
  return (await server.collections.items.doc(itemId).get()).data() as ItemRecord;
}
