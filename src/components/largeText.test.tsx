import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { ListRow, SearchField, Text } from '.';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale } });
}

describe('ListRow', () => {
  async function renderRow() {
    renderWithProviders(<ListRow title="Arjun Sharma" leading={<Text>AS</Text>} />);
    await screen.findByText('Arjun Sharma');
  }

  it('shows its leading element at a font scale of 1.3', async () => {
    setFontScale(1.3);

    await renderRow();

    expect(screen.getByText('AS')).toBeOnTheScreen();
  });

  it('omits its leading element at a font scale of 2', async () => {
    setFontScale(2);

    await renderRow();

    expect(screen.queryByText('AS')).toBeNull();
  });
});

it("keeps a SearchField's full label when large text shortens its placeholder", async () => {
  setFontScale(2);

  renderWithProviders(
    <SearchField placeholder="Search documents" value="" onChangeText={jest.fn()} />,
  );

  expect(await screen.findByPlaceholderText('Search')).toHaveAccessibleName('Search documents');
});
