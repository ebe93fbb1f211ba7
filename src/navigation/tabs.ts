import type { IconName } from '../components';
import type { TabParamList } from './types';

export type TabName = keyof TabParamList;

export const TAB_ICONS: Record<TabName, IconName> = {
  Vault: 'safe-square-outline',
  Documents: 'file-document-outline',
  Family: 'account-multiple-outline',
  Settings: 'cog-outline',
};

export function parseTabName(routeName: string | undefined): TabName {
  return routeName !== undefined && routeName in TAB_ICONS ? (routeName as TabName) : 'Vault';
}
