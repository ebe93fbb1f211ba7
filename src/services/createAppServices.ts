import type { ServiceDependencies } from '../appDependencies';
import { createAccountService } from './account/accountService';
import { createPreferencesService } from './preferences/createPreferencesService';

/** Builds the services that live as long as the app, whether it is locked or not. */
export function createAppServices(dependencies: ServiceDependencies) {
  const account = createAccountService(dependencies);
  const preferences = createPreferencesService(dependencies);
  void preferences.loadPreferences();
  return { account, preferences };
}

export type AppServices = ReturnType<typeof createAppServices>;
