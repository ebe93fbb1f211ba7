import type { RootStackParamList, TabParamList } from '../../../src/navigation/types';
import { createNewDocument } from '../../../testing/documentFactory';
import { addDocument } from '../../../testing/server/documentScenarios';
import type { TestServer } from '../../../testing/server/testServer';
import { addItems, createActiveShare } from '../../../testing/server/vaultScenarios';
import { createNamedAccount, EXTREME_ITEM } from './sampleAccounts';

type RouteName = keyof TabParamList | Exclude<keyof RootStackParamList, 'Tabs'>;

/** An account with extreme content, and the path of every route in it. */
export async function createAccountWithRoutes(server: TestServer) {
  const owner = await createNamedAccount(server, 'Venkatalakshmi Subramaniam');
  const relative = await createNamedAccount(server, 'Venkatanarasimharaju Subrahmanyam Iyer');
  const [itemId] = await addItems(owner, [EXTREME_ITEM]);
  await addItems(relative, [EXTREME_ITEM]);
  const document = createNewDocument({
    file_name: 'HDFC_Bank_consolidated_account_statement_April_2025_to_March_2026_signed.pdf',
    item_ids: [itemId],
  });
  await addDocument(owner, document);
  const shareId = await createActiveShare(owner, relative, { item_ids: [itemId] });
  await createActiveShare(relative, owner, { scope: 'full_vault' });

  const vaultId = owner.userId;
  const pathsByRoute: Record<RouteName, string> = {
    Vault: '/',
    Documents: '/documents',
    Family: '/family',
    Settings: '/settings',
    ItemDetail: `/records/${vaultId}/${itemId}`,
    ItemEditor: `/editor?vaultId=${vaultId}&itemId=${itemId}`,
    ItemHistory: `/history/${itemId}`,
    FailedMutations: '/unsaved-changes',
    Notifications: '/notifications',
    PreparednessSummary: `/summary/${vaultId}`,
    ClaimGuide: `/claim/${vaultId}/${itemId}`,
    ReadinessChecks: '/attention',
    DocumentDetail: `/documents/${vaultId}/${document.id}`,
    DocumentViewer: `/documents/${vaultId}/${document.id}/view`,
    ShareEditor: `/family/share-editor?shareId=${shareId}`,
    ShareDetail: `/family/shares/${shareId}`,
    SharedVault: `/family/vaults/${relative.userId}`,
    DeletedRecords: '/settings/recently-deleted',
    RecoverySheet: '/settings/recovery-sheet',
    Plan: '/settings/plan',
    Backup: '/settings/backup',
    BackupExport: '/settings/backup/export',
    BackupContents: '/settings/backup/file',
    BackupItem: `/settings/backup/file/records/${itemId}`,
    BackupDocument: `/settings/backup/file/documents/${document.id}`,
    BackupRestore: '/settings/backup/file/restore',
    Privacy: '/settings/privacy',
    About: '/settings/about',
    ChangePin: '/settings/change-pin',
    RecoveryPhrase: '/settings/recovery-phrase',
    RecoveryCheck: '/recovery-check',
    DeleteAccount: '/settings/delete-account',
  };
  return { owner, routes: Object.entries(pathsByRoute) as [RouteName, string][] };
}
