import { CommonActions, StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { seedSampleFamily } from '../../dev/seed/seedSteps';
import { TabNavigator } from '../../src/navigation/TabNavigator';
import type { RootScreenProps, RootStackParamList, TabParamList } from '../../src/navigation/types';
import { createTestItemContent } from '../../testing/itemFactory';
import { fakePhone } from '../../testing/phone/fakePhone';
import { launchUnlockedApp, setUpPhoneServer } from '../../testing/phone/phoneApp';
import { pressButton } from '../../testing/phone/userActions';
import { exportBackupContent } from '../../testing/server/backupScenarios';
import { listDocuments } from '../../testing/server/documentScenarios';
import { createTestAccount } from '../../testing/server/testDevice';
import { addItems, createActiveShare } from '../../testing/server/vaultScenarios';

type ScreenParamList = Omit<RootStackParamList, 'Tabs'> & TabParamList;

/** A route without a case fails the type check. */
type ScreenCases = {
  [Name in keyof ScreenParamList]: {
    params?: ScreenParamList[Name];
    expectedText: string | RegExp;
  };
};

const TEST_TIMEOUT_MS = 240_000;

/** These show the file that the user has picked. */
const BACKUP_FILE_SCREENS = ['BackupContents', 'BackupItem', 'BackupDocument', 'BackupRestore'];

const server = setUpPhoneServer();

/** Meera's sample vault, a share in each direction, and a backup in the next file picker. */
async function seedAccount() {
  const owner = await createTestAccount(server);
  const relative = await createTestAccount(server, { displayName: 'Arjun', plan: 'premium' });
  const { itemIds } = await seedSampleFamily(owner, relative);
  const sharedItem = createTestItemContent({ payload: { title: 'Arjun’s pension' } });
  await createActiveShare(relative, owner, { item_ids: await addItems(relative, [sharedItem]) });
  fakePhone.selection = [
    { name: 'vault.sandook', mime: null, content: await exportBackupContent(owner) },
  ];
  const will = listDocuments(owner).find(({ payload }) => payload.label === 'will');
  return {
    owner,
    itemId: itemIds.savingsAccount,
    documentId: will?.id ?? '',
    shareId: owner.session.sharing.state.getState().outgoingShares[0]?.record.id ?? '',
    sharedVaultId: relative.userId,
  };
}

function createScreenCases(seed: Awaited<ReturnType<typeof seedAccount>>): ScreenCases {
  const { itemId, documentId, shareId, sharedVaultId } = seed;
  const vaultId = seed.owner.userId;
  return {
    Vault: { expectedText: 'Estimated value' },
    Documents: { expectedText: 'My will.pdf' },
    Family: { expectedText: 'Arjun' },
    Settings: { expectedText: 'Change PIN' },
    ItemDetail: { params: { vaultId, itemId }, expectedText: 'SBI Savings' },
    ItemEditor: { params: { vaultId, itemId }, expectedText: 'Save' },
    DeletedRecords: { expectedText: 'Recently deleted' },
    ItemHistory: { params: { itemId }, expectedText: 'SBI Savings' },
    FailedMutations: { expectedText: 'Unsaved changes' },
    DocumentDetail: { params: { vaultId, documentId }, expectedText: /Steel cupboard/ },
    DocumentViewer: { params: { vaultId, documentId }, expectedText: 'My will.pdf' },
    ShareEditor: { expectedText: 'Continue' },
    ShareDetail: { params: { shareId }, expectedText: 'Arjun' },
    SharedVault: { params: { vaultId: sharedVaultId }, expectedText: 'Arjun’s pension' },
    Notifications: { expectedText: 'Notifications' },
    PreparednessSummary: { params: { vaultId }, expectedText: 'When it matters' },
    ClaimGuide: { params: { vaultId, itemId }, expectedText: 'SBI Savings' },
    ReadinessChecks: { expectedText: 'Needs your attention' },
    RecoverySheet: { expectedText: 'Recovery sheet' },
    Plan: { expectedText: /Premium/ },
    Backup: { expectedText: 'Export a backup' },
    BackupExport: { expectedText: 'Your backup is ready to save' },
    BackupContents: { expectedText: 'Meera’s vault' },
    BackupItem: { params: { itemId }, expectedText: 'SBI Savings' },
    BackupDocument: { params: { documentId }, expectedText: 'My will.pdf' },
    BackupRestore: { expectedText: 'There is nothing to add' },
    Privacy: { expectedText: 'Your privacy' },
    About: { expectedText: 'About Sandook' },
    ChangePin: { expectedText: 'First enter your current PIN' },
    RecoveryPhrase: { expectedText: 'To see your recovery phrase' },
    RecoveryCheck: { expectedText: 'Check my words' },
    DeleteAccount: { expectedText: 'Delete my account' },
  };
}

function getRootNavigation() {
  return (screen.UNSAFE_getByType(TabNavigator).props as RootScreenProps<'Tabs'>).navigation;
}

/** Opens a tab, or pushes a stack screen onto the current one. */
async function openScreen(name: string, params?: object) {
  const navigation = getRootNavigation();
  const action = navigation.getState().routeNames.some(routeName => routeName === name)
    ? StackActions.push(name, params)
    : CommonActions.navigate('Tabs', { screen: name, params });
  await act(async () => navigation.dispatch(action));
}

async function pickBackupFile() {
  await openScreen('Backup');
  await pressButton(/Open a backup/);
  await screen.findByText('Meera’s vault');
}

async function waitForText(screenName: string, text: string | RegExp) {
  const onTimeout = (error: Error) => new Error(`${screenName}: ${error.message}`);
  await screen.findAllByText(text, {}, { onTimeout });
}

/** A string outside `<Text>` is an error on a phone, but not in a browser or the test renderer. */
function listStringsOutsideText(): unknown[] {
  return screen.UNSAFE_root.findAll(node => String(node.type) === 'View').flatMap(view =>
    view.children.filter(child => typeof child === 'string'),
  );
}

it(
  'renders every screen with the sample vault',
  async () => {
    const seed = await seedAccount();
    const screenCases = Object.entries(createScreenCases(seed));
    await launchUnlockedApp(server, seed.owner);
    const stackRouteNames = getRootNavigation().getState().routeNames;
    expect(['Tabs', ...screenCases.map(([name]) => name)]).toEqual(
      expect.arrayContaining(stackRouteNames),
    );

    for (const [name, { params, expectedText }] of screenCases) {
      await openScreen('Vault');
      if (BACKUP_FILE_SCREENS.includes(name)) {
        await pickBackupFile();
      }
      await openScreen(name, params);

      await waitForText(name, expectedText);
      expect({ name, strings: listStringsOutsideText() }).toEqual({ name, strings: [] });
    }
  },
  TEST_TIMEOUT_MS,
);
