import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, IconButton, Screen, TextField } from '../../../components';

interface PasswordPromptProps {
  title: string;
  /** The attempt that failed, or null before the first. */
  rejectedPassword: string | null;
  onSubmit: (password: string) => void;
}

export function PasswordPrompt({ title, rejectedPassword, onSubmit }: PasswordPromptProps) {
  const { t } = useTranslation();
  const [password, setPassword] = useState(rejectedPassword ?? '');
  const [isVisible, setIsVisible] = useState(false);
  const submitPassword = () => onSubmit(password);

  return (
    <Screen
      title={title}
      leading="close"
      body="form"
      footer={
        <Button
          icon="lock-open-variant-outline"
          label={t('documents.detail.open')}
          isDisabled={password === ''}
          onPress={submitPassword}
        />
      }
    >
      <View>
        <EmptyState
          illustration="key"
          title={t('documents.viewer.passwordTitle')}
          message={t('documents.viewer.passwordMessage')}
        />
      </View>
      <TextField
        autoFocus
        label={t('documents.viewer.password')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        error={password === rejectedPassword ? t('documents.viewer.passwordIncorrect') : undefined}
        trailing={
          <IconButton
            variant="plain"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'documents.viewer.hidePassword' : 'documents.viewer.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        }
      />
    </Screen>
  );
}
