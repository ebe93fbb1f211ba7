import {
  createSharingFamily,
  getShareView,
  syncDevices,
} from '../../../testing/server/shareScenarios';
import { setUpTestServer } from '../../../testing/server/testServer';
import { updateDisplayName } from './updateDisplayName';

const server = setUpTestServer();

it("shows the owner's new name to the grantee", async () => {
  const { owner, grantee, shareId } = await createSharingFamily(server);
  await updateDisplayName(owner.session, 'Meera Nair');
  await syncDevices(grantee);
  expect(getShareView(grantee, shareId)?.peerName).toBe('Meera Nair');
});

it("shows the grantee's new name to the owner", async () => {
  const { owner, grantee, shareId } = await createSharingFamily(server);
  await updateDisplayName(grantee.session, 'Arjun Nair');
  await syncDevices(owner);
  expect(getShareView(owner, shareId)?.peerName).toBe('Arjun Nair');
});
