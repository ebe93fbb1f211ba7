import { useState } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTimingAnimation } from '../../hooks/useTimingAnimation';
import { useAppTheme } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESS_DURATION_MS = 110;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** `highlight` suits full-width rows, where scaling would detach a row from its card. */
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** react-native-web activates only buttons with Space; ARIA requires it for these roles too. */
function createSpaceKeyProps(role: TouchableProps['role'], onPress: () => void) {
  const needsHandler = Platform.OS === 'web' && role !== 'button' && role !== 'link';
  const onKeyDown = (event: { key: string; preventDefault: () => void }) => {
    if (event.key === ' ') {
      event.preventDefault();
      onPress();
    }
  };
  return needsHandler ? { onKeyDown } : {};
}

export function Touchable({
  feedback = 'scale',
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  const { colors, animation } = useAppTheme();
  const [isPressed, setIsPressed] = useState(false);
  const [isHovered, setIsHovered] = useState(false);
  const isScaled = isPressed && feedback === 'scale' && animation.scale > 0;
  const scale = useTimingAnimation(isScaled ? PRESSED_SCALE : 1, PRESS_DURATION_MS);
  const handlePress = () => !pressableProps.disabled && onPress?.();

  return (
    <AnimatedPressable
      {...pressableProps}
      {...createSpaceKeyProps(role, handlePress)}
      role={role}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={
        feedback === 'scale'
          ? [style, isPressed && styles.pressed, { transform: [{ scale }] }]
          : [
              isHovered && { backgroundColor: colors.background },
              style,
              isPressed && { backgroundColor: colors.surfaceVariant },
            ]
      }
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
});
