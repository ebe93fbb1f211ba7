import { screen, waitFor, within } from '@testing-library/react-native';

import { parseSignInCode } from '../../dev/inbox/inboxClient';
import { TEST_PIN } from '../../dev/testLogins';
import { MINUTE_MS } from '../../src/domain/primitives';
import { createTestItemContent } from '../../testing/itemFactory';
import { fakePhone } from '../../testing/phone/fakePhone';
import {
  createPhoneDependencies,
  launchApp,
  launchUnlockedApp,
  setUpPhoneServer,
  signInPhone,
  waitForVaultHome,
} from '../../testing/phone/phoneApp';
import {
  enterPin,
  leaveAndReturn,
  openNewItemEditor,
  pressButton,
  typeText,
} from '../../testing/phone/userActions';
import { createTestEmail } from '../../testing/server/accountRecord';
import { createTestAccount, restoreTestAccount } from '../../testing/server/testDevice';
import { addItems } from '../../testing/server/vaultScenarios';

const LOCK_TITLE = 'Welcome back, Meera';

const server = setUpPhoneServer();

async function verifyEmail(email: string) {
  await pressButton('Continue with email');
  await typeText('Email address', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  const message = server.sentMail.filter(({ to }) => to === email).at(-1);
  await typeText('6-digit code', (message && parseSignInCode(message)) ?? '');
}

async function choosePin() {
  await enterPin(TEST_PIN);
  await screen.findByText('Enter it again');
  await enterPin(TEST_PIN);
}

async function readAndConfirmWords(): Promise<string[]> {
  const cells = await screen.findAllByRole('listitem');
  const words = cells.map(cell => String(within(cell).getByText(/^[a-z]+$/).props.children));
  await pressButton('I’ve written them down');
  for (const field of await screen.findAllByLabelText(/^Word \d+$/)) {
    const label = String(field.props['aria-label']);
    await typeText(label, words[Number(label.replace(/\D/g, '')) - 1] ?? '');
  }
  await pressButton('Open my vault');
  return words;
}

async function launchWithBiometrics() {
  const owner = await createTestAccount(server);
  const dependencies = await signInPhone(server, owner, { usesBiometrics: true });
  fakePhone.biometrics.promptTitles = [];
  return () => launchApp(server, dependencies);
}

describe('onboarding', () => {
  it('creates an account that a browser can open with the recovery phrase', async () => {
    const email = createTestEmail();
    launchApp(server, createPhoneDependencies(server));

    await verifyEmail(email);
    await pressButton('Create my account');
    await typeText('Your name', 'Meera');
    await pressButton('Continue');
    await choosePin();
    await pressButton('Turn on');
    const recoveryPhrase = (await readAndConfirmWords()).join(' ');
    await waitForVaultHome();

    const login = { email, displayName: 'Meera', recoveryPhrase };
    const browser = await restoreTestAccount(server, login, { kind: 'browser' });
    expect(browser.account.state.getState().phase.name).toBe('unlocked');
  });

  it('shows the records of an account that was created in a browser', async () => {
    const owner = await createTestAccount(server, { kind: 'browser' });
    await addItems(owner, [createTestItemContent({ payload: { title: 'दादी का खाता' } })]);
    launchApp(server, createPhoneDependencies(server));

    await verifyEmail(owner.email);
    await typeText('Recovery phrase', owner.recoveryPhrase);
    await pressButton('Continue');
    await choosePin();
    await pressButton('Not now');

    expect(await screen.findByText('दादी का खाता')).toBeOnTheScreen();
  });
});

describe('biometric unlock', () => {
  it('prompts at launch and opens the vault', async () => {
    const launch = await launchWithBiometrics();

    launch();

    await waitForVaultHome();
    expect(fakePhone.biometrics.promptTitles).toEqual(['Open Sandook']);
  });

  it('stays locked when the prompt is cancelled', async () => {
    const launch = await launchWithBiometrics();
    fakePhone.biometrics.promptErrorCode = 'E_AUTH_CANCELED';

    launch();

    await waitFor(() => expect(fakePhone.biometrics.promptTitles).toHaveLength(1));
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('asks for the PIN after a new fingerprint is enrolled', async () => {
    const launch = await launchWithBiometrics();
    fakePhone.biometrics.hasEnrollmentChanged = true;

    launch();

    expect(await screen.findByText(/fingerprints or face on this phone changed/)).toBeOnTheScreen();
  });
});

describe('returning from the background', () => {
  it('stays unlocked after 4 minutes', async () => {
    await launchUnlockedApp(server, await createTestAccount(server));

    await leaveAndReturn(4 * MINUTE_MS);

    expect(screen.getByRole('tab', { name: 'Vault' })).toBeOnTheScreen();
  });

  it('stays unlocked when the system recreates the activity', async () => {
    const app = await launchUnlockedApp(server, await createTestAccount(server));

    app.recreateActivity();

    expect(await screen.findByRole('tab', { name: 'Vault' })).toBeOnTheScreen();
  });

  it('locks after 5 minutes and reopens the unsaved editor after the PIN', async () => {
    await launchUnlockedApp(server, await createTestAccount(server));
    await openNewItemEditor('Bank account');
    await typeText('Title', 'Half-typed title');

    await leaveAndReturn(5 * MINUTE_MS);
    await screen.findByText(LOCK_TITLE);
    await enterPin(TEST_PIN);

    expect(await screen.findByDisplayValue('Half-typed title')).toBeOnTheScreen();
  });
});
