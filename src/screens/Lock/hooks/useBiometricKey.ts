import { useEffect, useEffectEvent } from 'react';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBiometricSensor } from '../../../hooks/useBiometricSensor';
import { useAccountStore } from '../../../store/accountStore';
import { useDependencies } from '../../../store/appContext';

/** Returns the pad's biometric key if biometrics are enabled, and prompts once without a tap. */
export function useBiometricKey(authenticate: () => Promise<unknown>) {
  const { clock, lifecycle } = useDependencies();
  const sensor = useBiometricSensor();
  const lockoutEndsAt = useAccountStore(state => state.lockoutEndsAt);
  const { run, isBusy, errorMessage } = useAsyncAction(authenticate);

  const showPrompt = useEffectEvent(() => {
    if (sensor?.isEnabled && clock.getMonotonicTime() >= lockoutEndsAt) {
      run();
    }
  });

  useEffect(() => {
    if (lifecycle.isInForeground()) {
      showPrompt();
      return undefined;
    }
    // The app locked in the background, where the system cannot show its prompt.
    const unsubscribe = lifecycle.subscribe(() => {
      unsubscribe();
      showPrompt();
    });
    return unsubscribe;
  }, [lifecycle]);

  return sensor?.isEnabled ? { ...sensor, onPress: run, isBusy, errorMessage } : undefined;
}
