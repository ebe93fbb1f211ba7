import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useOwnVaultId } from '../../../store/vaultStore';
import type { ShareDirection } from '../text/shareText';

export function useShareDirection(share: ShareView): ShareDirection {
  return share.record.vault_id === useOwnVaultId() ? 'outgoing' : 'incoming';
}
