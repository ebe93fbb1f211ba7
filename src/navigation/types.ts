import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CategoryId } from '../domain/items/categories/categoryTypes';
import type { ClaimRoute } from '../domain/preparedness/claimGuides';
import type { ItemCategory, ItemKind } from '../domain/records';

/** Parameters appear in the web app's URLs, so they hold ids and enums, never vault content. */
export type TabParamList = {
  Vault: { kind?: ItemKind; categoryId?: CategoryId } | undefined;
  Documents: undefined;
  Family: { section?: 'sharing' | 'shared_with_me' } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Vault
  ItemDetail: { vaultId: string; itemId: string };
  ItemEditor:
    | { vaultId: string; itemId: string }
    | { kind: ItemKind; category: ItemCategory; template?: string; holderItemId?: string };
  DeletedRecords: undefined;

  // Sync
  ItemHistory: { itemId: string };
  FailedMutations: undefined;

  // Documents
  DocumentDetail: { vaultId: string; documentId: string };
  DocumentViewer: { vaultId: string; documentId: string };

  // Sharing
  ShareEditor: { shareId?: string; itemId?: string; documentId?: string } | undefined;
  ShareDetail: { shareId: string };
  SharedVault: { vaultId: string };
  Notifications: undefined;

  // Preparedness
  /** With `previewShareId`, the owner sees exactly what that share's grantee sees. */
  PreparednessSummary: { vaultId: string; previewShareId?: string };
  ClaimGuide: { vaultId: string; itemId: string; claimRoute?: ClaimRoute };
  ReadinessChecks: undefined;
  RecoverySheet: undefined;

  // Plan
  /** `category` and `template` name the new asset whose editor opens once the plan allows it. */
  Plan: { limit?: 'assets' | 'shares'; category?: ItemCategory; template?: string } | undefined;

  // Backup
  Backup: undefined;
  BackupExport: undefined;
  BackupContents: undefined;
  BackupItem: { itemId: string };
  BackupDocument: { documentId: string };
  BackupRestore: undefined;

  // Settings
  Privacy: undefined;
  About: undefined;
  ChangePin: undefined;
  RecoveryPhrase: undefined;
  RecoveryCheck: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
