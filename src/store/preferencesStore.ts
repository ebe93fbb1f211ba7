import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showErrorToast } from '../components/feedback/Toast';
import type { Language } from '../domain/language';
import type { Preferences, PreferencesState } from '../services/preferences/preferencesTypes';
import { useAppServices } from './appContext';

export function usePreferences<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useAppServices().preferences.state, selector);
}

export function useLanguage(): Language {
  return usePreferences(state => state.language);
}

export function usePreferenceActions() {
  const { t } = useTranslation();
  const { preferences } = useAppServices();
  return {
    updatePreferences: (changes: Partial<Preferences>): void => {
      preferences.updatePreferences(changes).catch((error: unknown) => {
        showErrorToast(t, error);
      });
    },
  };
}
