import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button, TextField } from '../../../components';
import { RECOVERY_WORD_COUNT, splitRecoveryWords } from '../../../domain/recoveryWords';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { RECOVERY_INPUT_PROPS } from '../../Recovery/components/recoveryInputProps';
import { StepLayout, type StepProps } from '../components/StepLayout';
import { TicketedSubmit } from '../components/TicketedSubmit';

const CONFIRMED_WORD_COUNT = 3;

/** One index from each third of the phrase, so that a copy that stops early is noticed. */
function chooseWordIndexes(): number[] {
  const rangeLength = RECOVERY_WORD_COUNT / CONFIRMED_WORD_COUNT;
  return Array.from({ length: CONFIRMED_WORD_COUNT }, (_, rangeIndex) =>
    Math.floor((rangeIndex + Math.random()) * rangeLength),
  );
}

export function ConfirmWordsStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  const [wordIndexes] = useState(chooseWordIndexes);
  const [answers, setAnswers] = useState<Record<number, string>>({});
  const [wrongIndexes, setWrongIndexes] = useState<number[]>([]);
  const inputRefs = useRef<(TextInput | null)[]>([]);
  const registration = useAsyncAction(onboarding.registerAccount);

  function handleChange(index: number, text: string) {
    setAnswers(current => ({ ...current, [index]: text }));
    setWrongIndexes(current => current.filter(wrongIndex => wrongIndex !== index));
  }

  function handleSubmit() {
    const mismatches = wordIndexes.filter(
      index => splitRecoveryWords(answers[index] ?? '').join(' ') !== onboarding.draft.words[index],
    );
    setWrongIndexes(mismatches);
    if (mismatches.length === 0) {
      registration.run();
    }
  }

  function getEnterKeyProps(fieldIndex: number) {
    const focusNextField = () => inputRefs.current[fieldIndex + 1]?.focus();
    return fieldIndex === CONFIRMED_WORD_COUNT - 1
      ? ({ enterKeyHint: 'done', onSubmitEditing: handleSubmit } as const)
      : ({
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: focusNextField,
        } as const);
  }

  return (
    <StepLayout
      title={t('account.confirmWords.title')}
      message={t('account.confirmWords.message')}
      onBack={onboarding.goBack}
      footer={
        <TicketedSubmit
          onboarding={onboarding}
          label={t('account.confirmWords.submit')}
          action={registration}
          onPress={handleSubmit}
        />
      }
    >
      {wordIndexes.map((index, fieldIndex) => (
        <TextField
          {...RECOVERY_INPUT_PROPS}
          {...getEnterKeyProps(fieldIndex)}
          key={index}
          ref={input => {
            inputRefs.current[fieldIndex] = input;
          }}
          label={t('account.confirmWords.label', { position: index + 1 })}
          error={
            wrongIndexes.includes(index)
              ? t('account.confirmWords.wrong', { position: index + 1 })
              : null
          }
          value={answers[index] ?? ''}
          onChangeText={text => handleChange(index, text)}
        />
      ))}
      <Button
        variant="text"
        label={t('account.confirmWords.showAgain')}
        onPress={onboarding.goBack}
      />
    </StepLayout>
  );
}
