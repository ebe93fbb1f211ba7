import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FieldError, Text } from '../../../components';
import type { ScreenFrameProps } from '../../../components/layout/ScreenFrame';
import type { ShareTerms } from '../../../domain/shareRecords';
import { spacing } from '../../../theme';

export interface TermsStepProps {
  /** The title, back button and step indicator that every step has. */
  frameProps: ScreenFrameProps;
  terms: ShareTerms;
  onChange: (terms: ShareTerms) => void;
  onContinue: () => void;
}

export function StepHeading({ title, message }: { title: string; message?: string }) {
  return (
    <View style={styles.heading}>
      <Text variant="title" isHeading>
        {title}
      </Text>
      {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
    </View>
  );
}

export function ContinueButton({ error, onPress }: { error?: string | null; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      {error ? <FieldError message={error} /> : null}
      <Button label={t('common.continue')} onPress={onPress} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.sm },
});
