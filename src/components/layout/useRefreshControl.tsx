import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppTheme } from '../../theme';
import { showErrorToast } from '../feedback/Toast';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a scroll view's `refreshControl`. Browsers have no pull-to-refresh gesture. */
export function useRefreshControl(onRefresh: RefreshHandler | undefined) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const refresh = useAsyncAction(async () =>
    onRefresh?.().catch((error: unknown) => {
      showErrorToast(t, error);
    }),
  );
  if (!onRefresh || Platform.OS === 'web') {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
