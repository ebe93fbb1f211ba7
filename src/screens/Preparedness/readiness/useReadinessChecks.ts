import { useMemo } from 'react';

import { listReadinessChecks } from '../../../domain/preparedness/readinessChecks';
import { useToday } from '../../../hooks/useToday';
import { usePrivateStateStore } from '../../../store/privateStateStore';
import { useSharingStore } from '../../../store/sharingStore';
import { useOwnVaultId, useVaultItems } from '../../../store/vaultStore';
import { getPeerLabel } from '../../Sharing/text/shareText';
import { useOwnerName } from '../../Vault/hooks/useOwnerName';

/** The checks of the own vault. Empty until the vault has loaded. */
export function useReadinessChecks() {
  const vaultId = useOwnVaultId();
  const items = useVaultItems(vaultId)?.items;
  const outgoingShares = useSharingStore(state => state.outgoingShares);
  const dismissals = usePrivateStateStore(state => state.dismissed_readiness_checks);
  const ownerName = useOwnerName(vaultId);
  const today = useToday();

  const checks = useMemo(() => {
    const shares = outgoingShares.flatMap(share => {
      const { record, status, terms } = share;
      return status === 'declined' || status === 'revoked'
        ? []
        : [{ id: record.id, status, terms, personName: getPeerLabel(share) }];
    });
    return items ? listReadinessChecks({ items, shares, ownerName, today }) : [];
  }, [items, outgoingShares, ownerName, today]);

  return useMemo(
    () => ({
      openChecks: checks.filter(check => !dismissals[check.id]),
      dismissedChecks: checks.filter(check => dismissals[check.id]),
    }),
    [checks, dismissals],
  );
}
