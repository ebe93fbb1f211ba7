/** The release entry on Android and iOS. Debug builds load dev/phone/index.tsx instead. */
import { FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID } from '@env';
import { FEEDBACK_EMAIL, STORE_LISTING_URL, WEB_APP_URL } from '@env/optional';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createNativePersistence } from './src/api/nativePersistence';
import { App } from './src/App';
import { createReleaseServices } from './src/createReleaseServices';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createAppServices } from './src/services/createAppServices';

const settings = {
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
  FIREBASE_APP_ID,
  STORE_LISTING_URL,
  FEEDBACK_EMAIL,
  WEB_APP_URL,
};

const platform = createNativePlatform();

const dependencies = {
  ...platform,
  ...createReleaseServices(settings, createNativePersistence(), platform.connectivity),
};

const services = createAppServices(dependencies);

function Root() {
  return <App dependencies={dependencies} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
