import { createTestAccount } from '../testing/server/testDevice';
import { expect, test } from './support/fixtures';
import { fillTextboxes, openNewItemEditor, saveItem } from './support/itemActions';
import { addNumberedAssets, advanceAccountClock } from './support/planActions';

test(
  'asks for a rating after the third save of a week-old account, and records it on the account',
  { tag: '@rating-prompt' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server);
    await addNumberedAssets(owner, 2);
    await advanceAccountClock(owner, 7);
    const page = await openUnlockedPage(owner);
    const prompt = page.getByText('Store rating prompt');
    await openNewItemEditor(page, 'Bank account');
    await fillTextboxes(page, { Bank: 'SBI', Title: 'SBI Savings' });
    await expect(prompt).toBeHidden();

    await saveItem(page);

    await expect(prompt).toBeVisible();
    const user = (await server.collections.users.doc(owner.userId).get()).data();
    expect(user?.last_rating_prompt_at).toEqual(expect.any(Number));
  },
);
