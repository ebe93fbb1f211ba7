import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import type { AppTheme } from './createAppTheme';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** `createStyles` must be declared at module level, so that its identity is stable. */
export function useThemedStyles<Styles>(createStyles: (theme: AppTheme) => Styles): Styles {
  const theme = useAppTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
