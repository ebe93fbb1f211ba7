import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showToast, StepIndicator } from '../../../components';
import type { ScreenFrameProps } from '../../../components/layout/ScreenFrame';
import type { ShareTerms } from '../../../domain/shareRecords';
import { areTermsEqual, normalizeShareTerms } from '../../../domain/sharing/shareTerms';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useStepStack } from '../../../hooks/useStepStack';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import type { DraftStorage } from '../../../store/draftStore';
import { useSharingActions } from '../../../store/sharingStore';
import { AccessStep } from './AccessStep';
import { PersonStep } from './PersonStep';
import { ReviewStep } from './ReviewStep';
import { ScopeStep } from './ScopeStep';
import {
  createShareDraft,
  type InitialRecord,
  SHARE_STEPS,
  type ShareDraft,
  type ShareStep,
  type StoredShareDraft,
} from './shareDraft';

interface ShareFormProps {
  /** Read once. A sync during the edit does not change the draft. */
  initialShare: ShareView | undefined;
  initialRecord: InitialRecord;
  /** Where the editor was when the app locked. */
  restoredState: { draft: ShareDraft; step: ShareStep } | null;
  draftStorage: DraftStorage<StoredShareDraft>;
}

export function ShareForm({
  initialShare,
  initialRecord,
  restoredState,
  draftStorage,
}: ShareFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const { createShare, updateShare } = useSharingActions();
  const [initialDraft] = useState(() => createShareDraft(initialShare, initialRecord));
  const [draft, setDraft] = useState(restoredState?.draft ?? initialDraft);
  const firstStep = initialDraft.baseShare === null ? 'person' : 'scope';
  const steps = SHARE_STEPS.slice(SHARE_STEPS.indexOf(firstStep));
  const restoredSteps = restoredState ? steps.slice(1, steps.indexOf(restoredState.step) + 1) : [];
  const { step, pushStep, goBack } = useStepStack<ShareStep>(firstStep, undefined, restoredSteps);
  const guard = useDiscardGuard(
    draft.email !== initialDraft.email || !areTermsEqual(draft.terms, initialDraft.terms),
  );

  useEffect(() => {
    const { baseShare, email, terms } = draft;
    const shareId = baseShare?.record.id ?? null;
    void draftStorage.writeDraft({ route_key: routeKey, step, share_id: shareId, email, terms });
  }, [draftStorage, routeKey, step, draft]);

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
        isVisible={guard.hasPendingAction}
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
