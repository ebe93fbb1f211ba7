import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** Says why the buttons beside it are disabled while the device is offline. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Text variant="caption" color="onSurfaceVariant" align="center">
      {t('sharing.needsConnection')}
    </Text>
  );
}
