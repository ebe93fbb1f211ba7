import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { BottomSheet } from './BottomSheet';

async function dragTitle(distance: number) {
  const onClose = jest.fn();
  renderWithProviders(
    <BottomSheet isVisible title="Add a record" onClose={onClose}>
      <View />
    </BottomSheet>,
  );
  const title = await screen.findByText('Add a record');
  fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 400 } });
  fireEvent(title, 'responderMove', { nativeEvent: { pageY: 400 + distance } });
  fireEvent(title, 'responderRelease', { nativeEvent: { pageY: 400 + distance } });
  return onClose;
}

it('closes after a long drag down', async () => {
  expect(await dragTitle(120)).toHaveBeenCalledTimes(1);
});

it.each([20, -120])('stays open after a drag of %d points', async distance => {
  expect(await dragTitle(distance)).not.toHaveBeenCalled();
});
