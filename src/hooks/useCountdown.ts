import { useEffect, useReducer } from 'react';

import { useDependencies } from '../store/appContext';

const TICK_MS = 250;

/** Returns the whole seconds until the monotonic time `endsAt`, and re-renders until it passes. */
export function useCountdown(endsAt: number): number {
  const { clock } = useDependencies();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((endsAt - clock.getMonotonicTime()) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    const timer = isRunning ? setInterval(requestRender, TICK_MS) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
