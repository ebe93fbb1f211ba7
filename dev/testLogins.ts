import { encodeRecoveryWords } from '../src/crypto/recoveryPhrase';

export const TEST_PIN = '135790';

export interface TestLogin {
  displayName: string;
  email: string;
  recoveryPhrase: string;
}

/** The recovery phrase follows from `email`, so it is the same on every machine. */
function createTestLogin(displayName: string, email: string, description: string) {
  const entropy = Uint8Array.from(
    { length: 32 },
    (_value, index) => email.charCodeAt(index % email.length) * (index + 7),
  );
  const recoveryPhrase = encodeRecoveryWords(entropy).join(' ');
  return { displayName, email, description, recoveryPhrase };
}

/** The accounts that `npm run dev` seeds. */
export const TEST_LOGINS = {
  owner: createTestLogin('Meera Sharma', 'meera@example.com', 'Owner with a full Premium vault'),
  trustedPerson: createTestLogin('Arjun Sharma', 'arjun@example.com', "Meera's trusted person"),
  newUser: createTestLogin('Kavya Nair', 'kavya@example.com', 'New account with an empty vault'),
};
