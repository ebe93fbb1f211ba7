import { act, screen } from '@testing-library/react-native';

import { createAccountState } from '../../../testing/accountStub';
import { createManualLifecycle } from '../../../testing/fakes/deviceState';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { AppError } from '../../domain/errors';
import type { AccountState } from '../../services/account/accountTypes';
import { LockScreen } from './LockScreen';

const BIOMETRIC_STATE = { biometricSensor: 'fingerprint', biometricStatus: 'enabled' } as const;

async function renderLockScreen(state: Partial<AccountState>, lifecycle = createManualLifecycle()) {
  const account = {
    state: createAccountState(state),
    unlockWithPin: jest.fn().mockResolvedValue(undefined),
    unlockWithBiometrics: jest.fn().mockResolvedValue(undefined),
  };
  renderWithProviders(<LockScreen />, { services: { account }, dependencies: { lifecycle } });
  await screen.findByText('Welcome back, Meera');
  return account;
}

describe('LockScreen', () => {
  it('offers to retry the same PIN when the key store fails', async () => {
    const { unlockWithPin } = await renderLockScreen({});
    unlockWithPin.mockRejectedValueOnce(new AppError('key_store_failed', 'Fault'));
    for (const digit of '135790') {
      await pressButton(digit);
    }
    await pressButton('Retry');
    expect(unlockWithPin).toHaveBeenNthCalledWith(2, '135790', 'Open Sandook');
  });

  it('prompts for biometrics without a tap', async () => {
    const { unlockWithBiometrics } = await renderLockScreen(BIOMETRIC_STATE);
    expect(unlockWithBiometrics).toHaveBeenCalledTimes(1);
  });

  it('delays the biometric prompt until the app is in the foreground', async () => {
    const lifecycle = createManualLifecycle();
    lifecycle.setInForeground(false);
    const { unlockWithBiometrics } = await renderLockScreen(BIOMETRIC_STATE, lifecycle);
    expect(unlockWithBiometrics).not.toHaveBeenCalled();
    await act(async () => lifecycle.setInForeground(true));
    expect(unlockWithBiometrics).toHaveBeenCalledTimes(1);
  });

  it('shows a doubled wait in minutes', async () => {
    await renderLockScreen({ pinFailureCount: 6, lockoutEndsAt: 120_000 });
    expect(screen.getByText('2 min 0 s')).toBeOnTheScreen();
  });
});
