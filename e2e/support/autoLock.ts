import type { Page } from '@playwright/test';

import { AUTO_LOCK_DELAY_MS } from '../../src/domain/pinPolicy';

async function setPageVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  await page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Keeps the page in the background for long enough that the app locks. */
export async function triggerAutoLock(page: Page): Promise<void> {
  await setPageVisibility(page, 'hidden');
  // `page.clock` would also reset `performance.now`, which the Lock screen reads as a lockout.
  await page.evaluate(offsetMs => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
  }, AUTO_LOCK_DELAY_MS + 1000);
  await setPageVisibility(page, 'visible');
}
