/** These two libraries are C++ objects with a thin JavaScript layer, so each is replaced whole. */
import { randomUUID } from 'node:crypto';

import { argon2id } from 'hash-wasm';
import { useEffect, useEffectEvent } from 'react';
import type { Argon2Params } from 'react-native-quick-crypto';
import type { CameraViewProps } from 'react-native-vision-camera';

import { writeCacheFile } from './fakeFileModules';
import { fakePhone } from './fakePhone';

/** Adds what Node 20 lacks to quick-crypto's own Jest mock, which forwards to `node:crypto`. */
export const fakeQuickCrypto = {
  ...jest.requireActual<object>('react-native-quick-crypto/jest'),
  bufferToString: (buffer: ArrayBuffer, encoding: BufferEncoding, start: number, end: number) =>
    Buffer.from(buffer).toString(encoding, start, end),
  argon2(
    _algorithm: 'argon2id',
    parameters: Argon2Params,
    callback: (error: Error | null, output?: Uint8Array) => void,
  ) {
    argon2id({
      password: parameters.message as Uint8Array,
      salt: parameters.nonce as Uint8Array,
      memorySize: parameters.memory,
      iterations: parameters.passes,
      parallelism: parameters.parallelism,
      hashLength: parameters.tagLength,
      outputType: 'binary',
    }).then(output => callback(null, output), callback);
  },
};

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
