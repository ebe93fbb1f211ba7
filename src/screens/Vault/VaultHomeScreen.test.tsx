import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestItem } from '../../../testing/itemFactory';
import { OWNER_ID, renderVaultHome } from '../../../testing/renderVaultScreen';
import { pressButton } from '../../../testing/userActions';

const account = createTestItem({ payload: { value_inr: 48_230_000 } });
const gold = createTestItem({ category: 'other', payload: { title: 'Bangles', subtype: 'gold' } });
const loan = createTestItem({
  kind: 'liability',
  category: 'loan',
  payload: { title: 'Car loan' },
});
const items = [account, gold, loan];

function listVisibleTitles(): string[] {
  return items.map(item => item.payload.title).filter(title => screen.queryByText(title));
}

it('counts only assets against the limit', async () => {
  await renderVaultHome({ items });

  expect(await screen.findByText('2 / 5 assets')).toBeOnTheScreen();
});

it('lists the items of the chosen tab', async () => {
  await renderVaultHome({ items });

  await userEvent.press(await screen.findByRole('tab', { name: 'Liabilities' }));

  expect(listVisibleTitles()).toEqual(['Car loan']);
});

it('lists the items of the chosen category', async () => {
  await renderVaultHome({ items });

  await pressButton('Gold 1');

  expect(listVisibleTitles()).toEqual(['Bangles']);
});

it('searches across all tabs', async () => {
  await renderVaultHome({ items });
  await pressButton('Search');

  fireEvent.changeText(screen.getByLabelText('Search your records'), 'CAR');

  expect(listVisibleTitles()).toEqual(['Car loan']);
});

it('hides every amount on request', async () => {
  await renderVaultHome({ items });
  expect(await screen.findAllByText(/₹\d/)).not.toEqual([]);

  await pressButton(/Hide amounts/);

  expect(screen.queryAllByText(/₹\d/)).toEqual([]);
});

it('marks an unreadable item and still lists the others', async () => {
  const unreadableItem = {
    id: 'damaged',
    vault_id: OWNER_ID,
    kind: 'asset',
    category: 'ppf',
  } as const;

  await renderVaultHome({ items, unreadableItems: [unreadableItem] });

  expect(await screen.findByText('This record can’t be opened')).toBeOnTheScreen();
  expect(listVisibleTitles()).toEqual(['SBI Savings', 'Bangles']);
});

it('does not present a vault that has not loaded as empty', async () => {
  const { vault } = await renderVaultHome({});
  await screen.findByText(/Add your first/);

  act(() => vault.state.setState({ vaults: {} }));

  expect(screen.queryByText(/Add your first|₹0/)).toBeNull();
});
