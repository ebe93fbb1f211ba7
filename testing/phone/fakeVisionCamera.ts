/** react-native-vision-camera is native objects with a thin JavaScript layer, so it is replaced whole. */
import { randomUUID } from 'node:crypto';

import { useEffect, useEffectEvent } from 'react';
import type { CameraViewProps } from 'react-native-vision-camera';

import { writeCacheFile } from './fakeFileModules';
import { fakePhone } from './fakePhone';

function Camera({ isActive, torchMode, onStarted, onStopped, onError }: CameraViewProps) {
  const reportSessionState = useEffectEvent(() => {
    if (!fakePhone.camera.isAvailable) {
      return onError?.(new Error('The camera is in use'));
    }
    return isActive ? onStarted?.() : onStopped?.();
  });
  useEffect(() => reportSessionState(), [isActive]);
  useEffect(() => {
    fakePhone.camera.torchMode = torchMode;
  }, [torchMode]);
  return null;
}

const photoOutput = {
  async capturePhotoToFile() {
    if (fakePhone.camera.photo === null) {
      throw new Error('The capture failed');
    }
    return { filePath: writeCacheFile(`${randomUUID()}.jpg`, fakePhone.camera.photo).path };
  },
};

export const fakeVisionCamera = {
  Camera,
  useCameraDevice: () => ({ hasTorch: true }),
  usePhotoOutput: () => photoOutput,
  VisionCamera: {
    get cameraPermissionStatus() {
      return fakePhone.camera.permissionStatus;
    },
    async requestCameraPermission() {
      const { camera } = fakePhone;
      if (camera.permissionStatus === 'not-determined') {
        camera.permissionStatus = camera.willGrantPermission ? 'authorized' : 'denied';
      }
      return camera.permissionStatus === 'authorized';
    },
  },
};
