import { useTranslation } from 'react-i18next';

import { Button, Notice, Screen, Text } from '../../../components';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { RecoverySheetButton } from '../../Preparedness/print/RecoverySheetButton';
import { RecoveryWordGrid } from '../../Recovery/components/RecoveryWordGrid';
import type { StepProps } from '../components/StepLayout';

export function PhraseStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const continueButton = (
    <Button
      label={t('account.phrase.written')}
      onPress={() => onboarding.pushStep('confirmWords')}
    />
  );
  return (
    <Screen
      title={t('account.phrase.writeTitle')}
      onBack={onboarding.goBack}
      footer={isWideLayout && continueButton}
    >
      <Text variant="bodyLarge">{t('account.phrase.writeMessage')}</Text>
      <Notice tone="warning" message={t('account.phrase.lossWarning')} />
      <RecoveryWordGrid words={onboarding.draft.words} />
      <Notice
        tone="neutral"
        icon="shield-lock-outline"
        message={t('account.phrase.secrecyWarning')}
      />
      <RecoverySheetButton variant="tonal" account={onboarding.draft} />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('preparedness.recoverySheet.printAtHome')}
      </Text>
      {/* Not a fixed footer: on a small phone the user has to scroll past all 24 words. */}
      {!isWideLayout && continueButton}
    </Screen>
  );
}
