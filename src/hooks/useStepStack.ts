import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A back stack that Android's Back button follows. Without `onExit`, Back leaves the app. */
export function useStepStack<Step>(
  firstStep: Step,
  onExit?: () => void,
  initialLaterSteps: Step[] = [],
) {
  const [pushedSteps, setPushedSteps] = useState(initialLaterSteps);
  const canGoBack = pushedSteps.length > 0 || onExit !== undefined;

  function goBack() {
    if (pushedSteps.length === 0) {
      onExit?.();
    } else {
      setPushedSteps(pushedSteps.slice(0, -1));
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
    step: pushedSteps[pushedSteps.length - 1] ?? firstStep,
    pushStep: (step: Step) => setPushedSteps([...pushedSteps, step]),
    replaceStep: (step: Step) => setPushedSteps([...pushedSteps.slice(0, -1), step]),
    goBack,
  };
}
