import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showToast, StepIndicator } from '../../../components';
import type { ScreenFrameProps } from '../../../components/layout/ScreenFrame';
import type { ShareTerms } from '../../../domain/shareRecords';
import { areTermsEqual, normalizeShareTerms } from '../../../domain/sharing/shareTerms';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useSharingActions } from '../../../store/sharingStore';
import { useStepStack } from '../../Onboarding/hooks/useStepStack';
import { useDiscardGuard } from '../../Vault/editor/useDiscardGuard';
import { AccessStep } from './AccessStep';
import { PersonStep } from './PersonStep';
import { ReviewStep } from './ReviewStep';
import { ScopeStep } from './ScopeStep';
import { createShareDraft, type InitialRecord } from './shareDraft';

const STEPS = ['person', 'scope', 'access', 'review'] as const;
type Step = (typeof STEPS)[number];

interface ShareFormProps {
  /** Read once. A sync during the edit does not change the draft. */
  initialShare: ShareView | undefined;
  initialRecord: InitialRecord;
}

export function ShareForm({ initialShare, initialRecord }: ShareFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createShare, updateShare } = useSharingActions();
  const [initialDraft] = useState(() => createShareDraft(initialShare, initialRecord));
  const [draft, setDraft] = useState(initialDraft);
  const firstStep = initialDraft.baseShare === null ? 'person' : 'scope';
  const { step, pushStep, goBack } = useStepStack<Step>(firstStep);
  const guard = useDiscardGuard(
    draft.email !== initialDraft.email || !areTermsEqual(draft.terms, initialDraft.terms),
  );

  async function submitDraft() {
    const { baseShare, email, terms } = draft;
    if (baseShare === null) {
      const shareId = await createShare(email, terms);
      guard.releaseGuard();
      showToast(t('sharing.editor.created'));
      navigation.dispatch(StackActions.replace('ShareDetail', { shareId }));
      return;
    }
    if (!areTermsEqual(normalizeShareTerms(terms), baseShare.terms)) {
      await updateShare(baseShare.record.id, terms);
      showToast(t('sharing.editor.updated'));
    }
    guard.releaseGuard();
    navigation.goBack();
  }

  const steps = STEPS.slice(STEPS.indexOf(firstStep));
  const isChange = step !== 'person' && draft.baseShare !== null;
  const frameProps: ScreenFrameProps = {
    title: t(isChange ? 'sharing.editor.changeTitle' : 'sharing.newShare'),
    leading: step === firstStep ? 'close' : 'back',
    onBack: step === firstStep ? undefined : goBack,
    header: <StepIndicator stepCount={steps.length} currentIndex={steps.indexOf(step)} />,
  };
  const termsProps = {
    frameProps,
    terms: draft.terms,
    onChange: (terms: ShareTerms) => setDraft({ ...draft, terms }),
  };

  return (
    <>
      {step === 'person' && (
        <PersonStep
          frameProps={frameProps}
          email={draft.baseShare === null ? draft.email : ''}
          initialRecord={initialRecord}
          // A new person must not inherit the terms of a share that was selected before.
          onChange={email =>
            setDraft({ ...(draft.baseShare === null ? draft : initialDraft), email })
          }
          onContinue={() => pushStep('scope')}
          onSelectShare={share => {
            setDraft(createShareDraft(share, initialRecord));
            pushStep('scope');
          }}
        />
      )}
      {step === 'scope' && <ScopeStep {...termsProps} onContinue={() => pushStep('access')} />}
      {step === 'access' && <AccessStep {...termsProps} onContinue={() => pushStep('review')} />}
      {step === 'review' && (
        <ReviewStep frameProps={frameProps} draft={draft} onSubmit={submitDraft} />
      )}
      <ConfirmDialog
        isVisible={guard.isAsking}
        isDestructive
        icon="pencil-off-outline"
        title={t('common.discardTitle')}
        message={t('sharing.editor.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={guard.confirmLeaving}
        onCancel={guard.cancelLeaving}
      />
    </>
  );
}
