/** The teal gradients and what is drawn on them look the same in both themes. */
const brandColors = {
  brandDark: '#004D46',
  brandMedium: '#00796B',
  brandDarkest: '#071A18',
  brandAccent: '#80CBC4',
  brandOverlay: 'rgba(255, 255, 255, 0.1)',
  brandShade: 'rgba(0, 0, 0, 0.2)',
  brandDivider: 'rgba(255, 255, 255, 0.22)',
  brandError: '#FDA29B',
  onBrand: '#FFFFFF',
  onBrandMuted: '#E0F2F1',
  brass: '#F5B942',
  badge: '#D92D20',
};

export const lightColors = {
  ...brandColors,
  background: '#F4F8F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E6EFED',
  surfaceRaised: '#FFFFFF',
  selection: '#F1FAF9',
  onBackground: '#10201E',
  onSurface: '#10201E',
  onSurfaceVariant: '#526562',
  inverseSurface: '#10201E',
  inverseOnSurface: '#F4F8F7',
  inversePrimary: '#80CBC4',
  inverseError: '#FDA29B',
  outline: '#7A8E8A',
  outlineVariant: '#DCE7E4',
  primary: '#00796B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0F2F1',
  onPrimaryContainer: '#00695C',
  success: '#047857',
  successContainer: '#E3F6EE',
  warning: '#92400E',
  warningContainer: '#FEF3DC',
  warningFill: '#C96A04',
  error: '#B42318',
  onError: '#FFFFFF',
  errorContainer: '#FDECEA',
  info: '#1D4ED8',
  infoContainer: '#E7EFFD',
  backdrop: 'rgba(7, 26, 24, 0.55)',
  shadow: 'rgba(7, 26, 24, 0.16)',
};

export type AppColors = typeof lightColors;

export const darkColors: AppColors = {
  ...brandColors,
  background: '#0C1615',
  surface: '#152220',
  surfaceVariant: '#1E2F2C',
  surfaceRaised: '#324945',
  selection: '#132B28',
  onBackground: '#E8F1EF',
  onSurface: '#E8F1EF',
  onSurfaceVariant: '#9DB2AE',
  inverseSurface: '#E8F1EF',
  inverseOnSurface: '#10201E',
  inversePrimary: '#00695C',
  inverseError: '#B42318',
  outline: '#5F7773',
  outlineVariant: '#243734',
  primary: '#4DB6AC',
  onPrimary: '#04211E',
  primaryContainer: '#123B37',
  onPrimaryContainer: '#80CBC4',
  success: '#6EE7B7',
  successContainer: '#10352A',
  warning: '#FCD34D',
  warningContainer: '#3A2C0C',
  warningFill: '#FCD34D',
  error: '#FDA29B',
  onError: '#42191A',
  errorContainer: '#42191A',
  info: '#93C5FD',
  infoContainer: '#14294A',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

/** Dark enough for a tag's text on its own tint, also in a selected row. */
export const lightCategoryColors = {
  bank: '#1D4ED8',
  investment: '#6D28D9',
  insurance: '#AD1457',
  property: '#9A4507',
  retirement: '#0B657E',
};

export type CategoryColors = typeof lightCategoryColors;

export const darkCategoryColors: CategoryColors = {
  bank: '#93C5FD',
  investment: '#C4B5FD',
  insurance: '#F9A8D4',
  property: '#FCD34D',
  retirement: '#67E8F9',
};

export const illustrationColors = {
  teal: '#00897B',
  tealDark: '#00695C',
  tealDarkest: '#004D46',
  tealLight: '#4DB6AC',
  mint: '#B2DFDB',
  paper: '#FFFFFF',
  brass: brandColors.brass,
  brassDark: '#D9962B',
};
