import { useState } from 'react';

import { useAppServices, useDependencies } from '../../src/store/appContext';
import { TEST_LOGINS, TEST_PIN, type TestLogin } from '../testLogins';
import { DevButton, DevButtonRow, DevSection, DevText } from './controlParts';
import { signInAsTestLogin } from './signInAsTestLogin';

interface TestLoginControlsProps {
  inboxUrl: string;
  onSignedIn(): void;
}

export function TestLoginControls({ inboxUrl, onSignedIn }: TestLoginControlsProps) {
  const { account } = useAppServices();
  const { clipboard } = useDependencies();
  const [isBusy, setIsBusy] = useState(false);
  const [statusText, setStatusText] = useState(
    `Each replaces this device's account. The PIN is ${TEST_PIN}.`,
  );

  function signIn(login: TestLogin): void {
    setIsBusy(true);
    setStatusText(`Signing in as ${login.displayName}…`);
    signInAsTestLogin(account, inboxUrl, login).then(onSignedIn, (error: Error) => {
      setIsBusy(false);
      setStatusText(error.message);
    });
  }

  return (
    <DevSection title="Test logins">
      <DevText>{statusText}</DevText>
      {!isBusy &&
        Object.values(TEST_LOGINS).map(login => (
          <DevButtonRow key={login.email}>
            <DevButton label={`Sign in as ${login.displayName}`} onPress={() => signIn(login)} />
            <DevButton
              label="Copy phrase"
              onPress={() => void clipboard.copyText(login.recoveryPhrase)}
            />
            <DevText>
              {login.email} · {login.description}
            </DevText>
          </DevButtonRow>
        ))}
    </DevSection>
  );
}
