import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice, Notice, Text, TextField } from '../../../components';
import { isRetryableError } from '../../../domain/errors';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/operations/accountOperations';
import { normalizeNumericText } from '../../../domain/text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCountdown } from '../../../hooks/useCountdown';
import { useDependencies } from '../../../store/appContext';
import { spacing } from '../../../theme';

const RESEND_DELAY_MS = 30_000;

interface CodeFormProps {
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
}

/** Takes the e-mailed code, and submits it at its last digit. */
export function CodeForm({ onSubmit, onResend }: CodeFormProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const [sentAt, setSentAt] = useState(() => clock.getMonotonicTime());
  const resendSeconds = useCountdown(sentAt + RESEND_DELAY_MS);
  const submission = useAsyncAction(onSubmit);
  const resending = useAsyncAction(async () => {
    await onResend();
    setCode('');
    setIsResent(true);
    setSentAt(clock.getMonotonicTime());
    submission.clearError();
  });

  function handleChange(text: string) {
    const digits = normalizeNumericText(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code || submission.isBusy) {
      return;
    }
    setCode(digits);
    setIsResent(false);
    submission.clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      submission.run(digits);
    }
  }

  const canRetry = isRetryableError(submission.error);
  return (
    <>
      <TextField
        autoFocus
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        error={canRetry ? null : submission.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={handleChange}
        style={styles.input}
      />
      {isResent && <Notice tone="success" message={t('account.code.resent')} />}
      <ErrorNotice message={canRetry ? submission.errorMessage : resending.errorMessage} />
      <Button
        label={t(canRetry ? 'common.retry' : 'common.continue')}
        isBusy={submission.isBusy}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => submission.run(code)}
      />
      {resendSeconds > 0 ? (
        <Text color="onSurfaceVariant" align="center" isTabular style={styles.resendWait}>
          {t('account.code.resendIn', { seconds: resendSeconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('account.code.resend')}
          isBusy={resending.isBusy}
          onPress={resending.run}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 26, fontWeight: '700', letterSpacing: 10, textAlign: 'center' },
  resendWait: { paddingVertical: spacing.md },
});
