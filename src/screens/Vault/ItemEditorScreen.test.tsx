import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestItem, createTestNominee } from '../../../testing/itemFactory';
import { OWNER_ID, renderVaultScreen } from '../../../testing/renderVaultScreen';
import { pressButton, typeText } from '../../../testing/userActions';
import { AppError } from '../../domain/errors';
import type { SaveItemRequest } from '../../services/vault/vaultTypes';

const NEW_BANK_ACCOUNT = { kind: 'asset', category: 'bank_account' } as const;
const item = createTestItem({ version: 3 });
const itemParams = { vaultId: OWNER_ID, itemId: item.id };
const fiveAssets = Array.from({ length: 5 }, () => createTestItem());

async function saveForm(saveItem: jest.Mock): Promise<SaveItemRequest> {
  await pressButton('Save');
  await waitFor(() => expect(saveItem).toHaveBeenCalled());
  return (saveItem.mock.lastCall as [SaveItemRequest])[0];
}

describe('at the asset limit', () => {
  it('opens Plan instead of a new asset', async () => {
    await renderVaultScreen(['ItemEditor', NEW_BANK_ACCOUNT], { items: fiveAssets });

    expect(await screen.findByText('Plan, limit: assets')).toBeOnTheScreen();
  });

  it('still opens a new liability', async () => {
    await renderVaultScreen(['ItemEditor', { kind: 'liability', category: 'loan' }], {
      items: fiveAssets,
    });

    expect(await screen.findByLabelText('Lender')).toBeOnTheScreen();
  });
});

describe('a new item', () => {
  it('keeps a typed title when the institution changes', async () => {
    await renderVaultScreen(['ItemEditor', NEW_BANK_ACCOUNT]);
    await typeText('Title', 'Pension account');

    await typeText('Bank', 'Canara Bank');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pension account');
  });

  it('starts with the claim process of its entitlement template', async () => {
    const params = { kind: 'entitlement', category: 'other', template: 'edli' } as const;
    const { vault } = await renderVaultScreen(['ItemEditor', params]);

    const { content } = await saveForm(vault.saveItem);

    expect(content.payload.claim_process).toContain('EPF death claim');
  });

  it('starts with the holder of the item that suggested it', async () => {
    const holders = [{ name: 'Arjun' }];
    const epf = createTestItem({ category: 'epf', payload: { holders } });
    const { vault } = await renderVaultScreen(
      [
        'ItemEditor',
        { kind: 'entitlement', category: 'other', template: 'edli', holderItemId: epf.id },
      ],
      { items: [epf] },
    );

    const { content } = await saveForm(vault.saveItem);

    expect(content.payload.holders).toEqual(holders);
  });

  it("adds a suggested nominee with that person's relation and the whole share", async () => {
    const nominees = [createTestNominee({ name: 'Diya', relation: 'Daughter', share_pct: 40 })];
    const { vault } = await renderVaultScreen(['ItemEditor', NEW_BANK_ACCOUNT], {
      items: [createTestItem({ payload: { nominees } })],
    });
    await typeText('Bank', 'SBI');

    await pressButton('Add Diya as a nominee');

    const { content } = await saveForm(vault.saveItem);
    expect(content.payload.nominees).toEqual([
      { name: 'Diya', relation: 'Daughter', share_pct: 100 },
    ]);
  });

  it('saves a holder whose name was typed but not confirmed', async () => {
    const { vault } = await renderVaultScreen(['ItemEditor', NEW_BANK_ACCOUNT]);
    await typeText('Bank', 'SBI');
    await pressButton('Someone else');

    await typeText('Their full name', 'Arjun');

    const { content } = await saveForm(vault.saveItem);
    expect(content.payload.holders).toEqual([{ name: null }, { name: 'Arjun' }]);
  });
});

describe('an edit', () => {
  it('is based on the version that it started from, even after a sync', async () => {
    const { vault } = await renderVaultScreen(['ItemEditor', itemParams], { items: [item] });
    await typeText('Balance', '500');
    const syncedItems = { items: [{ ...item, version: 4 }], deletedItems: [], unreadableItems: [] };
    act(() => vault.state.setState({ vaults: { [OWNER_ID]: syncedItems } }));

    const { baseVersion } = await saveForm(vault.saveItem);

    expect(baseVersion).toBe(3);
  });

  it('asks before changes are discarded', async () => {
    await renderVaultScreen(['ItemEditor', itemParams], { items: [item] });
    await typeText('Balance', '500');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps what was typed when the save fails', async () => {
    const { vault } = await renderVaultScreen(['ItemEditor', itemParams], { items: [item] });
    vault.saveItem.mockRejectedValue(new AppError('storage_failed', 'Injected fault'));
    await typeText('Balance', '500');

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t save on this device/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('500');
  });

  it('leaves no draft behind once it is saved', async () => {
    const { context } = await renderVaultScreen(['ItemEditor', itemParams], { items: [item] });
    await typeText('Balance', '500');

    await pressButton('Save');

    await screen.findByText('Tabs');
    expect(await context.encryptedStorage.listNames('item_draft')).toEqual([]);
  });
});

describe('changing the kind of record', () => {
  async function chooseCategory(name: string) {
    await pressButton(/More details/);
    await pressButton(/Kind of record/);
    await userEvent.press(await screen.findByRole('radio', { name }));
    // iOS reports that the sheet has closed. The test renderer does not.
    const sheet = screen.UNSAFE_getByProps({ 'aria-label': 'Kind of record', transparent: true });
    fireEvent(sheet, 'dismiss');
  }

  it('asks before the nominees are removed', async () => {
    const items = [{ ...item, payload: { ...item.payload, nominees: [createTestNominee()] } }];
    await renderVaultScreen(['ItemEditor', itemParams], { items });

    await chooseCategory('Loan');

    expect(await screen.findByText(/Sunita Sharma will be removed/)).toBeOnTheScreen();
  });

  it('opens Plan when a liability would become an asset over the limit', async () => {
    const loan = createTestItem({ id: item.id, kind: 'liability', category: 'loan' });
    await renderVaultScreen(['ItemEditor', itemParams], { items: [...fiveAssets, loan] });

    await chooseCategory('Fixed deposit');

    expect(await screen.findByText('Plan, limit: assets')).toBeOnTheScreen();
  });
});

describe('a trusted person', () => {
  it("saves into the owner's vault", async () => {
    const { vault } = await renderVaultScreen(['ItemEditor', itemParams], {
      items: [item],
      permission: 'edit',
    });

    expect(await saveForm(vault.saveItem)).toMatchObject(itemParams);
  });

  it('gets no form with view access', async () => {
    await renderVaultScreen(['ItemEditor', itemParams], { items: [item], permission: 'view' });

    expect(await screen.findByText('You can view this record, but not edit it')).toBeOnTheScreen();
  });
});
