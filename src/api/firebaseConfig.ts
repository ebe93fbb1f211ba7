export interface FirebaseConfig {
  apiKey: string;
  projectId: string;
  appId: string;
}

type SettingName = 'FIREBASE_API_KEY' | 'FIREBASE_PROJECT_ID' | 'FIREBASE_APP_ID';

/** Throws an error that names the first missing setting. */
export function parseFirebaseConfig(
  settings: Partial<Record<SettingName, string | undefined>>,
): FirebaseConfig {
  function readSetting(name: SettingName): string {
    const value = settings[name]?.trim();
    if (!value) {
      throw new Error(`The setting ${name} is missing. Add it to .env; see .env.example.`);
    }
    return value;
  }
  return {
    apiKey: readSetting('FIREBASE_API_KEY'),
    projectId: readSetting('FIREBASE_PROJECT_ID'),
    appId: readSetting('FIREBASE_APP_ID'),
  };
}

/** Where the Firebase emulators listen. */
export interface EmulatorAddresses {
  host: string;
  ports: { auth: number; firestore: number; functions: number };
}
