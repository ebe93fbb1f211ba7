import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { reportVisibleError } from '../../hooks/visibleErrors';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useDependencies } from '../../store/appContext';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  USE_NATIVE_DRIVER,
  useAppTheme,
  useThemedStyles,
  type AppTheme,
} from '../../theme';
import { Icon } from '../basic/Icon';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';
import type { LabeledAction } from '../buttons/Button';
import { STATUS_ICONS } from './Notice';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar with its raised button, and a screen's footer, which grows with the text. */
const BOTTOM_OFFSET = 92;

interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  action?: LabeledAction;
}

let toastCount = 0;

export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  if (tone === 'error') {
    reportVisibleError();
  }
  AccessibilityInfo.announceForAccessibility(message);
  // A new key restarts the timer, also when the message is the same.
  const key = ++toastCount;
  showMessage({
    message,
    renderCustomContent: () => <Toast key={key} message={message} tone={tone} action={action} />,
  });
}

export function showErrorToast(t: TFunction, error: unknown): void {
  showToast(getErrorMessage(t, error), { tone: 'error' });
}

function Toast({ message, tone = 'success', action }: ToastOptions & { message: string }) {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useDependencies();

  useEffect(() => {
    if (tone !== 'info') {
      haptics.playFeedback(tone);
    }
  }, [haptics, message, tone]);

  // The library's own timer can start after its host has unmounted, and is then never cleared.
  const durationMs = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useEffect(() => {
    const timer = setTimeout(hideMessage, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  function runAction() {
    hideMessage();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.toast, !action && styles.passive]}>
      <Icon
        name={STATUS_ICONS[tone]}
        color={tone === 'error' ? 'inverseError' : 'inversePrimary'}
      />
      <Text variant="label" color="inverseOnSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="rowTitle" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Replaces the library's full-width banner, which would block touches beside the toast. */
function ToastContainer({ message }: { message: MessageOptions }) {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET * Math.max(1, fontScale);
  return (
    <View style={[styles.container, { marginBottom }]}>
      {message.renderCustomContent?.(message)}
    </View>
  );
}

export function ToastHost() {
  const { animation } = useAppTheme();
  return (
    <FlashMessage
      position="bottom"
      autoHide={false}
      // The library's transition always requests the native driver.
      animated={USE_NATIVE_DRIVER && animation.scale > 0}
      MessageComponent={ToastContainer}
    />
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    container: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
    passive: { pointerEvents: 'none' },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'center',
      gap: spacing.md,
      maxWidth: 480,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.inverseSurface,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    message: { flexShrink: 1, paddingVertical: 14 },
    action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  });
