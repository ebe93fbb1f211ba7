import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CardGroup,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  Section,
  Text,
} from '../../components';
import { useAccountActions } from '../../store/accountStore';
import { useProfile } from '../../store/profileStore';
import { CurrentPinEntry } from '../Lock/components/CurrentPinEntry';
import { RecoveryWordGrid } from '../Recovery/components/RecoveryWordGrid';
import { RecoverySheetButton } from './print/RecoverySheetButton';

function Introduction({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('navigation.pages.RecoverySheet')}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      <View>
        <EmptyState
          illustration="key"
          title={t('preparedness.recoverySheet.introTitle')}
          message={t('preparedness.recoverySheet.introMessage')}
        />
      </View>
      <Section title={t('preparedness.recoverySheet.contents.title')}>
        <CardGroup>
          <ListRow icon="key-outline" title={t('preparedness.recoverySheet.contents.words')} />
          <ListRow icon="email-outline" title={t('preparedness.recoverySheet.contents.email')} />
          <ListRow
            icon="format-list-numbered"
            title={t('preparedness.recoverySheet.contents.steps')}
          />
        </CardGroup>
      </Section>
    </Screen>
  );
}

export function RecoverySheetScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { getRecoveryWords } = useAccountActions();
  const [isPinRequested, setIsPinRequested] = useState(false);
  const [words, setWords] = useState<string[] | null>(null);

  if (!isPinRequested) {
    return <Introduction onContinue={() => setIsPinRequested(true)} />;
  }
  if (words === null) {
    return (
      <CurrentPinEntry
        title={t('account.pin.enterTitle')}
        message={t('preparedness.recoverySheet.pinMessage')}
        onSubmit={pin => getRecoveryWords(pin).then(setWords)}
        onBack={() => setIsPinRequested(false)}
      />
    );
  }
  return (
    <Screen
      title={t('navigation.pages.RecoverySheet')}
      footer={<RecoverySheetButton account={{ ...profile, words }} />}
    >
      <Notice tone="warning" message={t('preparedness.recoverySheet.warning')} />
      <Text color="onSurfaceVariant">
        {t('preparedness.recoverySheet.ready', { email: profile.email })}
      </Text>
      <RecoveryWordGrid words={words} />
    </Screen>
  );
}
