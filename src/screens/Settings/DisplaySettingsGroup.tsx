import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardGroup,
  ListRow,
  OptionSheet,
  Section,
  SwitchRow,
  type IconName,
} from '../../components';
import { LANGUAGES } from '../../domain/language';
import { THEME_MODES, type ThemeMode } from '../../domain/themeMode';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { usePreferenceActions, usePreferences } from '../../store/preferencesStore';

const THEME_ICONS: Record<ThemeMode, IconName> = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function DisplaySettingsGroup() {
  const { t } = useTranslation();
  const { themeMode, language, areAmountsHidden } = usePreferences(state => state);
  const { updatePreferences } = usePreferenceActions();
  const [openSheet, setOpenSheet] = useState<'theme' | 'language' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title={t('settings.display.title')} icon="palette-outline">
      <CardGroup>
        <ListRow
          icon={THEME_ICONS[themeMode]}
          tone="investment"
          title={t('settings.display.theme')}
          subtitle={t(`settings.display.themes.${themeMode}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          icon="translate"
          tone="bank"
          title={t('settings.display.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <SwitchRow
          icon="eye-off-outline"
          tone="retirement"
          title={t('settings.display.hideAmounts')}
          subtitle={t('settings.display.hideAmountsHint')}
          value={areAmountsHidden}
          onChange={value => updatePreferences({ areAmountsHidden: value })}
        />
      </CardGroup>
      <OptionSheet
        isVisible={openSheet === 'theme'}
        title={t('settings.display.theme')}
        options={THEME_MODES.map(value => ({
          value,
          label: t(`settings.display.themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={themeMode}
        onChange={value => updatePreferences({ themeMode: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'language'}
        title={t('settings.display.language')}
        options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={value => updatePreferences({ language: value })}
        onClose={closeSheet}
      />
    </Section>
  );
}
