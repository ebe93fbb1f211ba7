import { useNavigation } from '@react-navigation/native';

import type { ItemKind } from '../../../domain/records';
import { usePlanUsage } from '../../../store/syncStore';

/** Returns a function that runs `addItem`, or opens Plan if one more item of `kind` does not fit. */
export function useAssetLimitGuard(): (kind: ItemKind, addItem: () => void) => void {
  const navigation = useNavigation();
  const { canAddAsset } = usePlanUsage();
  return (kind, addItem) => {
    if (kind === 'asset' && !canAddAsset) {
      navigation.navigate('Plan', { limit: 'assets' });
    } else {
      addItem();
    }
  };
}
