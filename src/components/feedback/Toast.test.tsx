import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { showToast } from './Toast';

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(async () => {
  jest.useFakeTimers();
  renderWithProviders(<View />);
  await advanceTime(0);
  act(() => showToast('Saved'));
});
afterEach(() => jest.useRealTimers());

describe('showToast', () => {
  it('hides a success message after 3 seconds', async () => {
    await advanceTime(3500);

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('shows a repeated message for its full duration', async () => {
    await advanceTime(2000);

    act(() => showToast('Saved'));
    await advanceTime(2000);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('leaves no timer when its host unmounts during the fade-in', async () => {
    screen.unmount();
    await advanceTime(500);

    expect(jest.getTimerCount()).toBe(0);
  });
});
