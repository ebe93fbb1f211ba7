export type { AppTheme, ColorName, Tone } from './createAppTheme';
export * from './metrics';
export { illustrationColors } from './palettes';
export { useAppTheme, useThemedStyles } from './useAppTheme';
