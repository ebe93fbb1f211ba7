import type { Locator, Page } from '@playwright/test';

import { getButton, getTextbox } from './itemActions';

export async function openFamilyTab(page: Page, section: 'Sharing' | 'Shared with me') {
  await page.getByRole('tab', { name: 'Family' }).click();
  await page.getByRole('tab', { name: section }).click();
}

/** From the editor's first step to its second. */
export async function enterGranteeEmail(page: Page, email: string) {
  await getTextbox(page, 'Their email address').fill(email);
  await getButton(page, 'Continue').click();
}

/** From the editor's scope step to its review, keeping the default permission. */
export async function continueToReview(page: Page) {
  await getButton(page, 'Continue').click();
  await page.getByRole('heading', { name: 'What can they do?' }).waitFor();
  await getButton(page, 'Continue').click();
}

/** Invites `email` to view the records named `titles`. Ends on the new share's detail. */
export async function shareRecords(page: Page, email: string, titles: string[]) {
  await openFamilyTab(page, 'Sharing');
  await getButton(page, 'New share').click();
  await enterGranteeEmail(page, email);
  for (const title of titles) {
    await page.getByRole('checkbox', { name: title }).click();
  }
  await continueToReview(page);
  await getButton(page, 'Send invitation').click();
  await getButton(page, 'Cancel invitation').waitFor();
}

export async function acceptInvitation(page: Page) {
  await openFamilyTab(page, 'Shared with me');
  await getButton(page, 'Accept').click();
  await getButton(page, 'Not now').click();
}

/** Presses the button `label`, and then `confirmLabel` in the dialog that it opens. */
export async function confirmAction(page: Page, label: string, confirmLabel = label) {
  await getButton(page, label).click();
  await getButton(page.getByRole('dialog'), confirmLabel).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Starts from any tab. */
export async function openNotifications(page: Page) {
  await page.getByRole('tab', { name: 'Vault' }).click();
  await page.getByRole('button', { name: 'Notifications' }).click();
}

/** The screens beneath the current one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}
