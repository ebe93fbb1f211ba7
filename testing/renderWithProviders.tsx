import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { AppDependencies } from '../src/appDependencies';
import { AppProviders } from '../src/AppProviders';
import { ToastHost } from '../src/components/feedback/Toast';
import type { AppServices } from '../src/services/createAppServices';
import { createPreferencesService } from '../src/services/preferences/createPreferencesService';
import type { VaultSession } from '../src/services/session/vaultSession';
import { VaultSessionContext } from '../src/store/appContext';
import { createFakePlatform } from './fakes/fakePlatform';

/** A test supplies only the members that its component uses. */
type PartialMembers<Container> = {
  [Name in keyof Container]?: Partial<Container[Name]> | Container[Name];
};

interface RenderOptions {
  dependencies?: PartialMembers<AppDependencies>;
  services?: PartialMembers<AppServices>;
  session?: PartialMembers<VaultSession>;
}

export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const dependencies = {
    ...createFakePlatform(),
    haptics: { playFeedback: jest.fn() },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    screenPrivacy: { blockScreenshots: () => jest.fn() },
    ...options.dependencies,
    components: {
      RootProvider: Fragment,
      FormScrollView: ScrollView,
      KeyboardStickyView: Fragment,
      FocusScope: Fragment,
      KeyboardAvoidingView: View,
      ...options.dependencies?.components,
    },
  } as AppDependencies;
  const services = {
    preferences: createPreferencesService(dependencies),
    ...options.services,
  } as AppServices;

  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders dependencies={dependencies} services={services}>
        <VaultSessionContext value={(options.session ?? null) as VaultSession | null}>
          <NavigationContainer>{children}</NavigationContainer>
        </VaultSessionContext>
        <ToastHost />
      </AppProviders>
    );
  }

  return render(element, { wrapper: Providers });
}
