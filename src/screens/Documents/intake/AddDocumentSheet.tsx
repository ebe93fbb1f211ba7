import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  CardGroup,
  ListRow,
  Notice,
  showToast,
  SkeletonList,
} from '../../../components';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { useDependencies } from '../../../store/appContext';
import {
  useAddedDocuments,
  useIntakeActions,
  useIntakeStore,
} from '../../../store/documentIntakeStore';
import { useVaultDocuments } from '../../../store/documentStore';
import { useOwnVaultId } from '../../../store/vaultStore';
import { PermissionNotice } from './PermissionNotice';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', tone: 'primary' },
  { source: 'gallery', icon: 'image-outline', tone: 'investment' },
  { source: 'files', icon: 'folder-outline', tone: 'property' },
] as const;

/** Mounted once per session. It stays open under a picker, and shows why a file was refused. */
export function AddDocumentSheet() {
  const { t } = useTranslation();
  const { CameraCapture } = useDependencies().components;
  const { request, isCameraOpen, deniedSource, pendingFiles, refusals } = useIntakeStore(
    state => state,
  );
  const intake = useIntakeActions(request?.target ?? { type: 'vault' });
  const documents = useVaultDocuments(useOwnVaultId())?.documents;

  useAddedDocuments(
    target => target.type !== 'draft',
    documentIds => {
      const name = documents?.find(({ id }) => id === documentIds[0])?.payload.file_name;
      showToast(t('documents.add.added', { count: documentIds.length, name }));
    },
  );

  function renderBody() {
    if (pendingFiles.length > 0) {
      const message = t('documents.add.preparing', { count: pendingFiles.length });
      return (
        <>
          <Notice tone="primary" message={message} />
          <SkeletonList rowCount={2} />
        </>
      );
    }
    if (deniedSource === 'camera' || deniedSource === 'gallery') {
      return (
        <PermissionNotice permission={deniedSource} onPickFile={() => intake.pickFiles('files')} />
      );
    }
    return (
      <CardGroup>
        {SOURCES.map(({ source, icon, tone }) => (
          <ListRow
            key={source}
            icon={icon}
            tone={tone}
            title={t(`documents.add.${source}`)}
            subtitle={t(`documents.add.${source}Hint`)}
            onPress={() => (source === 'camera' ? intake.openCamera() : intake.pickFiles(source))}
          />
        ))}
      </CardGroup>
    );
  }

  return (
    <BottomSheet
      isVisible={request !== null}
      title={t('documents.add.title')}
      subtitle={t('documents.add.limits')}
      onClose={intake.closeSheet}
    >
      {refusals.map(({ fileName, errorCode }, index) => (
        <Notice
          key={index}
          tone="error"
          title={fileName === null ? undefined : t('documents.add.refused', { name: fileName })}
          message={getErrorCodeMessage(t, errorCode)}
        />
      ))}
      {renderBody()}
      {isCameraOpen && <CameraCapture onFinish={result => intake.acceptPick('camera', result)} />}
    </BottomSheet>
  );
}
