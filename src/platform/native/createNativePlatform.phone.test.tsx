import { fakePhone } from '../../../testing/phone/fakePhone';
import { setAppState, setPhoneConnected } from '../../../testing/phone/fakeSystemModules';
import { createKeyPair, deriveAccountKeys } from '../../crypto/accountKeys';
import { createWebCryptoProvider } from '../web/cryptoProvider';
import { createNativePlatform } from './createNativePlatform';

const platform = createNativePlatform();

describe('crypto', () => {
  const { crypto } = platform;

  test('derives the same Argon2id output as the browser', async () => {
    const parameters = {
      password: crypto.encodeUtf8('482913'),
      salt: new Uint8Array(16).fill(7),
      memoryKib: 64,
      passCount: 2,
      outputLength: 32,
    };

    expect(await crypto.deriveArgon2id(parameters)).toEqual(
      await createWebCryptoProvider().deriveArgon2id(parameters),
    );
  });

  test('opens a key pair that the browser created', async () => {
    const entropy = crypto.getRandomBytes(32);
    const keyPair = await createKeyPair(createWebCryptoProvider(), entropy);

    const keys = await deriveAccountKeys(crypto, entropy, keyPair.wrapped_private_key);

    expect(keys.publicKey).toBe(keyPair.public_key);
  });

  test('decodes only the bytes of a view as UTF-8', () => {
    expect(crypto.decodeUtf8(crypto.encodeUtf8('[₹ संदूक]').subarray(1, -1))).toBe('₹ संदूक');
  });

  test('encodes only the bytes of a view as base64', () => {
    expect(crypto.encodeBase64(Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4))).toBe('AQID');
  });
});

describe('storage', () => {
  test('returns stored values, and null for removed ones', async () => {
    await platform.storage.setMany({ first: '1', second: '2' });
    await platform.storage.removeMany(['second']);

    expect(await platform.storage.getMany(['first', 'second'])).toEqual({
      first: '1',
      second: null,
    });
  });

  test('rejects with storage_failed when the disk is full', async () => {
    fakePhone.isDiskFull = true;

    await expect(platform.storage.setMany({ first: '1' })).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });
});

describe('connectivity', () => {
  afterEach(() => setPhoneConnected(true));

  test('reports each change once', () => {
    const listener = jest.fn();
    const unsubscribe = platform.connectivity.subscribe(listener);

    [false, false, true].forEach(setPhoneConnected);
    unsubscribe();

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('treats an unknown state as online', () => {
    [false, null].forEach(setPhoneConnected);

    expect(platform.connectivity.isOnline()).toBe(true);
  });
});

test('reports the background, but not a system prompt, as leaving the foreground', () => {
  const listener = jest.fn();
  const unsubscribe = platform.lifecycle.subscribe(listener);

  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(setAppState);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('takes the monotonic time from the clock that counts deep sleep', () => {
  jest.spyOn(Date, 'now').mockReturnValue(fakePhone.bootTime + 42);

  expect(platform.clock.getMonotonicTime()).toBe(42);
});

test('blocks screenshots until the last block is released', () => {
  const releaseFirst = platform.screenPrivacy.blockScreenshots();
  const releaseSecond = platform.screenPrivacy.blockScreenshots();

  releaseFirst();
  expect(fakePhone.areScreenshotsBlocked).toBe(true);
  releaseSecond();
  expect(fakePhone.areScreenshotsBlocked).toBe(false);
});

test('lists the device languages in order', () => {
  expect(platform.deviceLanguages).toEqual(['en-IN', 'hi-IN']);
});

test('copies text', async () => {
  await platform.clipboard.copyText('1234 5678');

  expect(fakePhone.clipboardText).toBe('1234 5678');
});

test('plays the system haptic for an error', () => {
  platform.haptics.playFeedback('error');

  expect(fakePhone.hapticTypes).toEqual(['notificationError']);
});

test('requests a store review', async () => {
  await platform.reviewPrompt?.requestReview();

  expect(fakePhone.reviewRequestCount).toBe(1);
});

test('sends a page to the print dialog', async () => {
  await platform.printer.printHtml('<p>₹</p>', 'Summary');

  expect(fakePhone.printJobs).toEqual([{ html: '<p>₹</p>', jobName: 'Summary' }]);
});
