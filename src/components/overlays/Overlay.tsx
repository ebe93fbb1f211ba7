import { useState, type PropsWithChildren } from 'react';
import { Animated, Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayRegistration } from '../../hooks/useIsOverlayOpen';
import { useTimingAnimation } from '../../hooks/useTimingAnimation';
import { useDependencies } from '../../store/appContext';
import { radii, spacing, useThemedStyles, type AppTheme } from '../../theme';
import { PrivacyCover } from '../layout/SplashView';

const OPEN_DURATION_MS = 300;
const CLOSE_DURATION_MS = 220;

export interface OverlayControlProps {
  isVisible: boolean;
  /** Asks the owner to set `isVisible` to false: backdrop, Android Back, Escape. */
  onClose: () => void;
  /** Runs once the overlay is gone. iOS cannot present another modal or a picker before then. */
  onDismissed?: () => void;
}

interface OverlayProps extends OverlayControlProps, PropsWithChildren {
  label: string;
  placement: 'bottom' | 'center';
  maxWidth: number;
  /** How far the user has dragged the panel down, in points. */
  dragOffset?: Animated.Value;
}

/** The modal, backdrop and transition under sheets and dialogs. `Modal` traps the focus. */
export function Overlay({
  isVisible,
  onClose,
  onDismissed,
  label,
  placement,
  maxWidth,
  dragOffset,
  children,
}: OverlayProps) {
  const styles = useThemedStyles(createStyles);
  const { KeyboardAvoidingView } = useDependencies().components;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // Stays true until the closing transition ends.
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }
  useOverlayRegistration(isPresented);

  function finishTransition() {
    setIsPresented(isVisible);
    // Android's Modal has no onDismiss event.
    if (!isVisible && Platform.OS === 'android') {
      onDismissed?.();
    }
  }

  const progress = useTimingAnimation(
    isVisible ? 1 : 0,
    isVisible ? OPEN_DURATION_MS : CLOSE_DURATION_MS,
    { initialValue: 0, onFinish: finishTransition },
  );
  const isAtBottom = placement === 'bottom';
  const transitionOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isAtBottom ? height : spacing.xxl, 0],
  });
  const translateY = dragOffset ? Animated.add(transitionOffset, dragOffset) : transitionOffset;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: progress }]}
      />
      <KeyboardAvoidingView style={styles.layer}>
        <View
          style={[
            styles.layer,
            isAtBottom ? styles.bottomLayer : styles.centerLayer,
            { paddingTop: insets.top + spacing.xxl },
          ]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isAtBottom
                ? [styles.bottomPanel, { paddingBottom: insets.bottom }]
                : { opacity: progress },
              !isVisible && styles.closingPanel,
              { maxWidth, transform: [{ translateY }] },
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <PrivacyCover />
    </Modal>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    layer: { flex: 1, pointerEvents: 'box-none' },
    bottomLayer: { alignItems: 'center', justifyContent: 'flex-end' },
    centerLayer: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
    panel: {
      flexShrink: 1,
      width: '100%',
      overflow: 'hidden',
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    bottomPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    // A second tap during the transition must not repeat the action.
    closingPanel: { pointerEvents: 'none' },
  });
