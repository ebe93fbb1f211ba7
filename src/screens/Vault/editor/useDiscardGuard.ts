import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back any navigation that would close the screen while it has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isReleasedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isReleasedRef.current) {
      navigation.dispatch(action);
    } else {
      setHeldAction(action);
    }
  });

  return {
    isAsking: heldAction !== null,
    cancelLeaving: () => setHeldAction(null),
    confirmLeaving() {
      setHeldAction(null);
      if (heldAction) {
        navigation.dispatch(heldAction);
      }
    },
    /** Lets the screen close without a question, once its changes are saved. */
    releaseGuard() {
      isReleasedRef.current = true;
    },
  };
}
