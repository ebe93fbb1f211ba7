import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';

import { createTestItem, createTestItemContent } from '../../../testing/itemFactory';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { AppError } from '../../domain/errors';
import type { RootScreenProps } from '../../navigation/types';
import type { SessionContext } from '../../services/session/sessionContext';
import type { SyncState } from '../../services/sync/syncTypes';
import type { VaultState } from '../../services/vault/vaultTypes';
import { ConflictCard } from './ConflictCard';
import { ItemHistoryScreen } from './ItemHistoryScreen';
import { RefusalCard } from './RefusalCard';
import { SyncNotices } from './SyncNotices';

// A toast's timer would otherwise outlive the test environment.
jest.useFakeTimers();

const item = createTestItem({ payload: { notes: 'Their note' } });
const mutation = {
  mutationId: 'mutation',
  vaultId: item.vault_id,
  itemId: item.id,
  action: 'save',
  localContent: createTestItemContent({ payload: { notes: 'My note' } }),
  queuedAt: item.updated_at,
} as const;
const refusal = { ...mutation, cause: 'refusal', errorCode: 'permission_denied' } as const;

function renderInSession(
  element: ReactElement,
  syncState: Partial<SyncState> = {},
  damagedCount = 0,
) {
  const vault = {
    state: createStore<VaultState>(() => ({
      vaults: { [item.vault_id]: { items: [item], deletedItems: [], unreadableItems: [] } },
      unsyncedCount: 3,
      failedMutations: [],
    })),
    retryMutation: jest.fn().mockResolvedValue(undefined),
    discardMutation: jest.fn().mockResolvedValue(undefined),
    getItemHistory: jest.fn().mockRejectedValue(new AppError('server_error', 'Injected fault')),
  };
  const sync = {
    state: createStore<SyncState>(() => ({
      account: null,
      isSyncing: false,
      isOffline: false,
      lastErrorCode: 'server_error',
      failureCount: 0,
      ...syncState,
    })),
  };
  const context: Partial<SessionContext> = { userId: item.vault_id };
  const damagedChanges = { state: createStore(() => ({ count: damagedCount })) };
  renderWithProviders(element, { session: { context, vault, sync, damagedChanges } });
  return vault;
}

describe('a conflict', () => {
  const conflict = { ...mutation, cause: 'conflict', serverItem: item } as const;

  it('shows only the fields that differ', () => {
    renderInSession(<ConflictCard conflict={conflict} onSettled={jest.fn()} />);

    expect(screen.getByLabelText('Theirs: Their note')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yours: My note')).toBeOnTheScreen();
    expect(screen.queryByText('State Bank of India')).toBeNull();
  });

  it('discards the change on "Keep theirs"', async () => {
    const vault = renderInSession(<ConflictCard conflict={conflict} onSettled={jest.fn()} />);

    await pressButton('Keep theirs');

    expect(vault.discardMutation).toHaveBeenCalledWith('mutation');
  });
});

describe('a refusal', () => {
  it('asks before it discards what was typed', async () => {
    const card = <RefusalCard refusal={{ ...refusal, isRedacted: false }} onSettled={jest.fn()} />;
    const vault = renderInSession(card);

    await pressButton('Discard');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
    expect(vault.discardMutation).not.toHaveBeenCalled();
  });

  it('offers no retry once the share has ended', () => {
    const card = <RefusalCard refusal={{ ...refusal, isRedacted: true }} onSettled={jest.fn()} />;
    renderInSession(card);

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

describe('the sync notice', () => {
  it('stays hidden after a single failure', () => {
    renderInSession(<SyncNotices />, { failureCount: 1 });

    expect(screen.queryByText('Sandook can’t sync right now')).toBeNull();
  });

  it('counts the unsynced changes when sync keeps failing', () => {
    renderInSession(<SyncNotices />, { failureCount: 2 });

    expect(screen.getByText(/3 changes are saved only on this device/)).toBeOnTheScreen();
  });
});

it('fetches the history again on Retry', async () => {
  const props = { route: { params: { itemId: item.id } } } as RootScreenProps<'ItemHistory'>;
  const vault = renderInSession(<ItemHistoryScreen {...props} />);
  await screen.findByText('Retry');
  vault.getItemHistory.mockResolvedValue([{ ...item, content: item }]);

  await pressButton('Retry');

  expect(await screen.findByText('Added this record')).toBeOnTheScreen();
});

it('says that a damaged change was lost', () => {
  renderInSession(<SyncNotices />, {}, 1);

  expect(screen.getByText('A recent change was lost')).toBeOnTheScreen();
});
