import type { ServiceDependencies } from '../appDependencies';
import { createAccountService } from './account/createAccountService';
import { createBackupFileService } from './backup/backupFileService';
import { createDocumentIntakeService } from './documents/documentIntakeService';
import { createPreferencesService } from './preferences/createPreferencesService';

/** Builds the services that live as long as the app, whether it is locked or not. */
export function createAppServices(dependencies: ServiceDependencies) {
  const account = createAccountService(dependencies);
  const backupFile = createBackupFileService(dependencies, account.state);
  const documentIntake = createDocumentIntakeService(dependencies, account.state);
  const preferences = createPreferencesService(dependencies);
  void preferences.loadPreferences();
  return { account, backupFile, documentIntake, preferences };
}

export type AppServices = ReturnType<typeof createAppServices>;
