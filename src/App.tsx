import { useState, type PropsWithChildren } from 'react';

import type { AppDependencies } from './appDependencies';
import { AppProviders } from './AppProviders';
import { ToastHost } from './components/feedback/Toast';
import { PrivacyCover } from './components/layout/SplashView';
import { AppRoot } from './navigation/AppRoot';
import { createAppServices } from './services/createAppServices';

/** `children` are an entry point's own additions, rendered inside the app's providers. */
interface AppProps extends PropsWithChildren {
  dependencies: AppDependencies;
}

export function App({ dependencies, children }: AppProps) {
  const [services] = useState(() => createAppServices(dependencies));
  return (
    <AppProviders dependencies={dependencies} services={services}>
      <AppRoot />
      <ToastHost />
      {children}
      <PrivacyCover />
    </AppProviders>
  );
}
