/** The names of everything that the app keeps in the phone's keychain. */
export const KEY_STORE_ENTRIES = {
  deviceSecret: 'device_secret.v1',
  biometricSecrets: 'biometric_secrets.v1',
  pinLockout: 'pin_lockout.v1',
} as const;
