import { act, screen } from '@testing-library/react-native';

import { createTestItem } from '../../../testing/itemFactory';
import { OWNER_ID, renderVaultScreen } from '../../../testing/renderVaultScreen';
import { pressButton } from '../../../testing/userActions';

const item = createTestItem({ payload: { identifier: '001234564821' } });
const params = { vaultId: OWNER_ID, itemId: item.id };

function listOfferedActions(): string[] {
  return ['Edit', 'Share', 'More options'].filter(name => screen.queryByRole('button', { name }));
}

it.each([
  ['the owner', undefined, ['Edit', 'Share', 'More options']],
  ['an editor', 'edit', ['Edit']],
  ['a viewer', 'view', []],
] as const)('offers %s only the permitted actions', async (_role, permission, expectedActions) => {
  await renderVaultScreen(['ItemDetail', params], { items: [item], permission });

  expect(screen.getByText('SBI Savings')).toBeOnTheScreen();
  expect(listOfferedActions()).toEqual(expectedActions);
});

it("shows a trusted person the owner's name as the default holder", async () => {
  await renderVaultScreen(['ItemDetail', params], { items: [item], permission: 'view' });

  expect(screen.getByText('Meera Sharma')).toBeOnTheScreen();
});

it('masks the identifier until it is revealed', async () => {
  await renderVaultScreen(['ItemDetail', params], { items: [item] });
  expect(screen.queryByText('001234564821')).toBeNull();

  await pressButton('Show Account number');

  expect(screen.getByText('001234564821')).toBeOnTheScreen();
});

it('masks hidden amounts until they are revealed', async () => {
  await renderVaultScreen(['ItemDetail', params], {
    items: [{ ...item, payload: { ...item.payload, value_inr: 500_000 } }],
    preferences: { areAmountsHidden: true },
  });
  expect(screen.queryByText('₹5,000.00')).toBeNull();

  await pressButton('Show this record’s amounts');

  expect(screen.getByText('₹5,000.00')).toBeOnTheScreen();
});

it('lists the loan that is secured on the asset', async () => {
  const loan = createTestItem({
    kind: 'liability',
    category: 'loan',
    payload: { secured_on_item_id: item.id, outstanding_inr: 284_000_000 },
  });

  await renderVaultScreen(['ItemDetail', params], { items: [item, loan] });

  expect(screen.getByText('₹28,40,000.00')).toBeOnTheScreen();
});

it('stops showing the item when access ends', async () => {
  const { vault } = await renderVaultScreen(['ItemDetail', params], {
    items: [item],
    permission: 'view',
  });

  act(() => vault.state.setState({ vaults: {} }));

  expect(screen.getByText('This record is no longer here')).toBeOnTheScreen();
});
