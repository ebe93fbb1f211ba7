import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hideMessage } from 'react-native-flash-message';

import { showToast } from '../components';
import { useIsOverlayOpen } from '../hooks/useIsOverlayOpen';
import { useVaultActions } from '../store/vaultStore';

/** The screens that a save returns to. Leaving one of them interrupts nothing. */
const INTERRUPTIBLE_ROUTES = ['Vault', 'ItemDetail', 'ItemHistory', 'SharedVault'];

/** Shows a conflict or refusal as soon as the server reports it. */
export function useFailedMutationPrompt(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {
  const { t } = useTranslation();
  const { subscribeToOutcomes } = useVaultActions();
  const isOverlayOpen = useIsOverlayOpen();

  useEffect(() => {
    const openFailedMutations = () => navigationRef.navigate('FailedMutations');
    return subscribeToOutcomes(({ isApplied }) => {
      const routeName = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
      if (isApplied || routeName === undefined || routeName === 'FailedMutations') {
        return;
      }
      if (!isOverlayOpen && INTERRUPTIBLE_ROUTES.includes(routeName)) {
        // The editor's "Saved" toast may still be showing, and is no longer true.
        hideMessage();
        openFailedMutations();
      } else {
        showToast(t('sync.notice.failedTitle', { count: 1 }), {
          tone: 'error',
          action: { label: t('sync.notice.review'), onPress: openFailedMutations },
        });
      }
    });
  }, [isOverlayOpen, navigationRef, subscribeToOutcomes, t]);
}
