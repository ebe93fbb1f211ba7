import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AppDependencies } from './appDependencies';
import { createI18n } from './i18n/createI18n';
import type { AppServices } from './services/createAppServices';
import { AppServicesContext, DependenciesContext } from './store/appContext';
import { AppThemeProvider } from './theme/AppThemeProvider';

interface AppProvidersProps extends PropsWithChildren {
  dependencies: AppDependencies;
  services: AppServices;
}

export function AppProviders({ dependencies, services, children }: AppProvidersProps) {
  const { RootProvider } = dependencies.components;
  const { themeMode, language } = useStore(services.preferences.state);
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <DependenciesContext value={dependencies}>
      <AppServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <AppThemeProvider mode={themeMode}>
            <RootProvider>
              <SafeAreaProvider>{children}</SafeAreaProvider>
            </RootProvider>
          </AppThemeProvider>
        </I18nextProvider>
      </AppServicesContext>
    </DependenciesContext>
  );
}
