import type { TFunction } from 'i18next';

/** For example `13 records · 4 documents`. */
export function formatContentCounts(t: TFunction, itemCount: number, documentCount: number) {
  return [
    t('common.recordCount', { count: itemCount }),
    t('common.documentCount', { count: documentCount }),
  ].join(' · ');
}
