import './global.css';

import { useEffect, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import * as z from 'zod';

import { App } from '../src/App';
import type { AppDependencies } from '../src/appDependencies';
import { createAppServices } from '../src/services/createAppServices';
import { useLanguage } from '../src/store/preferencesStore';
import { useAppTheme } from '../src/theme';

// zod otherwise tries `new Function`, which the content security policy reports as a violation.
z.config({ jitless: true });

/** Tells the browser the language, for screen readers, and the scheme, for its own controls. */
function DocumentAttributes() {
  const language = useLanguage();
  const { dark } = useAppTheme();
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  }, [language, dark]);
  return null;
}

/** Mounts the app in the page's `#root` element, with `overlay` above it. */
export function renderApp(dependencies: AppDependencies, overlay?: ReactNode): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('The page has no element with the id "root"');
  }
  createRoot(rootElement).render(
    <App dependencies={dependencies} services={createAppServices(dependencies)}>
      <DocumentAttributes />
      {overlay}
    </App>,
  );
}
