import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';

import { openBackupFile } from '../../testing/backupFiles';
import { createNewDocument, createTestPdf } from '../../testing/documentFactory';
import { createTestItemContent } from '../../testing/itemFactory';
import { fakePhone } from '../../testing/phone/fakePhone';
import { findPdfView, sendPdfMessage } from '../../testing/phone/nativeViews';
import { launchUnlockedApp, setUpPhoneServer } from '../../testing/phone/phoneApp';
import {
  openNewItemEditor,
  pressAndroidBack,
  pressButton,
  pressTab,
  typeText,
} from '../../testing/phone/userActions';
import {
  addDocument,
  listDocuments,
  openDocumentContent,
} from '../../testing/server/documentScenarios';
import { createTestAccount, type SignedInDevice } from '../../testing/server/testDevice';
import { addItems } from '../../testing/server/vaultScenarios';
import { addNumberedAssets, advanceAccountClock } from '../support/planActions';

const server = setUpPhoneServer();
let owner: SignedInDevice;

beforeEach(async () => {
  owner = await createTestAccount(server, { kind: 'browser' });
});

async function saveBankAccount(title: string) {
  await openNewItemEditor('Bank account');
  await typeText('Bank', 'SBI');
  await typeText('Title', title);
  await pressButton('Save');
  await screen.findByText(`“${title}” saved`);
}

async function openCamera() {
  await pressTab('Documents');
  await pressButton('Add document');
  await pressButton(/Take a photo/);
}

describe('records', () => {
  it('saves a record that another device can read', async () => {
    await launchUnlockedApp(server, owner);

    await saveBankAccount('SBI Savings');

    await waitFor(async () => {
      await owner.session.sync.syncNow();
      const items = owner.session.vault.state.getState().vaults[owner.userId]?.items;
      expect(items).toMatchObject([{ payload: { title: 'SBI Savings' } }]);
    });
  });

  it('confirms a save with a haptic', async () => {
    await launchUnlockedApp(server, owner);

    await saveBankAccount('SBI Savings');

    expect(fakePhone.hapticTypes.at(-1)).toBe('notificationSuccess');
  });

  it('shows a record from another device after a pull to refresh', async () => {
    await launchUnlockedApp(server, owner);
    await addItems(owner, [createTestItemContent({ payload: { title: 'HDFC Salary' } })]);

    const { onRefresh } = screen.UNSAFE_getByType(RefreshControl).props as { onRefresh(): void };
    await act(async () => onRefresh());

    expect(await screen.findByText('HDFC Salary')).toBeOnTheScreen();
  });

  it('asks before leaving an editor that has unsaved text', async () => {
    await launchUnlockedApp(server, owner);
    await openNewItemEditor('Bank account');
    await typeText('Title', 'Half-typed title');

    await (Platform.OS === 'android' ? pressAndroidBack() : pressButton('Close'));

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('requests a rating after the third save of a week-old account', async () => {
    await addNumberedAssets(owner, 2);
    await advanceAccountClock(owner, 7);
    await launchUnlockedApp(server, owner);

    await saveBankAccount('SBI Savings');

    await waitFor(() => expect(fakePhone.reviewRequestCount).toBe(1));
  });
});

describe('documents', () => {
  it('uploads a photo from the camera once the permission is granted', async () => {
    await launchUnlockedApp(server, owner);

    await openCamera();
    await pressButton('Take the photo');
    await pressButton('Use photo');

    const documentId = await waitFor(async () => {
      await owner.session.sync.syncNow();
      expect(listDocuments(owner)).toHaveLength(1);
      return listDocuments(owner)[0]?.id ?? '';
    });
    const content = await openDocumentContent(owner, owner.userId, documentId);
    expect(Uint8Array.from(content)).toEqual(fakePhone.camera.photo);
  });

  it('offers the system settings when the camera permission is denied', async () => {
    fakePhone.camera.willGrantPermission = false;
    await launchUnlockedApp(server, owner);

    await openCamera();

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('hands the decrypted PDF to the native viewer', async () => {
    const bytes = createTestPdf(300_000);
    await addDocument(owner, createNewDocument({ file_name: 'वसीयत 2027.pdf', bytes }));
    await launchUnlockedApp(server, owner);

    await pressTab('Documents');
    await pressButton(/वसीयत 2027/);
    await pressButton('Open');
    await sendPdfMessage('loadComplete|2|595|842|[]');

    const path = String((await findPdfView()).props.path).replace('file://', '');
    expect(Buffer.compare(fakePhone.files.get(path) ?? Buffer.alloc(0), bytes)).toBe(0);
    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });
});

describe('backup', () => {
  it('hands the share sheet a file that opens with the recovery phrase', async () => {
    await addItems(owner, [createTestItemContent({ payload: { title: 'HDFC Salary' } })]);
    await addDocument(owner, createNewDocument({ file_name: 'My will.pdf' }));
    await launchUnlockedApp(server, owner);

    await pressTab('Settings');
    await pressButton(/^Backup/);
    await pressButton(/Export a backup/);
    await pressButton('Save or share the file');

    await screen.findByText('Backup exported');
    const content = Buffer.from(fakePhone.sharedFiles[0]?.content ?? []);
    expect(await openBackupFile(content, owner.recoveryPhrase)).toMatchObject({
      items: [{ payload: { title: 'HDFC Salary' } }],
      documents: [{ isDamaged: false }],
    });
  });
});
