import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup, ErrorNotice, ListRow, Section, SwitchRow } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBiometricSensor } from '../../hooks/useBiometricSensor';
import { useAccountActions } from '../../store/accountStore';
import { PinPrompt } from '../Lock/IdentityPrompt';

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enableBiometrics, disableBiometrics, lockApp } = useAccountActions();
  const sensor = useBiometricSensor();
  const [isPinPromptVisible, setIsPinPromptVisible] = useState(false);
  const disabling = useAsyncAction(disableBiometrics);

  async function handlePinSubmit(pin: string) {
    await enableBiometrics(pin, t('account.biometrics.enablePrompt'));
    setIsPinPromptVisible(false);
  }

  return (
    <Section title={t('account.settings.security')} icon="shield-lock-outline">
      <CardGroup>
        <ListRow
          icon="dialpad"
          title={t('account.settings.changePin')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        {sensor && (
          <SwitchRow
            icon={sensor.icon}
            title={sensor.label}
            value={sensor.isEnabled}
            onChange={isOn => (isOn ? setIsPinPromptVisible(true) : disabling.run())}
          />
        )}
        <ListRow
          icon="key-outline"
          title={t('account.phrase.title')}
          subtitle={t('account.settings.phraseHint')}
          onPress={() => navigation.navigate('RecoveryPhrase')}
        />
        <ListRow
          icon="printer-outline"
          title={t('navigation.pages.RecoverySheet')}
          subtitle={t('preparedness.recoverySheet.settingsHint')}
          onPress={() => navigation.navigate('RecoverySheet')}
        />
        <ListRow
          icon="lock-outline"
          title={t('account.settings.lockNow')}
          subtitle={t('account.settings.lockHint')}
          hasChevron={false}
          onPress={lockApp}
        />
      </CardGroup>
      <ErrorNotice message={disabling.errorMessage} onRetry={disabling.run} />
      <PinPrompt
        isVisible={isPinPromptVisible}
        message={t('account.biometrics.pinMessage')}
        onSubmit={handlePinSubmit}
        onCancel={() => setIsPinPromptVisible(false)}
      />
    </Section>
  );
}
