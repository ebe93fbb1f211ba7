import type { ClaimRoute } from '../../../domain/preparedness/claimGuides';
import {
  getClaimStepKey,
  getGuideId,
  listClaimSteps,
} from '../../../domain/preparedness/claimTasks';
import type { VaultItem } from '../../../domain/vaultContent';
import { usePrivateStateStore } from '../../../store/privateStateStore';

export function useClaimProgress(item: VaultItem, route: ClaimRoute) {
  const stepIds = listClaimSteps(getGuideId(item), route);
  const completedCount = usePrivateStateStore(
    state => stepIds.filter(id => state.completed_claim_steps[getClaimStepKey(item, id)]).length,
  );
  return { stepIds, counts: { completedCount, stepCount: stepIds.length } };
}
