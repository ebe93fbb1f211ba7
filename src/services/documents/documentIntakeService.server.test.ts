import { TEST_PIN } from '../../../dev/testLogins';
import { createTestPdf } from '../../../testing/documentFactory';
import { createPickedFile } from '../../../testing/fakes/memoryFiles';
import { listDocuments } from '../../../testing/server/documentScenarios';
import { createTestAccount, type SignedInDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { waitUntil } from '../../../testing/waitUntil';
import type { PickedFile } from '../../platform/fileTypes';
import {
  createDocumentIntakeService,
  type DocumentIntakeService,
  type IntakeRequest,
} from './documentIntakeService';

const server = setUpTestServer();
let owner: SignedInDevice;
let intake: DocumentIntakeService;
let request: IntakeRequest;

beforeEach(async () => {
  owner = await createTestAccount(server);
  intake = createDocumentIntakeService(owner.dependencies, owner.account.state);
  request = { userId: owner.userId, target: { type: 'vault' } };
  intake.openSheet(request);
});

function createFile(name = 'SCAN.PDF', content = createTestPdf()) {
  const releaseFile = jest.fn(() => Promise.resolve());
  return { ...createPickedFile({ name, mime: '', content }), releaseFile };
}

function acceptFiles(...files: PickedFile[]): Promise<void> {
  return intake.acceptPick(request, 'files', { status: 'picked', files });
}

const listFileNames = () => listDocuments(owner).map(({ payload }) => payload.file_name);

async function unlockAndFinishIntake(): Promise<void> {
  await owner.account.unlockWithPin(TEST_PIN);
  await waitUntil(() => intake.state.getState().pendingFiles.length === 0);
}

it("closes the sheet and deletes the picker's copy once the file is added", async () => {
  const file = createFile();

  await acceptFiles(file);

  expect(intake.state.getState().request).toBeNull();
  expect(file.releaseFile).toHaveBeenCalledTimes(1);
});

it('adds the valid files of a selection and names the refused one', async () => {
  await acceptFiles(createFile('empty.pdf', new Uint8Array()), createFile('वसीयत.pdf'));

  expect(listFileNames()).toEqual(['वसीयत.pdf']);
  expect(intake.state.getState()).toMatchObject({
    request,
    refusals: [{ fileName: 'empty.pdf', errorCode: 'file_empty' }],
  });
});

it('adds a file that was chosen behind the lock after the next unlock', async () => {
  owner.account.lockApp();
  await acceptFiles(createFile());

  await unlockAndFinishIntake();

  expect(listFileNames()).toEqual(['SCAN.PDF']);
});

it('adds a file once when the app locks while it is being encrypted', async () => {
  const file = createFile();
  const readRange = jest.fn(file.readRange).mockImplementationOnce((offset, length) => {
    owner.account.lockApp();
    return file.readRange(offset, length);
  });
  await acceptFiles({ ...file, readRange });

  await unlockAndFinishIntake();

  expect(listFileNames()).toEqual(['SCAN.PDF']);
});

it('deletes a waiting file at sign-out', async () => {
  const file = createFile();
  owner.account.lockApp();
  await acceptFiles(file);

  await owner.account.signOut();

  await waitUntil(() => file.releaseFile.mock.calls.length > 0);
  expect(intake.state.getState()).toMatchObject({ request: null, pendingFiles: [] });
});

it('removes the decrypted files of an earlier launch', async () => {
  await owner.platform.temporaryFiles.createFile('will.pdf', 'application/pdf');

  createDocumentIntakeService(owner.dependencies, owner.account.state);

  expect(await waitUntil(() => owner.platform.temporaryFiles.files.size === 0)).toBe(true);
});
