import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { type ReactElement, useEffect } from 'react';
import { Text } from 'react-native';

import type { SharePermission } from '../src/domain/shareRecords';
import type { RootScreenProps, RootStackParamList, TabParamList } from '../src/navigation/types';
import { DeletedRecordsScreen } from '../src/screens/Vault/DeletedRecordsScreen';
import { ItemDetailScreen } from '../src/screens/Vault/ItemDetailScreen';
import { ItemEditorScreen } from '../src/screens/Vault/ItemEditorScreen';
import { VaultHomeScreen } from '../src/screens/Vault/VaultHomeScreen';
import { createDocumentIntakeService } from '../src/services/documents/documentIntakeService';
import { createPreferencesService } from '../src/services/preferences/createPreferencesService';
import type { Preferences } from '../src/services/preferences/preferencesTypes';
import type { SharingService } from '../src/services/sharing/sharingTypes';
import type { VaultItems } from '../src/services/vault/vaultTypes';
import { createAccountState } from './accountStub';
import { createTestItem } from './itemFactory';
import { createOfflineSession } from './offlineSession';
import { renderWithProviders } from './renderWithProviders';
import { createTestShare } from './shareFactory';

export const OWNER_ID = createTestItem().vault_id;
const GRANTEE_ID = '00000000-0000-4000-8000-000000000002';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();
const openSessions: { closeSession(): void }[] = [];

// A toast's timer would otherwise fire after the test environment is gone.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => openSessions.splice(0).forEach(session => session.closeSession()));

type VaultRoute = {
  [Name in 'ItemDetail' | 'ItemEditor' | 'DeletedRecords']: [Name, RootStackParamList[Name]];
}['ItemDetail' | 'ItemEditor' | 'DeletedRecords'];

interface RenderOptions extends Partial<VaultItems> {
  /** Renders for a trusted person with this permission, instead of for the owner, Meera Sharma. */
  permission?: SharePermission;
  /** Replaces these members of the session's sharing service. */
  sharing?: Partial<SharingService>;
  preferences?: Partial<Preferences>;
}

function PlanPlaceholder({ route }: RootScreenProps<'Plan'>) {
  return <Text>{`Plan, limit: ${route.params?.limit}`}</Text>;
}

export async function renderInSession(navigator: ReactElement, options: RenderOptions) {
  const { permission, sharing, preferences: preferenceChanges = {}, ...vaultItems } = options;
  const session = await createOfflineSession({
    userId: permission ? GRANTEE_ID : OWNER_ID,
    displayName: permission ? 'Arjun Sharma' : 'Meera Sharma',
    vaults: { [OWNER_ID]: { items: [], deletedItems: [], unreadableItems: [], ...vaultItems } },
    incomingShares: permission && [
      createTestShare({ vault_id: OWNER_ID, grantee_id: GRANTEE_ID, permission }),
    ],
  });
  openSessions.push(session);
  const account = { state: createAccountState({ phase: { name: 'unlocked', session } }) };
  const documentIntake = createDocumentIntakeService(session.context.dependencies, account.state);
  const preferences = createPreferencesService(session.context.dependencies);
  await preferences.updatePreferences(preferenceChanges);
  renderWithProviders(navigator, {
    session: { ...session, sharing: { ...session.sharing, ...sharing } },
    services: { account, documentIntake, preferences },
  });
  // FlashList finishes its first layout in an animation frame.
  await act(() => jest.advanceTimersToNextTimerAsync());
  return session;
}

export function renderVaultHome(options: RenderOptions) {
  return renderInSession(
    <Tab.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Vault" component={VaultHomeScreen} />
    </Tab.Navigator>,
    options,
  );
}

/** Opens one vault screen on top of a stack whose other screens are placeholders. */
export function renderVaultScreen(route: VaultRoute, options: RenderOptions = {}) {
  function TabsPlaceholder({ navigation }: RootScreenProps<'Tabs'>) {
    useEffect(() => navigation.navigate(...route), [navigation]);
    return <Text>Tabs</Text>;
  }

  return renderInSession(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabsPlaceholder} />
      <Stack.Screen name="Plan" component={PlanPlaceholder} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
      <Stack.Screen name="DeletedRecords" component={DeletedRecordsScreen} />
    </Stack.Navigator>,
    options,
  );
}
