import type { Persistence } from 'firebase/auth';

import { version } from '../package.json';
import { createFirebaseApi } from '../src/api/firebaseApi';
import type { AppDependencies } from '../src/appDependencies';
import type { Connectivity } from '../src/platform/types';
import { devStoreClient } from './billing/fakeStoreClient';
import { recordVerifiedCodes } from './controls/verifiedCode';
import type { LocalEnvironment } from './localEnvironment';
import { fakeReviewPrompt } from './rating/FakeReviewPrompt';

/** What both dev entries hand to the app in addition to their platform's adapters. */
export function createDevServices(
  environment: LocalEnvironment,
  persistence: Persistence,
  connectivity: Connectivity,
): Pick<AppDependencies, 'config' | 'api' | 'storeClient' | 'reviewPrompt'> {
  const api = createFirebaseApi({
    config: environment.firebaseConfig,
    persistence,
    connectivity,
    emulators: environment,
  });
  return {
    config: {
      appVersion: version,
      storeListingUrl: 'https://store.sandook.test/listing',
      feedbackEmail: 'feedback@sandook.test',
      webAppUrl: environment.webUrl,
    },
    api: recordVerifiedCodes(api),
    storeClient: devStoreClient,
    reviewPrompt: fakeReviewPrompt,
  };
}
