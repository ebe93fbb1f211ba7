import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../store/appContext';

interface PermissionNoticeProps {
  permission: 'camera' | 'gallery';
  onPickFile: () => void;
}

export function PermissionNotice({ permission, onPickFile }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useDependencies().filePicker;
  const settings = useAsyncAction(async () => openSystemSettings?.());
  return (
    <>
      <Notice
        tone="warning"
        icon={permission === 'camera' ? 'camera-off-outline' : 'image-off-outline'}
        title={t(`documents.add.${permission}DeniedTitle`)}
        message={t(`documents.add.${permission}Denied`)}
      />
      <ErrorNotice message={settings.errorMessage} />
      <Button icon="folder-outline" label={t('documents.add.files')} onPress={onPickFile} />
      {openSystemSettings && (
        <Button
          variant="tonal"
          icon="cog-outline"
          label={t('documents.add.openSettings')}
          onPress={() => settings.run()}
        />
      )}
    </>
  );
}
