import type { Page } from '@playwright/test';

import { seedSampleFamily } from '../dev/seed/seedSteps';
import { TEST_PIN } from '../dev/testLogins';
import { createTestItemContent } from '../testing/itemFactory';
import { createTestAccount } from '../testing/server/testDevice';
import { addItems } from '../testing/server/vaultScenarios';
import { enterPin, unlockApp } from './support/appActions';
import { expect, test } from './support/fixtures';
import { addNominee, saveItem } from './support/itemActions';

function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

async function openPath(page: Page, path: string) {
  await page.goto(new URL(path, page.url()).href);
  await unlockApp(page);
}

function getPrintedPage(page: Page) {
  return page.frameLocator('iframe[srcdoc]').locator('body');
}

test(
  'a trusted person ticks a claim step and prints the summary while offline',
  { tag: '@preparedness' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server, { displayName: 'Meera Sharma' });
    const trustedPerson = await createTestAccount(server, { displayName: 'Arjun Sharma' });
    await seedSampleFamily(owner, trustedPerson);
    const page = await openUnlockedPage(trustedPerson);
    await openPath(page, `/summary/${owner.userId}`);
    await expect(page.getByText('This covers only part of the vault')).toBeVisible();
    await page.context().setOffline(true);

    await findButton(page, 'After a death: do these first').click();
    await findButton(page, /Home loan.*A joint holder survives/).click();
    await page.getByRole('checkbox', { name: /The surviving borrower remains liable/ }).click();
    await findButton(page, 'Back').click();
    await expect(findButton(page, /Home loan.*1 of 4 done/)).toBeVisible();

    await findButton(page, 'Print the summary').click();
    await findButton(page, 'Print or save as PDF').click();
    await expect(getPrintedPage(page)).toContainText('•••• 4821');
    await expect(getPrintedPage(page)).not.toContainText('Salary account');
  },
);

test(
  'the owner’s preview of a share has only its records',
  { tag: '@preparedness' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server);
    await seedSampleFamily(owner, await createTestAccount(server, { displayName: 'Arjun' }));
    const shareId = owner.session.sharing.state.getState().outgoingShares[0]?.record.id;
    const page = await openUnlockedPage(owner);

    await openPath(page, `/summary/${owner.userId}?previewShareId=${shareId}`);
    await findButton(page, /^Owed$/).click();

    await expect(findButton(page, 'What to do: Home loan')).toBeVisible();
    await expect(findButton(page, /HDFC credit card/)).toBeHidden();
  },
);

test(
  'the owner fixes one readiness check and dismisses another',
  { tag: '@preparedness' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server);
    await addItems(owner, [createTestItemContent()]);
    const page = await openUnlockedPage(owner);

    await findButton(page, '2 things need your attention').click();
    await findButton(page, /Register a nominee with State Bank of India/).click();
    await addNominee(page, 'Arjun Sharma', 'Husband');
    await saveItem(page);
    await findButton(page, 'Dismiss: Nobody else can see your records').click();

    await expect(page.getByRole('heading', { name: 'Nothing needs your attention' })).toBeVisible();
    await expect(findButton(page, 'Show dismissed (1)')).toBeVisible();
  },
);

test(
  'the recovery sheet prints the account’s words after the PIN',
  { tag: '@preparedness' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server);
    const page = await openUnlockedPage(owner);

    await page.getByRole('tab', { name: 'Settings' }).click();
    await findButton(page, 'Recovery sheet').click();
    await findButton(page, 'Continue').click();
    await enterPin(page, TEST_PIN);
    await findButton(page, 'Print a recovery sheet').click();

    await expect(getPrintedPage(page).locator('.words li')).toHaveText(
      owner.recoveryPhrase.split(' ').map((word, index) => `${index + 1}${word}`),
    );
  },
);
