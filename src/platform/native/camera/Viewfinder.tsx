import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';

import { Button, IconButton } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createAppLifecycle } from '../../appLifecycle';
import type { PickedFile } from '../../fileTypes';
import { createPhotoName, importPickedFile } from '../files/pickedFiles';
import { CameraLayout } from './CameraLayout';
import { CameraUnavailable, CornerGuides, ShutterButton } from './viewfinderParts';

type SessionStatus = 'stopped' | 'running' | 'failed';

interface ViewfinderProps {
  onCapture: (photo: PickedFile) => void;
  onClose: () => void;
}

export function Viewfinder({ onCapture, onClose }: ViewfinderProps) {
  const { t } = useTranslation();
  const [lifecycle] = useState(createAppLifecycle);
  const isInForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground);
  const [status, setStatus] = useState<SessionStatus>('stopped');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  // Setting the torch mode fails without a torch or a running session.
  const canUseTorch = useCameraDevice('back')?.hasTorch === true && status === 'running';
  const torchMode = isTorchOn ? 'on' : 'off';

  const capture = useAsyncAction(async () => {
    const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
    onCapture(await importPickedFile(filePath, { name: createPhotoName(), mime: 'image/jpeg' }));
  });

  if (status === 'failed') {
    return (
      <CameraLayout
        title={t('platform.camera.title')}
        controls={<Button label={t('common.retry')} onPress={() => setStatus('stopped')} />}
        onClose={onClose}
      >
        <CameraUnavailable />
      </CameraLayout>
    );
  }

  return (
    <CameraLayout
      title={t('platform.camera.title')}
      headerAction={
        canUseTorch && (
          <IconButton
            variant="onBrand"
            icon={isTorchOn ? 'flash' : 'flash-off'}
            label={t(isTorchOn ? 'platform.camera.torchOff' : 'platform.camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      message={t(capture.error ? 'platform.camera.captureFailed' : 'platform.camera.hint')}
      isMessageError={Boolean(capture.error)}
      controls={
        <ShutterButton
          isBusy={capture.isBusy}
          isDisabled={status !== 'running'}
          onPress={() => capture.run()}
        />
      }
      onClose={onClose}
    >
      <Camera
        device="back"
        outputs={[photoOutput]}
        isActive={isInForeground}
        torchMode={canUseTorch ? torchMode : undefined}
        enableNativeTapToFocusGesture
        enableNativeZoomGesture
        // Android's default surface ignores the rounded corners of its parent.
        implementationMode="compatible"
        style={StyleSheet.absoluteFill}
        onStarted={() => setStatus('running')}
        onStopped={() => setStatus(current => (current === 'running' ? 'stopped' : current))}
        // A running session also reports minor errors here, such as a superseded torch request.
        onError={() => setStatus(current => (current === 'running' ? current : 'failed'))}
      />
      <CornerGuides />
    </CameraLayout>
  );
}
