import type { Page } from '@playwright/test';

import { TEST_PIN } from '../../../dev/testLogins';

/** In the wide layout both panes can match `name`. The detail pane and dialogs come last. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).last().click();
}

/** Waits for `text`, and scrolls it into view. */
export async function revealText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
}

export async function closeDialog(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Types `TEST_PIN` on the keyboard once a PIN pad shows, and waits until the pad is gone. */
export async function typePin(page: Page): Promise<void> {
  const digitKey = page.getByRole('button', { name: '7', exact: true });
  await digitKey.waitFor();
  await page.keyboard.type(TEST_PIN);
  await digitKey.waitFor({ state: 'hidden' });
}

/** Leaves every later call of `operationName` unanswered, so that screens stay in their loading state. */
export async function stallOperation(page: Page, operationName: string): Promise<void> {
  await page.route('**/callOperation', async route => {
    if (!route.request().postData()?.includes(`"${operationName}"`)) {
      await route.fallback();
    }
  });
}
