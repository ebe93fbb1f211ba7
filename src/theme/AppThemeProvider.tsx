import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import type { ThemeMode } from '../domain/themeMode';
import { createAppTheme } from './createAppTheme';

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export function AppThemeProvider({ mode, children }: PropsWithChildren<{ mode: ThemeMode }>) {
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  const theme = useMemo(() => createAppTheme(isDark, isMotionReduced), [isDark, isMotionReduced]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
