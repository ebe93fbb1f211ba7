import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A back stack that Android's Back button follows. Without `onExit`, Back leaves the app. */
export function useStepStack<Step>(
  firstStep: Step,
  onExit?: () => void,
  initialLaterSteps: Step[] = [],
) {
  const [laterSteps, setLaterSteps] = useState(initialLaterSteps);
  const canGoBack = laterSteps.length > 0 || onExit !== undefined;

  function goBack() {
    if (laterSteps.length === 0) {
      onExit?.();
    } else {
      setLaterSteps(laterSteps.slice(0, -1));
    }
  }

  useEffect(() => {
    if (Platform.OS !== 'android' || !canGoBack) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  });

  // Both build on the stack of their own render, so a slow request that ends after the user went
  // back still produces a valid sequence.
  return {
    step: laterSteps[laterSteps.length - 1] ?? firstStep,
    pushStep: (step: Step) => setLaterSteps([...laterSteps, step]),
    replaceStep: (step: Step) => setLaterSteps([...laterSteps.slice(0, -1), step]),
    goBack,
  };
}
