import type { PropsWithChildren } from 'react';

import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { BackupContentsScreen } from '../screens/Backup/BackupContentsScreen';
import { BackupDocumentScreen } from '../screens/Backup/BackupDocumentScreen';
import { BackupExportScreen } from '../screens/Backup/BackupExportScreen';
import { BackupItemScreen } from '../screens/Backup/BackupItemScreen';
import { BackupRestoreScreen } from '../screens/Backup/BackupRestoreScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { DocumentDetailScreen } from '../screens/Documents/DocumentDetailScreen';
import { DocumentViewerScreen } from '../screens/Documents/DocumentViewerScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { ClaimGuideScreen } from '../screens/Preparedness/ClaimGuideScreen';
import { PreparednessSummaryScreen } from '../screens/Preparedness/PreparednessSummaryScreen';
import { ReadinessChecksScreen } from '../screens/Preparedness/ReadinessChecksScreen';
import { RecoverySheetScreen } from '../screens/Preparedness/RecoverySheetScreen';
import { RecoveryCheckScreen } from '../screens/Recovery/RecoveryCheckScreen';
import { RecoveryPhraseScreen } from '../screens/Recovery/RecoveryPhraseScreen';
import { PlanScreen } from '../screens/Plan/PlanScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { ChangePinScreen } from '../screens/Settings/ChangePinScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
import { SharedVaultScreen } from '../screens/Sharing/SharedVaultScreen';
import { ShareDetailScreen } from '../screens/Sharing/ShareDetailScreen';
import { ShareEditorScreen } from '../screens/Sharing/ShareEditorScreen';
import { FailedMutationsScreen } from '../screens/Sync/FailedMutationsScreen';
import { ItemHistoryScreen } from '../screens/Sync/ItemHistoryScreen';
import { DeletedRecordsScreen } from '../screens/Vault/DeletedRecordsScreen';
import { ItemDetailScreen } from '../screens/Vault/ItemDetailScreen';
import { ItemEditorScreen } from '../screens/Vault/ItemEditorScreen';
import { useDependencies } from '../store/appContext';
import { useAppTheme } from '../theme';
import { createSplitStackNavigator } from './createSplitStackNavigator';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createSplitStackNavigator<RootStackParamList>();

function FocusedScreen({ children }: PropsWithChildren) {
  const { FocusScope } = useDependencies().components;
  return <FocusScope>{children}</FocusScope>;
}

function renderScreenLayout({ children }: PropsWithChildren) {
  return <FocusedScreen>{children}</FocusedScreen>;
}

export function RootNavigator() {
  const { animation } = useAppTheme();
  const isWideLayout = useIsWideLayout();
  const isAnimated = animation.scale > 0 && !isWideLayout;
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, animation: isAnimated ? 'default' : 'none' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
      <Stack.Screen name="DeletedRecords" component={DeletedRecordsScreen} />
      <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
      <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      <Stack.Screen name="ShareEditor" component={ShareEditorScreen} />
      <Stack.Screen name="ShareDetail" component={ShareDetailScreen} />
      <Stack.Screen name="SharedVault" component={SharedVaultScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="BackupExport" component={BackupExportScreen} />
      <Stack.Screen name="BackupContents" component={BackupContentsScreen} />
      <Stack.Screen name="BackupItem" component={BackupItemScreen} />
      <Stack.Screen name="BackupDocument" component={BackupDocumentScreen} />
      <Stack.Screen name="BackupRestore" component={BackupRestoreScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="RecoveryPhrase" component={RecoveryPhraseScreen} />
      <Stack.Screen name="RecoveryCheck" component={RecoveryCheckScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="FailedMutations" component={FailedMutationsScreen} />
      <Stack.Screen name="ItemHistory" component={ItemHistoryScreen} />
      <Stack.Screen name="ClaimGuide" component={ClaimGuideScreen} />
      <Stack.Screen name="PreparednessSummary" component={PreparednessSummaryScreen} />
      <Stack.Screen name="ReadinessChecks" component={ReadinessChecksScreen} />
      <Stack.Screen name="RecoverySheet" component={RecoverySheetScreen} />
    </Stack.Navigator>
  );
}
