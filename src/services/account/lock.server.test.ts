import assert from 'node:assert';
import { setImmediate } from 'node:timers/promises';

import { TEST_PIN } from '../../../dev/testLogins';
import { createManualClock } from '../../../testing/fakes/manualClock';
import { createTestAccount, type TestDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { waitUntil } from '../../../testing/waitUntil';
import { DAY_MS, MINUTE_MS } from '../../domain/primitives';
import { createDocumentIntakeService } from '../documents/documentIntakeService';
import { createAccountService } from './createAccountService';

const server = setUpTestServer();
const INCORRECT_PIN = '000001';
const NEW_PIN = '864202';

const getState = (device: TestDevice) => device.account.state.getState();
const getPhaseName = (device: TestDevice) => getState(device).phase.name;
const getWaitMs = (device: TestDevice) =>
  getState(device).lockoutEndsAt - device.platform.clock.getMonotonicTime();

async function createLockedDevice(kind: 'phone' | 'browser') {
  const device = await createTestAccount(server, { kind });
  device.account.lockApp();
  return device;
}

async function enterIncorrectPins(device: TestDevice, count: number): Promise<void> {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await device.account.unlockWithPin(INCORRECT_PIN).catch(() => null);
  }
}

async function restartApp(device: TestDevice): Promise<void> {
  device.restartApp();
  await waitUntil(() => getPhaseName(device) !== 'loading');
}

/** Resolves once the device has applied the reply to its request for the server's time. */
async function waitForServerTime(device: TestDevice): Promise<void> {
  await setImmediate();
  await device.network.waitUntilIdle();
  await setImmediate();
}

/** The device has a clock of its own, and has just started its first wait. */
async function createLockedOutDevice(kind: 'phone' | 'browser') {
  const device = await createTestAccount(server, { kind, clock: createManualClock() });
  device.account.lockApp();
  await enterIncorrectPins(device, 5);
  await waitForServerTime(device);
  return device;
}

describe.each(['phone', 'browser'] as const)('the PIN lock in a %s', kind => {
  it('is locked after a launch', async () => {
    const device = await createTestAccount(server, { kind });
    await restartApp(device);
    expect(getPhaseName(device)).toBe('locked');
  });

  it('opens at the fifth attempt', async () => {
    const device = await createLockedDevice(kind);
    await enterIncorrectPins(device, 4);
    await device.account.unlockWithPin(TEST_PIN);
    expect(getState(device)).toMatchObject({ phase: { name: 'unlocked' }, pinFailureCount: 0 });
  });

  it('refuses the correct PIN during the wait', async () => {
    const device = await createLockedDevice(kind);
    await enterIncorrectPins(device, 5);
    server.clock.advanceTime(MINUTE_MS - 1);
    await expect(device.account.unlockWithPin(TEST_PIN)).rejects.toMatchObject({
      code: 'pin_locked',
    });
  });

  it('doubles the wait after a further failure', async () => {
    const device = await createLockedDevice(kind);
    await enterIncorrectPins(device, 5);
    server.clock.advanceTime(MINUTE_MS);
    await enterIncorrectPins(device, 1);
    expect(getWaitMs(device)).toBe(2 * MINUTE_MS);
  });

  it('keeps the wait after a restart with the clock moved forward', async () => {
    const device = await createLockedOutDevice(kind);
    device.platform.clock.setTime(device.platform.clock.getTime() + DAY_MS);
    await restartApp(device);
    await waitForServerTime(device);
    expect(getWaitMs(device)).toBe(MINUTE_MS);
  });

  it('counts the time that passed on the server while the app was closed', async () => {
    const device = await createLockedOutDevice(kind);
    server.clock.advanceTime(45_000);
    await restartApp(device);
    await waitForServerTime(device);
    expect(getWaitMs(device)).toBe(15_000);
  });

  it('opens once the connection returns after the wait ended on the server', async () => {
    const device = await createLockedOutDevice(kind);
    device.platform.connectivity.setOnline(false);
    server.clock.advanceTime(MINUTE_MS);
    await restartApp(device);
    device.platform.connectivity.setOnline(true);
    await waitForServerTime(device);
    await device.account.unlockWithPin(TEST_PIN);
    expect(getPhaseName(device)).toBe('unlocked');
  });

  it("does not let an earlier wait's end shorten the next wait", async () => {
    const device = await createLockedOutDevice(kind);
    server.clock.advanceTime(MINUTE_MS);
    device.platform.clock.advanceTime(MINUTE_MS);
    await enterIncorrectPins(device, 1);
    await waitForServerTime(device);
    expect(getWaitMs(device)).toBe(2 * MINUTE_MS);
  });

  it('opens with the new PIN after a change', async () => {
    const device = await createTestAccount(server, { kind });
    await device.account.changePin(TEST_PIN, NEW_PIN);
    await restartApp(device);
    await device.account.unlockWithPin(NEW_PIN);
    expect(getPhaseName(device)).toBe('unlocked');
  });

  it('refuses the old PIN after a change', async () => {
    const device = await createTestAccount(server, { kind });
    await device.account.changePin(TEST_PIN, NEW_PIN);
    await restartApp(device);
    await expect(device.account.unlockWithPin(TEST_PIN)).rejects.toMatchObject({
      code: 'pin_incorrect',
    });
  });

  it('unlocks offline while the app stays open', async () => {
    const device = await createLockedDevice(kind);
    device.platform.connectivity.setOnline(false);
    await device.account.unlockWithPin(TEST_PIN);
    expect(getPhaseName(device)).toBe('unlocked');
  });
});

