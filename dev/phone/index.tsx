/** The entry of debug builds on Android and iOS. It talks to the servers of `npm run dev`. */
import { AppRegistry, NativeModules, type TurboModule } from 'react-native';

import { name as appName } from '../../app.json';
import { createNativePersistence } from '../../src/api/nativePersistence';
import { App } from '../../src/App';
import { createNativePlatform } from '../../src/platform/native/createNativePlatform';
import { createAppServices } from '../../src/services/createAppServices';
import { DevControls } from '../controls/DevControls';
import { createDevServices } from '../createDevServices';
import { createLocalEnvironment } from '../localEnvironment';
import { FakeReviewPrompt, fakeReviewPrompt } from '../rating/FakeReviewPrompt';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/**
 * The emulators run on the computer that serves the bundle. Its address is 10.0.2.2 in Android's
 * emulator, localhost in the iOS simulator or over USB on Android, and a LAN address on an iPhone.
 */
function getMetroHost(): string {
  const { scriptURL } = (NativeModules.SourceCode as SourceCodeModule).getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
  if (host === undefined) {
    throw new Error(`The bundle came from ${scriptURL}, not from Metro. Run "npm run metro".`);
  }
  return host === 'localhost' ? '127.0.0.1' : host;
}

const environment = createLocalEnvironment(0, getMetroHost());

const platform = createNativePlatform();

const dependencies = {
  ...platform,
  ...createDevServices(environment, createNativePersistence(), platform.connectivity),
  reviewPrompt: fakeReviewPrompt,
};

const services = createAppServices(dependencies);

function Root() {
  return (
    <App dependencies={dependencies} services={services}>
      <DevControls environment={environment} />
      <FakeReviewPrompt />
    </App>
  );
}

AppRegistry.registerComponent(appName, () => Root);
