import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Modal } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { useOverlayRegistration } from '../../../hooks/useIsOverlayOpen';
import type { CameraCaptureProps } from '../../componentTypes';
import type { PickedFile } from '../../fileTypes';
import { PhotoReview } from './PhotoReview';
import { Viewfinder } from './Viewfinder';

/** Asks for the camera permission if needed, and calls `onDenied` if it is not granted. */
function useCameraAccess(onDenied: () => void): boolean {
  const [isGranted, setIsGranted] = useState(
    () => VisionCamera.cameraPermissionStatus === 'authorized',
  );
  const reportDenial = useEffectEvent(onDenied);

  useEffect(() => {
    if (!isGranted) {
      VisionCamera.requestCameraPermission().then(
        wasGranted => (wasGranted ? setIsGranted(true) : reportDenial()),
        () => reportDenial(),
      );
    }
  }, [isGranted]);

  return isGranted;
}

export function CameraCapture({ onFinish }: CameraCaptureProps) {
  const isGranted = useCameraAccess(() => onFinish({ status: 'permission_denied' }));
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const isConfirmed = useRef(false);
  useOverlayRegistration(true);

  // Deletes a photo that is retaken, cancelled or interrupted by the lock.
  useEffect(
    () => () => {
      if (!isConfirmed.current) {
        void photo?.releaseFile();
      }
    },
    [photo],
  );

  function confirmPhoto(confirmedPhoto: PickedFile) {
    if (!isConfirmed.current) {
      isConfirmed.current = true;
      onFinish({ status: 'picked', files: [confirmedPhoto] });
    }
  }

  const cancelCapture = () => onFinish({ status: 'cancelled' });
  const discardPhoto = () => setPhoto(null);

  return (
    <Modal
      visible={isGranted}
      // The sheet beneath closes soon after, which iOS ignores while this modal is still animating.
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={photo ? discardPhoto : cancelCapture}
    >
      {photo ? (
        <PhotoReview
          uri={photo.uri}
          onRetake={discardPhoto}
          onConfirm={() => confirmPhoto(photo)}
          onClose={cancelCapture}
        />
      ) : (
        <Viewfinder onCapture={setPhoto} onClose={cancelCapture} />
      )}
    </Modal>
  );
}
