import { fireEvent, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { DangerSection } from './DangerSection';

describe('DangerSection', () => {
  it('counts unsynced items and documents before it signs out', async () => {
    const signOut = jest.fn();
    const vaultState = createStore(() => ({ vaults: {}, unsyncedCount: 2, failedMutations: [] }));
    const documentState = createStore(() => ({
      vaults: {},
      uploads: {},
      refusedChanges: [],
      offlineDocumentIds: new Set<string>(),
      unsyncedCount: 1,
    }));
    renderWithProviders(<DangerSection />, {
      services: { account: { signOut } },
      session: { vault: { state: vaultState }, documents: { state: documentState } },
    });

    fireEvent.press(await screen.findByText('Sign out'));

    expect(screen.getByText(/^3 changes are only on this device/)).toBeOnTheScreen();
    expect(signOut).not.toHaveBeenCalled();
  });
});
