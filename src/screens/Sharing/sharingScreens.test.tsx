import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { createTestItem } from '../../../testing/itemFactory';
import { renderInSession } from '../../../testing/renderVaultScreen';
import { createTestShareView } from '../../../testing/shareFactory';
import { pressButton } from '../../../testing/userActions';
import { OfflineContext } from '../../hooks/useIsOffline';
import type { RootStackParamList } from '../../navigation/types';
import type { ShareView } from '../../services/sharing/sharingTypes';
import { ShareDetailScreen } from './ShareDetailScreen';
import { ShareEditorScreen } from './ShareEditorScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();
const ITEM = createTestItem();

/** Shows the owner's screen `routeName` for `share`, and resolves to the recorded actions. */
async function renderOwnerScreen(
  routeName: 'ShareDetail' | 'ShareEditor',
  share: ShareView,
  { isOffline = false } = {},
) {
  const sharing = {
    state: createStore(() => ({ outgoingShares: [share], incomingShares: [] })),
    getShareEvents: jest.fn().mockResolvedValue([]),
    renewShare: jest.fn().mockResolvedValue(undefined),
    resendInvitation: jest.fn().mockResolvedValue(undefined),
    updateShare: jest.fn().mockResolvedValue(undefined),
  };
  const params = { shareId: share.record.id };
  await renderInSession(
    <OfflineContext value={isOffline}>
      <Stack.Navigator initialRouteName={routeName} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ShareDetail" component={ShareDetailScreen} initialParams={params} />
        <Stack.Screen name="ShareEditor" component={ShareEditorScreen} initialParams={params} />
      </Stack.Navigator>
    </OfflineContext>,
    { items: [ITEM], sharing },
  );
  return sharing;
}

describe('ShareDetail', () => {
  it.each(['key_changed', 'invalid_policy'] as const)('offers no Change for %s', async status => {
    await renderOwnerScreen('ShareDetail', createTestShareView({ status }));
    expect(screen.getByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change' })).toBeNull();
  });

  it('renews a share with the safety code that it showed', async () => {
    const share = createTestShareView({ status: 'key_changed' });
    const { renewShare } = await renderOwnerScreen('ShareDetail', share);

    await pressButton('Compare safety codes');
    await pressButton('They match, renew the share');

    expect(renewShare).toHaveBeenCalledWith(share.record.id, share.keyFingerprint);
  });

  it('disables Change while offline', async () => {
    await renderOwnerScreen('ShareDetail', createTestShareView(), { isOffline: true });

    expect(await screen.findByRole('button', { name: 'Change' })).toBeDisabled();
  });

  it('resends an invitation whose mail failed', async () => {
    const share = createTestShareView({ record: { state: 'pending', invitation_sent_at: null } });
    const { resendInvitation } = await renderOwnerScreen('ShareDetail', share);

    await pressButton('Send the email again');

    expect(resendInvitation).toHaveBeenCalledWith(share.record.id);
  });
});

describe('ShareEditor', () => {
  it('asks for the PIN before it widens a share to the full vault', async () => {
    const share = createTestShareView({ record: { scope: 'items', item_ids: [ITEM.id] } });
    const { updateShare } = await renderOwnerScreen('ShareEditor', share);

    await userEvent.press(await screen.findByRole('radio', { name: /My whole vault/ }));
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Save changes');

    expect(screen.getByText('To share your whole vault')).toBeOnTheScreen();
    expect(updateShare).not.toHaveBeenCalled();
  });

  it('does not continue with nothing chosen', async () => {
    const share = createTestShareView({ record: { scope: 'items', item_ids: [ITEM.id] } });
    await renderOwnerScreen('ShareEditor', share);

    await userEvent.press(await screen.findByRole('checkbox', { name: /SBI Savings/ }));
    await pressButton('Continue');

    expect(screen.getByText('Choose at least one record or document to share.')).toBeOnTheScreen();
  });
});
