import { parseFirebaseConfig } from './firebaseConfig';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'sandook',
  FIREBASE_APP_ID: 'app',
};

test('trims the settings', () => {
  const config = parseFirebaseConfig({ ...SETTINGS, FIREBASE_PROJECT_ID: ' sandook ' });

  expect(config).toEqual({ apiKey: 'key', projectId: 'sandook', appId: 'app' });
});

test.each([undefined, '', ' '])('names a setting whose value is %j', value => {
  expect(() => parseFirebaseConfig({ ...SETTINGS, FIREBASE_APP_ID: value })).toThrow(
    'FIREBASE_APP_ID',
  );
});
