import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { USE_NATIVE_DRIVER, useAppTheme } from '../theme';

interface TimingOptions {
  /** When it differs from the target, the value also animates on mount. */
  initialValue?: number;
  onFinish?: () => void;
}

/** Returns a value that animates to `targetValue` whenever it changes. Honours reduce-motion. */
export function useTimingAnimation(
  targetValue: number,
  durationMs: number,
  { initialValue = targetValue, onFinish }: TimingOptions = {},
): Animated.Value {
  const { animation } = useAppTheme();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const [mountValue] = useState(initialValue);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && targetValue !== mountValue) {
    setHasChanged(true);
  }
  const handleEnd = useEffectEvent(({ finished }: Animated.EndResult) => finished && onFinish?.());

  useEffect(() => {
    // Every list row mounts this hook, so mounting must not start an animation.
    if (!hasChanged) {
      return;
    }
    const timing = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: durationMs * animation.scale,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: USE_NATIVE_DRIVER,
    });
    timing.start(result => handleEnd(result));
    return () => timing.stop();
  }, [animatedValue, animation.scale, durationMs, hasChanged, targetValue]);

  return animatedValue;
}
