import { Screen, SkeletonList } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useStoredDraft } from '../../store/draftStore';
import { useSharingStore } from '../../store/sharingStore';
import { SharePlaceholderScreen } from './components/SharePlaceholderScreen';
import { restoreShareDraft, storedShareDraftSchema } from './editor/shareDraft';
import { ShareForm } from './editor/ShareForm';

export function ShareEditorScreen({ route }: RootScreenProps<'ShareEditor'>) {
  const { shareId, ...initialRecord } = route.params ?? {};
  const shares = useSharingStore(state => state.outgoingShares);
  const { draftStorage, storedDraft } = useStoredDraft('share_draft', storedShareDraftSchema);
  const share = shares.find(({ record }) => record.id === shareId);

  if (shareId !== undefined && share === undefined) {
    return <SharePlaceholderScreen />;
  }
  if (storedDraft === undefined) {
    return (
      <Screen>
        <SkeletonList />
      </Screen>
    );
  }
  const draft = storedDraft?.route_key === route.key && restoreShareDraft(storedDraft, shares);
  return (
    <ShareForm
      key={shareId}
      initialShare={share}
      initialRecord={initialRecord}
      restoredState={draft ? { draft, step: storedDraft.step } : null}
      draftStorage={draftStorage}
    />
  );
}
