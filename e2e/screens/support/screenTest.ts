import { test as appTest } from '../../support/fixtures';
import { captureScreenshots, checkAccessibility, type ScreenInspector } from './inspectors';

export interface ScreenOptions {
  inspectionMode: 'accessibility' | 'screenshots';
}

/** A scenario drives the app, and calls `inspectScreen` in each state that it reaches. */
export const test = appTest.extend<ScreenOptions & { inspectScreen: ScreenInspector }>({
  inspectionMode: ['accessibility', { option: true }],
  // No state is inspected in the middle of an animation.
  contextOptions: { reducedMotion: 'reduce' },

  async inspectScreen({ inspectionMode }, provide, testInfo) {
    testInfo.slow();
    await provide(inspectionMode === 'screenshots' ? captureScreenshots : checkAccessibility);
  },
});
