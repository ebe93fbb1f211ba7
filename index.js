/** The release entry on Android and iOS. Debug builds load dev/phone/index.tsx instead. */
import { FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID } from '@env';
import { FEEDBACK_EMAIL, STORE_LISTING_URL, WEB_APP_URL } from '@env/optional';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { version as appVersion } from './package.json';
import { createFirebaseApi } from './src/api/firebaseApi';
import { parseFirebaseConfig } from './src/api/firebaseConfig';
import { createNativePersistence } from './src/api/nativePersistence';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createBillingService } from './src/services/billing/createBillingService';

const api = createFirebaseApi({
  config: parseFirebaseConfig({ FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_APP_ID }),
  persistence: createNativePersistence(),
});

const dependencies = {
  ...createNativePlatform(),
  config: {
    appVersion,
    storeListingUrl: STORE_LISTING_URL ?? null,
    feedbackEmail: FEEDBACK_EMAIL ?? null,
    webAppUrl: WEB_APP_URL ?? null,
  },
  api,
  billing: createBillingService(api, null),
};

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
