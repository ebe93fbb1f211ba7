import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import {
  darkCategoryColors,
  darkColors,
  lightCategoryColors,
  lightColors,
  type AppColors,
  type CategoryColors,
} from './palettes';

/** Hexadecimal alpha channel, about 11%. */
const TINT_ALPHA = '1C';

function createTintedTone(foreground: string) {
  return { foreground, background: `${foreground}${TINT_ALPHA}` };
}

function createTones(colors: AppColors, categoryColors: CategoryColors) {
  return {
    primary: { foreground: colors.onPrimaryContainer, background: colors.primaryContainer },
    neutral: { foreground: colors.onSurfaceVariant, background: colors.surfaceVariant },
    success: { foreground: colors.success, background: colors.successContainer },
    warning: { foreground: colors.warning, background: colors.warningContainer },
    error: { foreground: colors.error, background: colors.errorContainer },
    info: { foreground: colors.info, background: colors.infoContainer },
    bank: createTintedTone(categoryColors.bank),
    investment: createTintedTone(categoryColors.investment),
    insurance: createTintedTone(categoryColors.insurance),
    property: createTintedTone(categoryColors.property),
    retirement: createTintedTone(categoryColors.retirement),
  };
}

export function createAppTheme(isDark: boolean, isMotionReduced: boolean) {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = isDark ? darkColors : lightColors;
  return {
    ...paperTheme,
    colors: { ...paperTheme.colors, ...colors },
    tones: createTones(colors, isDark ? darkCategoryColors : lightCategoryColors),
    /** The hero gradient is dark in both themes. */
    heroSeries: darkCategoryColors,
    /** Multiplies every animation's duration. */
    animation: { scale: isMotionReduced ? 0 : 1 },
  };
}

export type AppTheme = ReturnType<typeof createAppTheme>;
export type Tone = keyof AppTheme['tones'];
export type ColorName = keyof AppColors;
