import type { TFunction } from 'i18next';

import type { IconName } from '../../../components';
import { formatFileSize } from '../../../domain/documents/fileSize';
import type { DocumentLabel, DocumentSummary } from '../../../domain/vaultContent';
import type { Tone } from '../../../theme';

export const LABEL_APPEARANCES: Record<DocumentLabel, { icon: IconName; tone: Tone }> = {
  will: { icon: 'script-text-outline', tone: 'primary' },
  deed: { icon: 'home-outline', tone: 'property' },
  policy: { icon: 'shield-account-outline', tone: 'insurance' },
  id: { icon: 'card-account-details-outline', tone: 'retirement' },
  tax: { icon: 'receipt-text-outline', tone: 'investment' },
  statement: { icon: 'bank-outline', tone: 'bank' },
};

/** For example `PDF · 2.1 MB`. */
export function formatFileSummary(t: TFunction, { mime, size_bytes }: DocumentSummary): string {
  const format = t(mime === 'application/pdf' ? 'documents.format.pdf' : 'documents.format.photo');
  return `${format} · ${formatFileSize(size_bytes)}`;
}
