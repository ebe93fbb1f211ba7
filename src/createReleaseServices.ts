import type { Persistence } from 'firebase/auth';

import { version } from '../package.json';
import { createFirebaseApi } from './api/firebaseApi';
import { parseFirebaseConfig } from './api/firebaseConfig';
import type { AppDependencies } from './appDependencies';
import type { Connectivity } from './platform/types';

/** The settings of `.env.example`. */
export interface ReleaseSettings {
  FIREBASE_API_KEY?: string;
  FIREBASE_PROJECT_ID?: string;
  FIREBASE_APP_ID?: string;
  STORE_LISTING_URL?: string;
  FEEDBACK_EMAIL?: string;
  WEB_APP_URL?: string;
}

/** What a release entry hands to the app in addition to its platform's adapters. */
export function createReleaseServices(
  settings: ReleaseSettings,
  persistence: Persistence,
  connectivity: Connectivity,
): Pick<AppDependencies, 'config' | 'api' | 'storeClient'> {
  const api = createFirebaseApi({
    config: parseFirebaseConfig(settings),
    persistence,
    connectivity,
  });
  return {
    config: {
      appVersion: version,
      storeListingUrl: settings.STORE_LISTING_URL?.trim() || null,
      feedbackEmail: settings.FEEDBACK_EMAIL?.trim() || null,
      webAppUrl: settings.WEB_APP_URL?.trim() || null,
    },
    api,
    storeClient: null,
  };
}
