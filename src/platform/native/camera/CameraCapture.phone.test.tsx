import { act, screen, waitFor } from '@testing-library/react-native';

import { fakePhone } from '../../../../testing/phone/fakePhone';
import { setAppState } from '../../../../testing/phone/fakeSystemModules';
import { pressButton } from '../../../../testing/phone/userActions';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import { CameraCapture } from './CameraCapture';

function renderCamera() {
  const onFinish = jest.fn();
  renderWithProviders(<CameraCapture onFinish={onFinish} />);
  return onFinish;
}

test('returns the confirmed photo', async () => {
  const onFinish = renderCamera();

  await pressButton('Take the photo');
  await pressButton('Use photo');

  expect(onFinish.mock.calls).toEqual([
    [{ status: 'picked', files: [expect.objectContaining({ mime: 'image/jpeg', sizeBytes: 4 })] }],
  ]);
});

test('keeps the confirmed photo after it closes', async () => {
  renderCamera();
  await pressButton('Take the photo');
  await pressButton('Use photo');

  await screen.unmountAsync();

  expect(fakePhone.files.size).toBe(1);
});

test('deletes a photo that is retaken', async () => {
  renderCamera();
  await pressButton('Take the photo');

  await pressButton('Retake');

  await waitFor(() => expect(fakePhone.files.size).toBe(0));
});

test('reports a denied permission', async () => {
  fakePhone.camera.willGrantPermission = false;

  const onFinish = renderCamera();

  await waitFor(() => expect(onFinish.mock.calls).toEqual([[{ status: 'permission_denied' }]]));
});

test('reports a cancel', async () => {
  const onFinish = renderCamera();

  await pressButton('Close');

  expect(onFinish.mock.calls).toEqual([[{ status: 'cancelled' }]]);
});

test('turns the torch on', async () => {
  renderCamera();

  await pressButton('Turn the light on');

  expect(fakePhone.camera.torchMode).toBe('on');
});

test('stops the camera in the background', async () => {
  renderCamera();
  await screen.findByRole('button', { name: 'Take the photo', disabled: false });

  act(() => setAppState('background'));

  expect(screen.getByRole('button', { name: 'Take the photo' })).toBeDisabled();
});

test('says so when a capture fails', async () => {
  fakePhone.camera.photo = null;
  renderCamera();

  await pressButton('Take the photo');

  expect(await screen.findByText(/couldn’t be taken/)).toBeOnTheScreen();
});

test('starts on retry once the camera is free', async () => {
  fakePhone.camera.isAvailable = false;
  renderCamera();
  await screen.findByText('The camera couldn’t start');
  fakePhone.camera.isAvailable = true;

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
});
