import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useOwnVaultId } from '../../../store/vaultStore';
import { useShareDirection } from '../hooks/useShareDirection';
import { isAwaitingRenewal } from '../shareGroups';
import { getPeerLabel } from '../text/shareText';
import { StatusCard } from './StatusCard';

export function KeyChangeCard({ share, onCompare }: { share: ShareView; onCompare: () => void }) {
  const { t } = useTranslation();
  const direction = useShareDirection(share);
  const cause = isAwaitingRenewal(share, useOwnVaultId()) ? 'awaitingRenewal' : direction;
  const name = getPeerLabel(share);
  return (
    <StatusCard
      icon="shield-alert-outline"
      tone="error"
      texts={t(`sharing.keyChange.${cause}`, { name, returnObjects: true })}
    >
      <Button icon="shield-key-outline" label={t('sharing.code.compare')} onPress={onCompare} />
    </StatusCard>
  );
}
