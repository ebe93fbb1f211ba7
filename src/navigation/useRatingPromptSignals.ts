import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsOverlayOpen } from '../hooks/useIsOverlayOpen';
import { subscribeToVisibleErrors } from '../hooks/visibleErrors';
import { useVaultSession } from '../store/appContext';
import { getScreenContext } from './screenContext';

/** Tells the session's rating prompt what is on the screen. */
export function useRatingPromptSignals(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {
  const { context, sharing, ratingPrompt } = useVaultSession();
  const hasOpenDialog = useIsOverlayOpen();

  useEffect(() => subscribeToVisibleErrors(() => ratingPrompt.recordDisruption()), [ratingPrompt]);

  useEffect(() => {
    function reportScreen() {
      const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
      // Every limit and every purchase leads through Plan.
      if (route?.name === 'Plan') {
        ratingPrompt.recordDisruption();
      }
      const shareIds = sharing.state.getState().outgoingShares.map(share => share.record.id);
      const screenContext = getScreenContext(route, { vaultId: context.userId, shareIds });
      ratingPrompt.recordScreenChange({ screenContext, hasOpenDialog });
    }
    reportScreen();
    return navigationRef.addListener('state', reportScreen);
  }, [context.userId, hasOpenDialog, navigationRef, ratingPrompt, sharing]);
}
