import type { PropsWithChildren } from 'react';

import type { AppDependencies } from './appDependencies';
import { AppProviders } from './AppProviders';
import { ToastHost } from './components/feedback/Toast';
import { PrivacyCover } from './components/layout/SplashView';
import { AppRoot } from './navigation/AppRoot';
import type { AppServices } from './services/createAppServices';

/** `children` are an entry point's own additions, rendered inside the app's providers. */
interface AppProps extends PropsWithChildren {
  dependencies: AppDependencies;
  /** Created once per process. Android remounts the app whenever it recreates the activity. */
  services: AppServices;
}

export function App({ dependencies, services, children }: AppProps) {
  return (
    <AppProviders dependencies={dependencies} services={services}>
      <AppRoot />
      <ToastHost />
      {children}
      <PrivacyCover />
    </AppProviders>
  );
}
