import { Platform, type TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 };
export const radii = { tag: 8, input: 12, card: 16, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const DISABLED_OPACITY = 0.45;

/** For text in bars of fixed width, which cannot reflow. Content text has no limit. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** react-native-web has no native animation driver. */
export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

const fontFamily = Platform.select({
  web: '"Inter Variable", "Noto Sans Devanagari Variable", sans-serif',
});

/** Line heights leave room for Devanagari vowel signs above and below the letters. */
export const typography = {
  amount: { fontFamily, fontSize: 32, lineHeight: 42, fontWeight: '800', letterSpacing: -0.6 },
  display: { fontFamily, fontSize: 26, lineHeight: 35, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontFamily, fontSize: 22, lineHeight: 30, fontWeight: '800', letterSpacing: -0.3 },
  header: { fontFamily, fontSize: 18, lineHeight: 25, fontWeight: '800', letterSpacing: -0.2 },
  button: { fontFamily, fontSize: 16, lineHeight: 23, fontWeight: '700' },
  rowTitle: { fontFamily, fontSize: 15, lineHeight: 21, fontWeight: '700' },
  label: { fontFamily, fontSize: 14, lineHeight: 20, fontWeight: '600' },
  bodyLarge: { fontFamily, fontSize: 16, lineHeight: 24, fontWeight: '400' },
  body: { fontFamily, fontSize: 14, lineHeight: 21, fontWeight: '400' },
  captionStrong: { fontFamily, fontSize: 13, lineHeight: 19, fontWeight: '600' },
  caption: { fontFamily, fontSize: 13, lineHeight: 19, fontWeight: '400' },
  tag: { fontFamily, fontSize: 12, lineHeight: 17, fontWeight: '600' },
  input: { fontFamily, fontSize: 16, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
