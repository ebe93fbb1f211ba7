import { useTranslation } from 'react-i18next';

import { CardGroup, DetailRow, IconButton, Section, showToast } from '../../components';
import type { ItemContent } from '../../domain/vaultContent';
import { useDependencies } from '../../store/appContext';
import { useDisplayContext } from '../Vault/hooks/useDisplayContext';
import { type DisplayField, listDisplayFields } from '../Vault/text/displayFields';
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
  const { clipboard } = useDependencies();
  const context = useDisplayContext(vaultId);
  const fields = savedContent
    ? listFieldDifferences(savedContent, content, context).flatMap(({ right }) => right ?? [])
    : listDisplayFields(content, context);

  function copyField({ label, text }: DisplayField) {
    clipboard.copyText(text).then(
      () => showToast(t('vault.item.copied', { label })),
      () => showToast(t('vault.item.copyFailed'), { tone: 'error' }),
    );
  }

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
            trailing={
              <IconButton
                variant="plain"
                icon="content-copy"
                label={t('vault.item.copy', { label: field.label })}
                onPress={() => copyField(field)}
              />
            }
          />
        ))}
      </CardGroup>
    </Section>
  );
}
