import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

import { getButton, getItemRow } from './itemActions';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createTestFile(name: string, content: Uint8Array, mimeType = ''): TestFile {
  return { name, mimeType, buffer: Buffer.from(content) };
}

export function readFixture(name: string): Promise<Buffer> {
  return readFile(`e2e/fixtures/${name}`);
}

export async function openDocumentsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Documents' }).click();
}

/** Presses a source in the open add-document sheet. */
export async function openFileChooser(page: Page, source = 'Choose a file'): Promise<FileChooser> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  return fileChooser;
}

export async function addFiles(page: Page, files: TestFile[], source?: string): Promise<void> {
  await openDocumentsTab(page);
  await getButton(page, 'Add document').click();
  await (await openFileChooser(page, source)).setFiles(files);
}

/** Goes from a list that shows the document to its viewer. */
export async function openViewer(page: Page, fileName: string): Promise<void> {
  await getItemRow(page, fileName).click();
  await getButton(page, 'Open').click();
}

/** Saves a copy from the open viewer, and resolves to its bytes. */
export async function saveCopy(page: Page): Promise<Buffer> {
  const saveButton = getButton(page, 'Save or share a copy');
  await saveButton.waitFor({ timeout: 120_000 });
  const download = page.waitForEvent('download');
  await saveButton.click();
  return readFile(await (await download).path());
}
