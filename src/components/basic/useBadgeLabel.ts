import { useTranslation } from 'react-i18next';

/** The accessibility label of a control that may show a badge. */
export function useBadgeLabel(label: string, badgeCount: number): string {
  const { t } = useTranslation();
  return badgeCount > 0 ? t('common.labelWithBadge', { label, badgeCount }) : label;
}
