import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { getErrorMessage } from '../../i18n/errorMessages';
import { usePrivateStateActions, usePrivateStateStore } from '../../store/privateStateStore';

/** A flag that only this account's devices see. A failed write shows a toast. */
export function usePrivateFlag(
  section: 'completed_claim_steps' | 'dismissed_readiness_checks',
  key: string,
) {
  const { t } = useTranslation();
  const { setValue } = usePrivateStateActions();
  const isSet = usePrivateStateStore(state => state[section][key] === true);

  function setFlag(value: boolean, onStored?: () => void) {
    setValue(section, key, value ? true : null).then(onStored, (error: unknown) =>
      showToast(getErrorMessage(t, error), { tone: 'error' }),
    );
  }
  return { isSet, setFlag };
}
