import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components';
import {
  DOCUMENT_LABELS,
  type DocumentLabel,
  type VaultDocument,
} from '../../../domain/vaultContent';

interface LabelFilterProps {
  documents: VaultDocument[];
  value: DocumentLabel | null;
  onChange: (label: DocumentLabel | null) => void;
}

export function LabelFilter({ documents, value, onChange }: LabelFilterProps) {
  const { t } = useTranslation();
  const options = DOCUMENT_LABELS.map(label => ({
    label,
    count: documents.filter(({ payload }) => payload.label === label).length,
  })).filter(({ label, count }) => count > 0 || label === value);

  if (options.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <Chip
        label={t('documents.list.all')}
        count={documents.length}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {options.map(({ label, count }) => (
        <Chip
          key={label}
          label={t(`documents.labels.${label}`)}
          count={count}
          isSelected={value === label}
          onPress={() => onChange(label)}
        />
      ))}
    </ChipRow>
  );
}
