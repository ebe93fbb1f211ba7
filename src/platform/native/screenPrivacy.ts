import type { ScreenPrivacy } from '../types';
import SandookDevice from './specs/NativeSandookDevice';

export function createNativeScreenPrivacy(): ScreenPrivacy {
  const activeBlocks = new Set<symbol>();

  return {
    blockScreenshots() {
      const block = Symbol('screenshot block');
      activeBlocks.add(block);
      SandookDevice.setScreenshotsBlocked(true);
      return () => {
        activeBlocks.delete(block);
        SandookDevice.setScreenshotsBlocked(activeBlocks.size > 0);
      };
    },
  };
}
