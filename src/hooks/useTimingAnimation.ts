import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { USE_NATIVE_DRIVER, useAppTheme } from '../theme';

/** Returns a value that animates to `targetValue` whenever it changes. Honours reduce-motion. */
export function useTimingAnimation(
  targetValue: number,
  durationMs: number,
  onFinish?: () => void,
): Animated.Value {
  const { animation } = useAppTheme();
  const [animatedValue] = useState(() => new Animated.Value(targetValue));
  const [previousTarget, setPreviousTarget] = useState(targetValue);
  const [hasChanged, setHasChanged] = useState(false);
  if (previousTarget !== targetValue) {
    setPreviousTarget(targetValue);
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
