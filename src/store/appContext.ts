import { createContext, useContext, type Context } from 'react';

import type { AppDependencies } from '../appDependencies';
import type { AppServices } from '../services/createAppServices';
import type { VaultSession } from '../services/session/vaultSession';

export const DependenciesContext = createContext<AppDependencies | null>(null);
export const AppServicesContext = createContext<AppServices | null>(null);
export const VaultSessionContext = createContext<VaultSession | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

/** Available only while the account phase is `unlocked`. */
export function useVaultSession(): VaultSession {
  return useRequiredContext(VaultSessionContext, 'VaultSessionContext');
}
