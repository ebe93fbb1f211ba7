import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Defers any navigation that would close the screen while it has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isReleasedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isReleasedRef.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    hasPendingAction: pendingAction !== null,
    cancelLeaving: () => setPendingAction(null),
    confirmLeaving() {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    /** Lets the screen close without a prompt, once its changes are saved. */
    releaseGuard() {
      isReleasedRef.current = true;
    },
  };
}
