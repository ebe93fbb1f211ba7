import { useEffect, useRef } from 'react';

import type { CameraCaptureProps } from '../componentTypes';
import { openFileChooser } from './filePicker';

/** Opens the camera app of a phone's browser, which has its own torch, retake and confirm. */
export function CameraCapture({ onFinish }: CameraCaptureProps) {
  const hasOpened = useRef(false);

  useEffect(() => {
    if (!hasOpened.current) {
      hasOpened.current = true;
      void openFileChooser({ accept: 'image/*', capture: 'environment' }).then(onFinish);
    }
  }, [onFinish]);

  return null;
}
