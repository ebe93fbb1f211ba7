import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hideMessage } from 'react-native-flash-message';
import { useStore } from 'zustand';

import { joinParts } from '../domain/text';
import { OfflineContext } from '../hooks/useIsOffline';
import { AddDocumentSheet } from '../screens/Documents/intake/AddDocumentSheet';
import { useVaultSession } from '../store/appContext';
import { useAppTheme } from '../theme';
import { linking } from './linking';
import type { NavigationStateCache } from './navigationStateCache';
import { RootNavigator } from './RootNavigator';
import { runIfSharedVaultsComeFirst } from './startScreen';
import { useFailedMutationPrompt } from './useFailedMutationPrompt';
import { useRatingPromptSignals } from './useRatingPromptSignals';

function useNavigationTheme() {
  const { dark, colors } = useAppTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
    }),
    [dark, colors],
  );
}

export function UnlockedApp({ stateCache }: { stateCache: NavigationStateCache }) {
  const { t } = useTranslation();
  const session = useVaultSession();
  const navigationRef = useNavigationContainerRef();
  const isOffline = useStore(session.sync.state, state => state.isOffline);
  const [initialState] = useState(stateCache.getState);
  useRatingPromptSignals(navigationRef);
  useFailedMutationPrompt(navigationRef);

  // A toast can name a record, so it must not outlive the session.
  useEffect(() => () => hideMessage(), []);

  function openSharedWithMe() {
    if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Vault') {
      navigationRef.navigate('Tabs', { screen: 'Family', params: { section: 'shared_with_me' } });
    }
  }

  function handleReady() {
    const isRestored = stateCache.hasSavedState();
    stateCache.saveState(navigationRef.getRootState());
    if (!isRestored) {
      runIfSharedVaultsComeFirst(session, openSharedWithMe);
    }
  }

  function formatPageTitle(routeName: string | undefined) {
    const pageName = t(`navigation.pages.${routeName}`, { defaultValue: '' });
    return joinParts([pageName, t('common.appName')]);
  }

  return (
    <OfflineContext value={isOffline}>
      <NavigationContainer
        ref={navigationRef}
        theme={useNavigationTheme()}
        linking={linking}
        documentTitle={{ formatter: (_options, route) => formatPageTitle(route?.name) }}
        initialState={initialState}
        onReady={handleReady}
        onStateChange={stateCache.saveState}
      >
        <RootNavigator />
        <AddDocumentSheet />
      </NavigationContainer>
    </OfflineContext>
  );
}
