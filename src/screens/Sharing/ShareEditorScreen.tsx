import type { RootScreenProps } from '../../navigation/types';
import { useSharingStore } from '../../store/sharingStore';
import { SharePlaceholderScreen } from './components/SharePlaceholderScreen';
import { ShareForm } from './editor/ShareForm';

export function ShareEditorScreen({ route }: RootScreenProps<'ShareEditor'>) {
  const { shareId, ...initialRecord } = route.params ?? {};
  const share = useSharingStore(state =>
    state.outgoingShares.find(({ record }) => record.id === shareId),
  );
  if (shareId !== undefined && share === undefined) {
    return <SharePlaceholderScreen />;
  }
  return <ShareForm key={shareId} initialShare={share} initialRecord={initialRecord} />;
}
