import { type PropsWithChildren, useEffect } from 'react';
import { Appearance, type ScrollViewProps, StyleSheet, View, type ViewProps } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import * as KeyboardController from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePreferences } from '../../store/preferencesStore';

/** Leaves space between the focused field and the keyboard for its error and a sticky footer. */
const FOCUSED_FIELD_OFFSET = 112;

export function RootProvider({ children }: PropsWithChildren) {
  const themeMode = usePreferences(state => state.themeMode);

  // The keyboard, the pickers and the system's dialogs follow the theme chosen in Settings.
  useEffect(() => {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [themeMode]);

  useEffect(() => {
    void BootSplash.hide({ fade: true });
  }, []);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardController.KeyboardProvider>{children}</KeyboardController.KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function FormScrollView(props: ScrollViewProps) {
  return (
    <KeyboardController.KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} {...props} />
  );
}

export function KeyboardStickyView({ children }: PropsWithChildren) {
  // The keyboard covers the home indicator, so the footer's padding for it slides out of view.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardController.KeyboardStickyView offset={{ opened: bottom }}>
      {children}
    </KeyboardController.KeyboardStickyView>
  );
}

/** On Android a modal is a window of its own, whose keyboard this library tracks. */
export function KeyboardAvoidingView(props: ViewProps) {
  return <KeyboardController.KeyboardAvoidingView behavior="padding" {...props} />;
}

/** A phone has no drag and drop, so this only lays out its children. */
export function FileDropZone({ children }: PropsWithChildren) {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
