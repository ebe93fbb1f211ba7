import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { setAppState } from './fakeSystemModules';

export { typeText } from '../userActions';

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function pressTab(name: string): Promise<void> {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

/** Presses "+" and then the tile named `tileLabel`, such as "Bank account". */
export async function openNewItemEditor(tileLabel: string): Promise<void> {
  await pressButton('Add to your vault');
  await pressButton(tileLabel);
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

/** Advances the clocks without firing timers, which do not run in the background. */
export async function leaveAndReturn(durationMs: number): Promise<void> {
  await act(async () => setAppState('background'));
  const getTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getTime() + durationMs);
  await act(async () => setAppState('active'));
}

/** Android sends Back to the topmost modal, or to `BackHandler` if no modal is visible. */
export async function pressAndroidBack(): Promise<void> {
  const topModal = screen.queryAllByTestId('modal').at(-1);
  await act(async () =>
    topModal ? fireEvent(topModal, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}
