import { expect, type Page } from '@playwright/test';

import { fetchSignInCode } from '../../dev/inbox/inboxClient';
import { getTestEnvironment } from '../../dev/nodeEnvironment';
import { TEST_PIN } from '../../dev/testLogins';
import { waitUntil } from '../../testing/waitUntil';

function getDigitKey(page: Page, digit: string) {
  return page.getByRole('button', { name: digit, exact: true });
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) {
    await getDigitKey(page, digit).click();
  }
}

/** Enters `TEST_PIN` on the Lock screen and waits until that screen is gone. */
export async function unlockApp(page: Page): Promise<void> {
  await enterPin(page, TEST_PIN);
  await expect(getDigitKey(page, '7')).toBeHidden();
}

/** The newest code that the Functions emulator mailed to `email`. Waits for the first one. */
export function readSignInCode(email: string): Promise<string> {
  return waitUntil(() => fetchSignInCode(getTestEnvironment().inboxUrl, email));
}
