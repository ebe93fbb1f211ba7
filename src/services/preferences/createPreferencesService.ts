import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ServiceDependencies } from '../../appDependencies';
import { LANGUAGES } from '../../domain/language';
import { THEME_MODES } from '../../domain/themeMode';
import { selectLanguage } from '../../i18n/languages';
import type { Preferences, PreferencesService, PreferencesState } from './preferencesTypes';

const STORAGE_KEY = 'preferences/v1';

/** Only explicit choices are stored, so the language follows the device until the user picks one. */
const storedPreferencesSchema = z
  .object({
    themeMode: z.enum(THEME_MODES),
    language: z.enum(LANGUAGES),
    areAmountsHidden: z.boolean(),
  })
  .partial();

export function createPreferencesService({
  storage,
  deviceLanguages,
}: Pick<ServiceDependencies, 'storage' | 'deviceLanguages'>): PreferencesService {
  const state = createStore<PreferencesState>(() => ({
    themeMode: 'system',
    language: selectLanguage(deviceLanguages),
    areAmountsHidden: false,
    isLoaded: false,
  }));
  let storedPreferences: Partial<Preferences> = {};

  async function readPreferences(): Promise<Partial<Preferences>> {
    const values = await storage.getMany([STORAGE_KEY]);
    return storedPreferencesSchema.parse(JSON.parse(values[STORAGE_KEY] ?? '{}'));
  }

  return {
    state,
    async loadPreferences() {
      storedPreferences = await readPreferences().catch(() => ({}));
      state.setState({ ...storedPreferences, isLoaded: true });
    },
    async updatePreferences(changes) {
      storedPreferences = { ...storedPreferences, ...changes };
      state.setState(changes);
      await storage.setMany({ [STORAGE_KEY]: JSON.stringify(storedPreferences) });
    },
  };
}
