import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { PrivacyCover } from '../../components/layout/SplashView';
import { useOverlayRegistration } from '../../hooks/useIsOverlayOpen';
import { useAccountActions } from '../../store/accountStore';
import { CurrentPinEntry } from './components/CurrentPinEntry';
import { useBiometricKey } from './hooks/useBiometricKey';

interface PromptProps {
  isVisible: boolean;
  /** Says what the user is about to allow. */
  message: string;
  onCancel: () => void;
}

interface PinPromptProps extends PromptProps {
  /** Passes the PIN to an account action that checks it, then hides the prompt. */
  onSubmit: (pin: string) => Promise<unknown>;
}

interface IdentityPromptProps extends PromptProps {
  onConfirmed: () => void;
}

function PromptModal({ isVisible, onCancel, children }: PropsWithChildren<PromptProps>) {
  const { t } = useTranslation();
  useOverlayRegistration(isVisible);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('account.pin.enterTitle')}
      visible={isVisible}
      onRequestClose={onCancel}
    >
      {children}
      <PrivacyCover />
    </Modal>
  );
}

/** Asks for the PIN alone, over the current screen. */
export function PinPrompt(props: PinPromptProps) {
  const { t } = useTranslation();
  return (
    <PromptModal {...props}>
      <CurrentPinEntry
        title={t('account.pin.enterTitle')}
        message={props.message}
        onSubmit={props.onSubmit}
        onBack={props.onCancel}
      />
    </PromptModal>
  );
}

function IdentityCheck({ message, onConfirmed, onCancel }: IdentityPromptProps) {
  const { t } = useTranslation();
  const { verifyPin, verifyBiometrics } = useAccountActions();
  const biometricKey = useBiometricKey(async () => {
    if (await verifyBiometrics(message)) {
      onConfirmed();
    }
  });
  return (
    <CurrentPinEntry
      title={t('account.pin.enterTitle')}
      message={message}
      onSubmit={pin => verifyPin(pin).then(onConfirmed)}
      onBack={onCancel}
      biometricKey={biometricKey}
    />
  );
}

/** Asks for the PIN or biometrics, over the current screen. */
export function IdentityPrompt(props: IdentityPromptProps) {
  return (
    <PromptModal {...props}>
      <IdentityCheck {...props} />
    </PromptModal>
  );
}
