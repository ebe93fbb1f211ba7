import type { Locator, Page } from '@playwright/test';

export function getTextbox(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function getButton(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('button', { name: label, exact: true });
}

/** The row of Vault Home, or of any list of items, that starts with `title`. */
export function getItemRow(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Presses "+" and then the tile named `tileLabel`, such as "Bank account". */
export async function openNewItemEditor(page: Page, tileLabel: string, kindLabel = 'Assets') {
  await getButton(page, 'Add to your vault').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('tab', { name: kindLabel }).click();
  await getButton(sheet, tileLabel).click();
}

export async function fillTextboxes(scope: Page | Locator, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getTextbox(scope, label).fill(text);
  }
}

export async function addNominee(page: Page, name: string, relation: string) {
  await getButton(page, 'Add nominee').click();
  const nominee = page.getByRole('group', { name: /^Nominee \d+$/ }).last();
  await fillTextboxes(nominee, { Name: name, Relation: relation });
}

/** Saves the open editor. A new item returns to Vault Home, and an edited one to its detail. */
export async function saveItem(page: Page) {
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}
