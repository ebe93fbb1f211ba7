import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStepStack } from '../../../hooks/useStepStack';
import type { SignedInAccount, SignInTicket } from '../../../services/account/accountTypes';
import { useAccountActions, useAccountStore } from '../../../store/accountStore';
import { useLanguage } from '../../../store/preferencesStore';

export type OnboardingStep =
  | 'intro'
  | 'forgotPin'
  | 'email'
  | 'code'
  | 'restore'
  | 'newAccount'
  | 'startAgain'
  | 'displayName'
  | 'pin'
  | 'biometrics'
  | 'phrase'
  | 'confirmWords';

/** Held in memory only. A new account reaches the server when its words have been confirmed. */
interface Draft {
  email: string;
  ticket: SignInTicket | null;
  /** Set once a recovery phrase has opened an existing account. */
  restoredAccount: SignedInAccount | null;
  supersedesAccount: boolean;
  displayName: string;
  pin: string;
  usesBiometrics: boolean;
  words: string[];
}

export type Onboarding = ReturnType<typeof useOnboarding>;

/** The order of the steps of a sign-up, a second device and Forgot PIN. */
export function useOnboarding() {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccountActions();
  const profile = useAccountStore(state => state.profile);
  const hasSensor = useAccountStore(state => state.biometricSensor !== null);
  const [isPinReset] = useState(profile !== null);
  const stack = useStepStack<OnboardingStep>(
    isPinReset ? 'forgotPin' : 'intro',
    isPinReset ? account.cancelPinReset : undefined,
  );
  const [draft, setDraft] = useState(() => createDraft(profile?.email ?? ''));

  function createDraft(email: string): Draft {
    return {
      email,
      ticket: null,
      restoredAccount: null,
      supersedesAccount: false,
      displayName: profile?.displayName ?? '',
      pin: '',
      usesBiometrics: false,
      words: account.createRecoveryWords(),
    };
  }

  function advanceToStep(step: OnboardingStep, changes: Partial<Draft> = {}) {
    setDraft({ ...draft, ...changes });
    stack.pushStep(step);
  }

  function getTicket(): SignInTicket {
    if (draft.ticket === null) {
      throw new Error(`Step ${stack.step} was reached without a ticket`);
    }
    return draft.ticket;
  }

  function setUpDevice(signedInAccount: SignedInAccount, { pin, usesBiometrics }: Draft) {
    const promptTitle = usesBiometrics ? t('account.biometrics.enablePrompt') : undefined;
    return account.setUpDevice(signedInAccount, pin, promptTitle);
  }

  async function finishDeviceChoices(choices: Partial<Draft>) {
    if (draft.restoredAccount === null) {
      advanceToStep('phrase', choices);
    } else {
      await setUpDevice(draft.restoredAccount, { ...draft, ...choices });
    }
  }

  return {
    ...stack,
    draft,

    async submitEmail(email: string) {
      await account.requestCode(email, language);
      // The same address keeps its words, which the user may already have written down.
      advanceToStep('code', email === draft.email ? {} : createDraft(email));
    },

    resendCode: () => account.requestCode(draft.email, language),

    /** Replaces an expired ticket without leaving the current step. */
    async renewTicket(code: string) {
      setDraft({ ...draft, ticket: await account.verifyCode(draft.email, code) });
    },

    async submitCode(code: string) {
      const ticket = await account.verifyCode(draft.email, code);
      setDraft({ ...draft, ticket });
      stack.replaceStep(ticket.hasAccount ? 'restore' : 'newAccount');
    },

    async submitRecoveryPhrase(recoveryPhrase: string) {
      const restoredAccount = await account.restoreAccount(getTicket(), recoveryPhrase);
      advanceToStep('pin', { restoredAccount });
    },

    startRegistration: (supersedesAccount: boolean) =>
      advanceToStep('displayName', { supersedesAccount, restoredAccount: null }),

    submitDisplayName: (displayName: string) => advanceToStep('pin', { displayName }),

    async submitPin(pin: string) {
      return hasSensor ? advanceToStep('biometrics', { pin }) : finishDeviceChoices({ pin });
    },

    submitBiometricChoice: (usesBiometrics: boolean) => finishDeviceChoices({ usesBiometrics }),

    async registerAccount() {
      const signedInAccount = await account.registerAccount({
        ticket: getTicket(),
        displayName: draft.displayName,
        recoveryPhrase: draft.words.join(' '),
        supersedesAccount: draft.supersedesAccount,
      });
      await setUpDevice(signedInAccount, draft);
    },
  };
}
