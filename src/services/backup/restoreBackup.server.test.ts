import { purgeDeletedItems } from '../../../functions/src/vault/purgeDeletedItems';
import { flipByte, openBackupFile } from '../../../testing/backupFiles';
import { createNewDocument, createTestPdf } from '../../../testing/documentFactory';
import { createTestItemContent } from '../../../testing/itemFactory';
import { exportAndOpenBackup, exportBackupContent } from '../../../testing/server/backupScenarios';
import {
  addDocument,
  listDocuments,
  openDocumentContent,
  syncDocuments,
} from '../../../testing/server/documentScenarios';
import {
  createTestAccount,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems } from '../../../testing/server/vaultScenarios';
import { SOFT_DELETE_RETENTION_DAYS } from '../../domain/limits';
import { DAY_MS } from '../../domain/primitives';
import type { OpenedBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

const server = setUpTestServer();
const deedBytes = createTestPdf(300_000);

/** A flat, a loan that is secured on it, and a deed that is attached to it. */
async function createOwner() {
  const owner = await createTestAccount(server, { displayName: 'Meera Sharma' });
  const [flatId] = await addItems(owner, [
    createTestItemContent({ category: 'property', payload: { title: 'Flat' } }),
  ]);
  const payload = { title: 'Loan', secured_on_item_id: flatId };
  await addItems(owner, [createTestItemContent({ kind: 'liability', category: 'loan', payload })]);
  await addDocument(owner, createNewDocument({ bytes: deedBytes, item_ids: [flatId] }));
  return { owner, flatId };
}

function listItems({ session, userId }: SignedInDevice) {
  return session.vault.state.getState().vaults[userId]?.items ?? [];
}

const findItem = (device: SignedInDevice, title: string) =>
  listItems(device).find(({ payload }) => payload.title === title);

const countRecords = (device: SignedInDevice) =>
  listItems(device).length + listDocuments(device).length;

async function restoreAndSync(device: SignedInDevice, backup: OpenedBackup) {
  const plan = await restoreBackup(device.session, backup);
  await syncDocuments(device);
  return plan;
}

async function purgeItem({ session }: SignedInDevice, itemId: string) {
  await session.vault.deleteItem(itemId);
  await session.sync.syncNow();
  server.clock.advanceTime((SOFT_DELETE_RETENTION_DAYS + 1) * DAY_MS);
  await purgeDeletedItems(server.dependencies);
}

describe('into a new account', () => {
  let owner: SignedInDevice;
  let relative: SignedInDevice;
  let backup: OpenedBackup;

  beforeEach(async () => {
    ({ owner } = await createOwner());
    backup = await exportAndOpenBackup(owner);
    relative = await createTestAccount(server, { displayName: 'Arjun Sharma' });
  });

  test('stores the documents byte for byte', async () => {
    await restoreAndSync(relative, backup);

    const device = await restoreTestAccount(server, relative);
    const documentId = listDocuments(device)[0]?.id ?? '';
    const content = await openDocumentContent(device, device.userId, documentId);
    expect(content.equals(deedBytes)).toBe(true);
  });

  test('links the loan and the document to the restored asset', async () => {
    await restoreAndSync(relative, backup);

    const flat = findItem(relative, 'Flat');
    expect(flat).toMatchObject({ version: 1 });
    expect(findItem(relative, 'Loan')?.payload.secured_on_item_id).toBe(flat?.id);
    expect(listDocuments(relative)).toMatchObject([{ item_ids: [flat?.id] }]);
  });

  test("names the file's owner as the holder", async () => {
    await restoreAndSync(relative, backup);

    expect(findItem(relative, 'Flat')?.payload.holders).toEqual([{ name: 'Meera Sharma' }]);
  });

  test('adds nothing when it is repeated on another device', async () => {
    await restoreAndSync(relative, backup);
    const device = await restoreTestAccount(server, relative);

    await restoreAndSync(device, backup);

    expect(countRecords(device)).toBe(3);
  });

  test('adds only the remainder after an interruption', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(restoreBackup(relative.session, backup, options)).rejects.toMatchObject({
      code: 'cancelled',
    });

    const plan = await restoreAndSync(relative, backup);

    expect(plan).toMatchObject({ presentCount: 2, newItems: [] });
    expect(countRecords(relative)).toBe(3);
  });

  test('creates each record once when two devices restore at the same time', async () => {
    const device = await restoreTestAccount(server, relative);

    await Promise.all([restoreAndSync(relative, backup), restoreAndSync(device, backup)]);

    expect(countRecords(await restoreTestAccount(server, relative))).toBe(3);
  });

  test('recognizes the originals when the copies are exported and restored back', async () => {
    await restoreAndSync(relative, backup);

    await restoreAndSync(owner, await exportAndOpenBackup(relative));

    expect(countRecords(owner)).toBe(3);
  });

  test('adds nothing if it would exceed the asset limit', async () => {
    await addItems(
      relative,
      Array.from({ length: 5 }, () => createTestItemContent()),
    );

    const { limit } = await restoreAndSync(relative, backup);

    expect(limit).toEqual({ counter: 'asset_count', required: 6, maximum: 5 });
    expect(countRecords(relative)).toBe(5);
  });

  test('adds nothing if a document in the file is damaged', async () => {
    const content = flipByte(await exportBackupContent(owner), 100_000);
    const damagedBackup = await openBackupFile(content, owner.recoveryPhrase);

    await expect(restoreBackup(relative.session, damagedBackup)).rejects.toMatchObject({
      code: 'backup_damaged',
    });
    expect(countRecords(relative)).toBe(0);
  });
});

describe('into the same account', () => {
  let owner: SignedInDevice;
  let flatId: string;
  let backup: OpenedBackup;

  beforeEach(async () => {
    ({ owner, flatId } = await createOwner());
    backup = await exportAndOpenBackup(owner);
  });

  test('keeps an edit that was made after the export', async () => {
    const content = createTestItemContent({ category: 'property', payload: { title: 'Renamed' } });
    const request = { vaultId: owner.userId, itemId: flatId, baseVersion: 1, content };
    await owner.session.vault.saveItem(request);

    await restoreAndSync(owner, backup);

    expect(listItems(owner).map(({ payload }) => payload.title)).toEqual(['Renamed', 'Loan']);
  });

  test('leaves a deleted item in Recently deleted', async () => {
    await owner.session.vault.deleteItem(flatId);

    const plan = await restoreAndSync(owner, backup);

    expect(plan).toMatchObject({ deletedCount: 1, newItems: [] });
  });

  test('attaches a purged item to its document again', async () => {
    await purgeItem(owner, flatId);

    await restoreAndSync(owner, backup);

    expect(listDocuments(owner)[0]?.item_ids).toContain(findItem(owner, 'Flat')?.id);
  });

  test('never reuses the id of a purged copy', async () => {
    await purgeItem(owner, flatId);
    await restoreAndSync(owner, backup);
    const copyId = findItem(owner, 'Flat')?.id ?? '';
    await purgeItem(owner, copyId);

    await restoreAndSync(owner, backup);

    const flat = findItem(owner, 'Flat');
    expect(flat).toMatchObject({ version: 1 });
    expect([flatId, copyId]).not.toContain(flat?.id);
  });

  test('adds a readable copy of an item that no longer decrypts', async () => {
    await server.collections.items.doc(flatId).update({ ciphertext: 'AAAA' });
    const device = await restoreTestAccount(server, owner);

    await restoreAndSync(device, backup);

    expect(findItem(device, 'Flat')).toMatchObject({ version: 1 });
  });
});
