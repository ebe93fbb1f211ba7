import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components';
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
      showErrorToast(t, error),
    );
  }
  return { isSet, setFlag };
}
