import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { BrandPanel } from './components/BrandPanel';
import type { StepProps } from './components/StepLayout';
import { type OnboardingStep, useOnboarding } from './hooks/useOnboarding';
import { BiometricsStep } from './steps/BiometricsStep';
import { CodeStep } from './steps/CodeStep';
import { ConfirmWordsStep } from './steps/ConfirmWordsStep';
import { DisplayNameStep } from './steps/DisplayNameStep';
import { EmailStep } from './steps/EmailStep';
import { ForgotPinStep } from './steps/ForgotPinStep';
import { IntroStep } from './steps/IntroStep';
import { NewAccountStep } from './steps/NewAccountStep';
import { PhraseStep } from './steps/PhraseStep';
import { PinStep } from './steps/PinStep';
import { RestoreStep } from './steps/RestoreStep';
import { StartAgainStep } from './steps/StartAgainStep';

const STEP_COMPONENTS: Record<OnboardingStep, ComponentType<StepProps>> = {
  intro: IntroStep,
  forgotPin: ForgotPinStep,
  email: EmailStep,
  code: CodeStep,
  restore: RestoreStep,
  newAccount: NewAccountStep,
  startAgain: StartAgainStep,
  displayName: DisplayNameStep,
  pin: PinStep,
  biometrics: BiometricsStep,
  phrase: PhraseStep,
  confirmWords: ConfirmWordsStep,
};

const FULL_WIDTH_STEPS: OnboardingStep[] = ['intro', 'pin'];

export function OnboardingFlow() {
  const onboarding = useOnboarding();
  const Step = STEP_COMPONENTS[onboarding.step];
  const hasBrandPanel = useIsWideLayout() && !FULL_WIDTH_STEPS.includes(onboarding.step);
  return (
    <View style={styles.row}>
      {hasBrandPanel && <BrandPanel />}
      <View style={styles.step}>
        <Step onboarding={onboarding} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  step: { flex: 1 },
});
