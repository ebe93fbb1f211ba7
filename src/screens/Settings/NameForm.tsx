import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, showToast, TextField } from '../../components';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '../../domain/displayName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useProfileActions } from '../../store/profileStore';

export function NameForm({ currentName, onSaved }: { currentName: string; onSaved: () => void }) {
  const { t } = useTranslation();
  const { updateDisplayName } = useProfileActions();
  const isOffline = useIsOffline();
  const [name, setName] = useState(currentName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedName = displayNameSchema.safeParse(name);

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (parsedName.success && !isOffline) {
      await updateDisplayName(parsedName.data);
      showToast(t('settings.profile.saved'));
      onSaved();
    }
  });

  return (
    <>
      <TextField
        label={t('settings.profile.nameLabel')}
        icon="account-outline"
        hint={t('settings.profile.nameHint')}
        error={hasSubmitted && !parsedName.success ? t('settings.profile.nameRequired') : null}
        value={name}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
      />
      {isOffline && (
        <Notice tone="neutral" icon="cloud-off-outline" message={t('common.needsConnection')} />
      )}
      <ErrorNotice message={save.errorMessage} />
      <Button
        label={t('common.save')}
        isBusy={save.isBusy}
        isDisabled={isOffline}
        onPress={save.run}
      />
    </>
  );
}
