import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import { idSchema } from '../domain/primitives';
import type { RootStackParamList } from './types';

/** The first segment of a path names the tab that is beneath the screen after a reload. */
const STACK_PATHS: Record<Exclude<keyof RootStackParamList, 'Tabs'>, string> = {
  ItemDetail: 'records/:vaultId/:itemId',
  ItemEditor: 'editor',
  ItemHistory: 'history/:itemId',
  FailedMutations: 'unsaved-changes',
  Notifications: 'notifications',
  PreparednessSummary: 'summary/:vaultId',
  ClaimGuide: 'claim/:vaultId/:itemId',
  ReadinessChecks: 'attention',

  DocumentDetail: 'documents/:vaultId/:documentId',
  DocumentViewer: 'documents/:vaultId/:documentId/view',

  ShareEditor: 'family/share-editor',
  ShareDetail: 'family/shares/:shareId',
  SharedVault: 'family/vaults/:vaultId',

  DeletedRecords: 'settings/recently-deleted',
  RecoverySheet: 'settings/recovery-sheet',
  Plan: 'settings/plan',
  Backup: 'settings/backup',
  BackupExport: 'settings/backup/export',
  BackupContents: 'settings/backup/file',
  BackupItem: 'settings/backup/file/records/:itemId',
  BackupDocument: 'settings/backup/file/documents/:documentId',
  BackupRestore: 'settings/backup/file/restore',
  Privacy: 'settings/privacy',
  About: 'settings/about',
  ChangePin: 'settings/change-pin',
  RecoveryPhrase: 'settings/recovery-phrase',
  RecoveryCheck: 'recovery-check',
  DeleteAccount: 'settings/delete-account',
};

/** A URL can be typed by hand, and screens use these parameters as lookup keys. */
function hasMalformedId(params: object = {}): boolean {
  return Object.entries(params).some(
    ([name, value]) => name.endsWith('Id') && !idSchema.safeParse(value).success,
  );
}

export const linking: LinkingOptions<RootStackParamList> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Vault: '', Documents: 'documents', Family: 'family', Settings: 'settings' },
      },
      ...STACK_PATHS,
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (state?.routes.some(route => hasMalformedId(route.params))) {
      return undefined;
    }
    const [, firstSegment = ''] = path.split(/[/?]/);
    const tabsRoute = getStateFromPath(`/${firstSegment}`, config)?.routes[0];
    return state && tabsRoute && state.routes.length > 1
      ? { ...state, routes: [tabsRoute, ...state.routes.slice(1)] }
      : state;
  },
};
