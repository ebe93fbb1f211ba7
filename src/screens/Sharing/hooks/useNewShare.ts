import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { usePlanUsage } from '../../../store/syncStore';

/** Returns a function that opens the editor. At the limit it opens Plan, and the editor after an upgrade. */
export function useNewShare(): () => void {
  const navigation = useNavigation();
  const { canAddShare } = usePlanUsage();
  const isAwaitingUpgradeRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isAwaitingUpgradeRef.current && canAddShare) {
        navigation.navigate('ShareEditor');
      }
      isAwaitingUpgradeRef.current = false;
    }, [canAddShare, navigation]),
  );

  return () => {
    if (canAddShare) {
      navigation.navigate('ShareEditor');
    } else {
      isAwaitingUpgradeRef.current = true;
      navigation.navigate('Plan', { limit: 'shares' });
    }
  };
}
