import type { IconName, IllustrationName } from '../components';
import type { TabParamList } from './types';

export type TabName = keyof TabParamList;

interface TabAppearance {
  icon: IconName;
  illustration: IllustrationName;
}

export const TAB_APPEARANCES: Record<TabName, TabAppearance> = {
  Vault: { icon: 'safe-square-outline', illustration: 'trunk' },
  Documents: { icon: 'file-document-outline', illustration: 'documents' },
  Family: { icon: 'account-multiple-outline', illustration: 'family' },
  Settings: { icon: 'cog-outline', illustration: 'shield' },
};

export function parseTabName(routeName: string | undefined): TabName {
  return routeName !== undefined && routeName in TAB_APPEARANCES ? (routeName as TabName) : 'Vault';
}