describe('the PIN lock of a reloaded page', () => {
  it('keeps the wait when its local failure count is erased', async () => {
    const device = await createTestAccount(server, { kind: 'browser' });
    await restartApp(device);
    await enterIncorrectPins(device, 5);
    device.platform.storage.values.delete('account/pin_lockout/v1');
    await restartApp(device);
    await expect(device.account.unlockWithPin(TEST_PIN)).rejects.toMatchObject({
      code: 'pin_locked',
    });
  });

  it('does not count attempts that could not reach the server', async () => {
    const device = await createTestAccount(server, { kind: 'browser' });
    await restartApp(device);
    device.platform.connectivity.setOnline(false);
    await enterIncorrectPins(device, 5);
    device.platform.connectivity.setOnline(true);
    await device.account.unlockWithPin(TEST_PIN);
    expect(getPhaseName(device)).toBe('unlocked');
  });

  it('locks the first tab, with the reason, when a second tab unlocks', async () => {
    const device = await createTestAccount(server, { kind: 'browser' });
    const secondTab = createAccountService(device.dependencies);
    server.addCleanup(secondTab.lockApp);
    await secondTab.unlockWithPin(TEST_PIN);
    expect(getState(device)).toMatchObject({ phase: { name: 'locked' }, closeReason: 'other_tab' });
  });
});

describe('the keychain', () => {
  async function createBiometricDevice() {
    const device = await createTestAccount(server);
    await device.account.enableBiometrics(TEST_PIN, 'Enable');
    device.account.lockApp();
    const { keyStore } = device.platform;
    assert(keyStore !== null);
    return { device, keyStore };
  }

  it('unlocks with biometrics', async () => {
    const { device } = await createBiometricDevice();
    await device.account.unlockWithBiometrics('Unlock');
    expect(getPhaseName(device)).toBe('unlocked');
  });

  it('stops biometric unlock when a new fingerprint is enrolled', async () => {
    const { device, keyStore } = await createBiometricDevice();
    keyStore.biometricValues.clear();
    await device.account.unlockWithBiometrics('Unlock');
    expect(getState(device)).toMatchObject({
      phase: { name: 'locked' },
      biometricStatus: 'invalidated',
    });
  });

  it('resumes biometric unlock once the PIN is entered', async () => {
    const { device, keyStore } = await createBiometricDevice();
    keyStore.biometricValues.clear();
    await device.account.unlockWithBiometrics('Unlock');
    await device.account.unlockWithPin(TEST_PIN, 'Unlock');
    device.account.lockApp();
    await device.account.unlockWithBiometrics('Unlock');
    expect(getPhaseName(device)).toBe('unlocked');
  });

  it('keeps the key and the setting when it fails once', async () => {
    const { device, keyStore } = await createBiometricDevice();
    keyStore.faults.failNextCalls();
    await expect(device.account.unlockWithBiometrics('Unlock')).rejects.toMatchObject({
      code: 'key_store_failed',
    });
    await device.account.unlockWithBiometrics('Unlock');
    expect(getPhaseName(device)).toBe('unlocked');
  });

  it('is emptied after a reinstall that it survived', async () => {
    const { device, keyStore } = await createBiometricDevice();
    device.platform.storage.values.clear();
    await restartApp(device);
    expect([getPhaseName(device), keyStore.values.size, keyStore.biometricValues.size]).toEqual([
      'onboarding',
      0,
      0,
    ]);
  });

  it('is kept when storage cannot be read at launch', async () => {
    const { device } = await createBiometricDevice();
    device.platform.storage.readFaults.failNextCalls();
    await restartApp(device);
    await device.account.unlockWithPin(TEST_PIN);
    expect(getPhaseName(device)).toBe('unlocked');
  });
});

describe('auto-lock', () => {
  async function returnFromBackground(awayMs: number, wallClockChangeMs = 0) {
    const device = await createTestAccount(server, { clock: createManualClock() });
    const { clock, lifecycle } = device.platform;
    lifecycle.setInForeground(false);
    clock.advanceTime(awayMs);
    clock.setTime(clock.getTime() + wallClockChangeMs);
    lifecycle.setInForeground(true);
    return getPhaseName(device);
  }

  it('stays unlocked after less than 5 minutes in the background', async () => {
    expect(await returnFromBackground(5 * MINUTE_MS - 1)).toBe('unlocked');
  });

  it('locks after 5 minutes in the background', async () => {
    expect(await returnFromBackground(5 * MINUTE_MS)).toBe('locked');
  });

  it('is not postponed by moving the clock back', async () => {
    expect(await returnFromBackground(6 * MINUTE_MS, -5 * MINUTE_MS)).toBe('locked');
  });

  it('counts a sleep during which the monotonic clock stopped', async () => {
    expect(await returnFromBackground(0, 5 * MINUTE_MS)).toBe('locked');
  });

  it('makes no exception for an open file picker', async () => {
    const device = await createTestAccount(server);
    const { clock, filePicker, lifecycle } = device.platform;
    jest.spyOn(filePicker, 'pickDocuments').mockReturnValue(new Promise(() => undefined));
    const intake = createDocumentIntakeService(device.dependencies, device.account.state);
    void intake.pickFiles({ userId: device.userId, target: { type: 'vault' } }, 'files');
    lifecycle.setInForeground(false);
    clock.advanceTime(5 * MINUTE_MS);
    lifecycle.setInForeground(true);
    expect(getPhaseName(device)).toBe('locked');
  });
});
