import { useTranslation } from 'react-i18next';

import { HeroCard, Text } from '../../../components';
import { formatFileSize } from '../../../domain/documents/fileSize';
import type { VaultDocument } from '../../../domain/vaultContent';

interface DocumentsSummaryProps {
  documents: VaultDocument[];
  attachedCount: number;
}

export function DocumentsSummary({ documents, attachedCount }: DocumentsSummaryProps) {
  const { t } = useTranslation();
  const totalBytes = documents.reduce((sum, { size_bytes }) => sum + size_bytes, 0);
  return (
    <HeroCard
      statistics={[
        { label: t('documents.list.statDocuments'), value: String(documents.length) },
        { label: t('documents.list.statAttached'), value: String(attachedCount) },
        {
          label: t('documents.list.statSpace'),
          value: t('documents.list.spaceUsed', { size: formatFileSize(totalBytes) }),
        },
      ]}
    >
      <Text variant="title" color="onBrand">
        {t('documents.list.heroTitle')}
      </Text>
      <Text variant="caption" color="onBrand">
        {t('common.privacyPromise')}
      </Text>
    </HeroCard>
  );
}
