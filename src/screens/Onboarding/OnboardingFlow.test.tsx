import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createAccountState } from '../../../testing/accountStub';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton, typeText } from '../../../testing/userActions';
import { AppError } from '../../domain/errors';
import { OnboardingFlow } from './OnboardingFlow';

const EMAIL = 'meera@example.com';
const PHRASE = `${'abandon '.repeat(23)}art`;
const TICKET = { email: EMAIL, token: 'first', hasAccount: true };

async function openEmailStep() {
  const account = {
    state: createAccountState({ profile: null, biometricSensor: 'fingerprint' }),
    createRecoveryWords: () => PHRASE.split(' '),
    findPhraseError: () => null,
    requestCode: jest.fn().mockResolvedValue(undefined),
    verifyCode: jest.fn().mockResolvedValue(TICKET),
    restoreAccount: jest.fn().mockResolvedValue({ userId: 'meera' }),
    setUpDevice: jest.fn().mockResolvedValue(undefined),
  };
  renderWithProviders(<OnboardingFlow />, { services: { account } });
  await screen.findByText('Next');
  await pressButton('Continue with email');
  await typeText('Email address', EMAIL);
  return account;
}

async function openRestoreStep() {
  const account = await openEmailStep();
  await pressButton('Email me a code');
  await typeText('6-digit code', '123 456');
  return account;
}

afterEach(() => jest.restoreAllMocks());

describe('OnboardingFlow', () => {
  it('offers a retry when the code request times out', async () => {
    const { requestCode } = await openEmailStep();
    requestCode.mockRejectedValueOnce(new AppError('timeout', 'No reply'));
    await pressButton('Email me a code');
    await pressButton('Retry');
    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  it("returns to the typed address on Android's Back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openEmailStep();
    await pressButton('Email me a code');
    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  });

  it('reads a code that is typed in Devanagari digits', async () => {
    const { verifyCode } = await openEmailStep();
    await pressButton('Email me a code');
    await typeText('6-digit code', '१२३ ४५६');
    expect(verifyCode).toHaveBeenCalledWith(EMAIL, '123456');
  });

  it('completes the word being typed from a suggestion', async () => {
    await openRestoreStep();
    await typeText('Recovery phrase', 'legal Winn');
    await pressButton('winner');
    expect(screen.getByLabelText('Recovery phrase')).toHaveProp('value', 'legal winner ');
  });

  it('names a misspelt word before the phrase is submitted', async () => {
    await openRestoreStep();
    await typeText('Recovery phrase', 'legal winner thnak ye');
    expect(screen.getByText(/Word 3, “thnak”, isn’t a recovery word/)).toBeOnTheScreen();
  });

  it('keeps the typed phrase while an expired ticket is renewed', async () => {
    const { restoreAccount, verifyCode } = await openRestoreStep();
    restoreAccount.mockRejectedValueOnce(new AppError('sign_in_expired', 'Expired'));
    verifyCode.mockResolvedValueOnce({ ...TICKET, token: 'second' });
    await typeText('Recovery phrase', PHRASE);
    await pressButton('Continue');
    await pressButton('Send a new code');
    await typeText('6-digit code', '654321');
    await waitFor(() => expect(screen.queryAllByLabelText('6-digit code').length).toBe(0));
    await pressButton('Continue');
    expect(restoreAccount).toHaveBeenLastCalledWith({ ...TICKET, token: 'second' }, PHRASE);
  });

  it('enables biometrics when the offer is accepted', async () => {
    const { setUpDevice } = await openRestoreStep();
    await typeText('Recovery phrase', PHRASE);
    await pressButton('Continue');
    for (const digit of '135790135790') {
      await pressButton(digit);
    }
    await pressButton('Turn on');
    expect(setUpDevice).toHaveBeenCalledWith({ userId: 'meera' }, '135790', expect.any(String));
  });
});
