import { Platform, type TextInputProps } from 'react-native';

/** Keeps the keyboard from correcting recovery words, and from adding them to its dictionary. */
export const RECOVERY_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  keyboardType: Platform.select({ android: 'visible-password', ios: 'ascii-capable' } as const),
} satisfies TextInputProps;
