import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Screen, TextField } from '../../components';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAccountActions, useAccountStore } from '../../store/accountStore';
import { PinPrompt } from '../Lock/IdentityPrompt';
import { type Fact, FactList } from '../Onboarding/components/FactList';
import { formatEmail } from '../../domain/text';

const CONSEQUENCES: Fact[] = [
  { key: 'vaultErased', icon: 'delete-forever-outline', tone: 'error' },
  { key: 'sharesEnded', icon: 'account-multiple-remove-outline', tone: 'error' },
  { key: 'subscriptionKept', icon: 'credit-card-outline', tone: 'warning' },
];

/** The same in every language, so that it can be typed on any keyboard. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { deleteAccount } = useAccountActions();
  const email = useAccountStore(state => state.profile?.email ?? '');
  const isOffline = useIsOffline();
  const [confirmation, setConfirmation] = useState('');
  const [isPinPromptVisible, setIsPinPromptVisible] = useState(false);
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen
      body="form"
      title={t('account.deletion.title')}
      footer={
        <>
          {isOffline && (
            <Notice tone="neutral" icon="cloud-off-outline" message={t('common.needsConnection')} />
          )}
          <Button
            variant="danger"
            label={t('account.deletion.submit')}
            isDisabled={!isConfirmed || isOffline}
            onPress={() => setIsPinPromptVisible(true)}
          />
        </>
      }
    >
      <Notice
        tone="warning"
        title={t('account.deletion.heading')}
        message={t('account.deletion.message', { email: formatEmail(email) })}
      />
      <FactList facts={CONSEQUENCES} />
      <TextField
        label={t('account.deletion.confirmLabel', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={confirmation}
        onChangeText={setConfirmation}
      />
      <PinPrompt
        isVisible={isPinPromptVisible}
        message={t('account.deletion.pinMessage')}
        onSubmit={deleteAccount}
        onCancel={() => setIsPinPromptVisible(false)}
      />
    </Screen>
  );
}
