import type { Language } from '../../domain/language';
import type { ThemeMode } from '../../domain/themeMode';
import type { ObservableState } from '../observableState';

/** Settings of the device, not of the account. They apply before unlock too. */
export interface Preferences {
  themeMode: ThemeMode;
  language: Language;
  areAmountsHidden: boolean;
}

export interface PreferencesState extends Preferences {
  isLoaded: boolean;
}

export interface PreferencesService {
  state: ObservableState<PreferencesState>;
  /** Never rejects: missing or unreadable values leave the defaults in effect. */
  loadPreferences(): Promise<void>;
  /** Applies at once. Rejects if the change could not be stored for the next launch. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}
