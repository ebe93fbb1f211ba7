import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';

interface RecoverySheetOfferProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Follows an acceptance: a trusted person who loses their own keys also loses the share. */
export function RecoverySheetOffer({ isVisible, onClose }: RecoverySheetOfferProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="account-check-outline"
      title={t('sharing.recoveryOffer.title')}
      message={t('sharing.recoveryOffer.message')}
      confirmLabel={t('sharing.recoveryOffer.confirm')}
      cancelLabel={t('sharing.recoveryOffer.cancel')}
      onConfirm={() => {
        onClose();
        navigation.navigate('RecoverySheet');
      }}
      onCancel={onClose}
    />
  );
}
