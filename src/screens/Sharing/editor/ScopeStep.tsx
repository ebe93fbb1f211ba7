import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CheckboxRow,
  ChoiceCards,
  ListScreen,
  NoResults,
  Notice,
  SearchField,
  Text,
} from '../../../components';
import { useOwnVaultId } from '../../../store/vaultStore';
import { createRecordListProps } from '../components/recordList';
import { useRecordSearch, useRecordsInScope, useVaultRecords } from '../hooks/useVaultRecords';
import { createRecordEntries, type RecordRow } from '../recordEntries';
import { formatRecordCounts } from '../text/shareText';
import { createRowContent } from './rowContent';
import { ContinueButton, StepHeading, type TermsStepProps } from './stepParts';

const MIN_SEARCHABLE_RECORD_COUNT = 7;

const SCOPE_OPTIONS = [
  { value: 'items', icon: 'format-list-checks' },
  { value: 'full_vault', icon: 'treasure-chest-outline' },
] as const;

function RecordCheckbox({
  row,
  terms,
  onChange,
}: Pick<TermsStepProps, 'terms' | 'onChange'> & { row: RecordRow }) {
  const { t } = useTranslation();
  const listName = row.type === 'item' ? 'item_ids' : 'document_ids';
  const isSelected = terms[listName].includes(row.key);
  const isAttached =
    !isSelected &&
    row.type === 'document' &&
    row.document.item_ids.some(itemId => terms.item_ids.includes(itemId));
  const otherIds = terms[listName].filter(id => id !== row.key);
  return (
    <CheckboxRow
      {...createRowContent(t, row)}
      {...(isAttached && { subtitle: t('sharing.editor.scope.attached'), isDisabled: true })}
      isChecked={isSelected || isAttached}
      onChange={isChecked =>
        onChange({ ...terms, [listName]: isChecked ? [...otherIds, row.key] : otherIds })
      }
    />
  );
}

export function ScopeStep({ frameProps, terms, onChange, onContinue }: TermsStepProps) {
  const { t } = useTranslation();
  const records = useVaultRecords(useOwnVaultId());
  const [query, setQuery] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const matches = useRecordSearch(records, query);
  const { items, documents } = useRecordsInScope(terms);

  const isChoosing = terms.scope === 'items';
  const isEmpty = isChoosing && items.length + documents.length === 0;
  const recordCount = records.items.length + records.documents.length;
  const isSearching = isChoosing && query.trim() !== '';

  function submitScope() {
    setHasSubmitted(true);
    if (!isEmpty) {
      onContinue();
    }
  }

  const listHeader = (
    <>
      {!isSearching && (
        <>
          <StepHeading title={t('sharing.editor.scope.title')} />
          <ChoiceCards
            label={t('sharing.editor.scope.title')}
            options={SCOPE_OPTIONS.map(option => ({
              ...option,
              ...t(`sharing.editor.scope.${option.value}`, { returnObjects: true }),
            }))}
            value={terms.scope}
            onChange={scope => onChange({ ...terms, scope })}
          />
        </>
      )}
      {!isChoosing && <Notice tone="primary" message={t('sharing.editor.scope.fullVaultNote')} />}
      {isChoosing && recordCount === 0 && <Notice message={t('sharing.editor.scope.emptyVault')} />}
      {isChoosing && recordCount >= MIN_SEARCHABLE_RECORD_COUNT && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('sharing.vault.search')}
        />
      )}
    </>
  );

  return (
    <ListScreen
      {...frameProps}
      {...createRecordListProps(isChoosing ? createRecordEntries(t, matches) : [], row => (
        <RecordCheckbox row={row} terms={terms} onChange={onChange} />
      ))}
      listHeader={listHeader}
      listEmpty={isSearching && <NoResults onClear={() => setQuery('')} />}
      footer={
        <>
          {isChoosing && !isEmpty && (
            <Text variant="captionStrong" color="onSurfaceVariant" align="center">
              {t('sharing.editor.scope.chosen', {
                counts: formatRecordCounts(t, items.length, documents.length),
              })}
            </Text>
          )}
          <ContinueButton
            error={hasSubmitted && isEmpty ? t('errors.share_scope_empty') : null}
            onPress={submitScope}
          />
        </>
      }
    />
  );
}
