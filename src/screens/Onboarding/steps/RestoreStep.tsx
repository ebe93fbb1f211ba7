import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { RecoveryPhraseField } from '../../Recovery/components/RecoveryPhraseField';
import { useRecoveryPhraseInput } from '../../Recovery/hooks/useRecoveryPhraseInput';
import { StepLayout, type StepProps } from '../components/StepLayout';
import { TicketedSubmit } from '../components/TicketedSubmit';

export function RestoreStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  const input = useRecoveryPhraseInput();
  const restore = useAsyncAction(onboarding.submitRecoveryPhrase);
  return (
    <StepLayout
      title={t('account.restore.title')}
      message={t('account.restore.message')}
      onBack={onboarding.goBack}
      actions={
        <Button
          isCompact
          variant="text"
          label={t('account.restore.lost')}
          onPress={() => onboarding.pushStep('startAgain')}
          style={styles.headerAction}
        />
      }
      footer={
        <TicketedSubmit
          onboarding={onboarding}
          label={t('common.continue')}
          action={restore}
          onPress={() => input.submitPhrase(restore.run)}
        />
      }
    >
      <RecoveryPhraseField {...input.fieldProps} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  // The space beside the Back button on a 320 px screen. A larger label wraps.
  headerAction: { maxWidth: 228 },
});
