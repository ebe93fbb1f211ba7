import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow } from '../../../components';
import type { ShareView } from '../../../services/sharing/sharingTypes';

export function SafetyCodeRow({ share, onPress }: { share: ShareView; onPress: () => void }) {
  const { t } = useTranslation();
  if (share.keyFingerprint === null || share.status === 'key_changed') {
    return null;
  }
  return (
    <CardGroup>
      <ListRow
        icon={share.isVerified ? 'shield-check' : 'shield-key-outline'}
        tone={share.isVerified ? 'success' : 'primary'}
        title={t('sharing.code.title')}
        subtitle={t(share.isVerified ? 'sharing.code.verifiedHint' : 'sharing.code.hint')}
        onPress={onPress}
      />
    </CardGroup>
  );
}
