import { useTranslation } from 'react-i18next';

import { HeroCard, Text } from '../../../components';
import { sumDocumentBytes } from '../../../domain/backup/restoreLimits';
import { formatFileSize } from '../../../domain/documents/fileSize';
import type { DocumentSummary } from '../../../domain/vaultContent';

interface BackupHeroProps {
  eyebrow: string;
  title: string;
  itemCount: number;
  documents: DocumentSummary[];
}

export function BackupHero({ eyebrow, title, itemCount, documents }: BackupHeroProps) {
  const { t } = useTranslation();
  const statistics = [
    { label: t('backup.records'), value: String(itemCount) },
    { label: t('documents.title'), value: String(documents.length) },
  ];
  if (documents.length > 0) {
    statistics.push({
      label: t('backup.documentSize'),
      value: formatFileSize(sumDocumentBytes(documents)),
    });
  }
  return (
    <HeroCard statistics={statistics}>
      <Text variant="label" color="onBrandMuted">
        {eyebrow}
      </Text>
      <Text variant="title" color="onBrand">
        {title}
      </Text>
    </HeroCard>
  );
}
