import { useTranslation } from 'react-i18next';

import { CardGroup, DetailRow, Section } from '../../components';
import type { ItemContent } from '../../domain/vaultContent';
import { CopyFieldButton } from '../Vault/components/CopyFieldButton';
import { useDisplayContext } from '../Vault/hooks/useDisplayContext';
import { listDisplayFields } from '../Vault/text/displayFields';
import { listFieldDifferences } from './fieldDifferences';

interface TypedFieldsProps {
  content: ItemContent;
  vaultId: string;
  /** If given, only the fields that differ from it are listed. */
  savedContent?: ItemContent;
}

/** What the person typed, with a way to copy each value. */
export function TypedFields({ content, vaultId, savedContent }: TypedFieldsProps) {
  const { t } = useTranslation();
  const context = useDisplayContext(vaultId);
  const fields = savedContent
    ? listFieldDifferences(savedContent, content, context).flatMap(({ right }) => right ?? [])
    : listDisplayFields(content, context);

  if (fields.length === 0) {
    return null;
  }
  return (
    <Section title={t('sync.typedFields')}>
      <CardGroup>
        {fields.map(field => (
          <DetailRow
            key={field.key}
            label={field.label}
            value={field.text}
            trailing={<CopyFieldButton label={field.label} text={field.text} />}
          />
        ))}
      </CardGroup>
    </Section>
  );
}
