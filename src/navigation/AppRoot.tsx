import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';

import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { SplashView } from '../components/layout/SplashView';
import { LockScreen } from '../screens/Lock/LockScreen';
import { OnboardingFlow } from '../screens/Onboarding/OnboardingFlow';
import { useAppServices, VaultSessionContext } from '../store/appContext';
import { usePreferences } from '../store/preferencesStore';
import { useAppTheme } from '../theme';
import { createNavigationStateCache } from './navigationStateCache';
import { UnlockedApp } from './UnlockedApp';

/** Shows what the account's phase calls for. Locking unmounts every screen that holds records. */
export function AppRoot() {
  const theme = useAppTheme();
  const { phase, profile } = useStore(useAppServices().account.state);
  const arePreferencesLoaded = usePreferences(state => state.isLoaded);
  const [stateCache] = useState(createNavigationStateCache);
  const phaseName = arePreferencesLoaded ? phase.name : 'loading';
  const isSignedOut = phase.name === 'onboarding' && profile === null;
  const hasDarkBackground = theme.dark || phaseName === 'loading' || phaseName === 'locked';

  useEffect(() => {
    if (isSignedOut && stateCache.getState()) {
      stateCache.resetState();
    }
  }, [isSignedOut, stateCache]);

  return (
    <ErrorBoundary key={phaseName} onRetry={stateCache.resetState}>
      <StatusBar barStyle={hasDarkBackground ? 'light-content' : 'dark-content'} />
      {phaseName === 'loading' && <SplashView />}
      {phaseName === 'onboarding' && <OnboardingFlow />}
      {phaseName === 'locked' && <LockScreen />}
      {phase.name === 'unlocked' && (
        <VaultSessionContext value={phase.session}>
          <UnlockedApp stateCache={stateCache} />
        </VaultSessionContext>
      )}
    </ErrorBoundary>
  );
}
