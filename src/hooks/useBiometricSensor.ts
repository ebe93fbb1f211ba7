import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../store/accountStore';

const SENSOR_ICONS = { face: 'face-recognition', fingerprint: 'fingerprint' } as const;

/** Describes the device's sensor in the user's words, or returns null if it has none. */
export function useBiometricSensor() {
  const { t } = useTranslation();
  const sensor = useAccountStore(state => state.biometricSensor);
  const isEnabled = useAccountStore(state => state.biometricStatus === 'enabled');
  return (
    sensor && { icon: SENSOR_ICONS[sensor], label: t(`account.biometrics.${sensor}`), isEnabled }
  );
}
