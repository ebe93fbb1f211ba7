import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  CardGroup,
  CheckboxRow,
  ErrorNotice,
  NoResults,
  SearchField,
  Text,
} from '../../../components';
import { filterByQuery } from '../../../domain/documents/documentLists';
import type { LinkChanges } from '../../../domain/documents/documentPatch';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** A sheet does not virtualise its rows, so a long list is reached through search. */
const MAX_VISIBLE_OPTION_COUNT = 50;
const MIN_SEARCHABLE_OPTION_COUNT = 7;

interface LinkOption {
  id: string;
  title: string;
  subtitle: string;
  leading: ReactNode;
}

interface LinkSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  searchPlaceholder: string;
  options: LinkOption[];
  linkedIds: string[];
  onSave: (changes: LinkChanges) => Promise<void> | void;
  onClose: () => void;
  onDismissed?: () => void;
}

/** Chooses the items of a document, or the documents of an item. Linked ones come first. */
export function LinkSheet({
  searchPlaceholder,
  options,
  linkedIds,
  onSave,
  onDismissed,
  children,
  ...sheetProps
}: LinkSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [changes, setChanges] = useState<LinkChanges>({});
  const sortedOptions = [
    ...options.filter(({ id }) => linkedIds.includes(id)),
    ...options.filter(({ id }) => !linkedIds.includes(id)),
  ];
  const matches = filterByQuery(sortedOptions, query, option => [option.title, option.subtitle]);

  const save = useAsyncAction(async () => {
    if (Object.keys(changes).length > 0) {
      await onSave(changes);
    }
    sheetProps.onClose();
  });

  function resetSheet() {
    setQuery('');
    setChanges({});
    save.clearError();
    onDismissed?.();
  }

  return (
    <BottomSheet
      {...sheetProps}
      subtitle={t('documents.detail.attachHint')}
      onDismissed={resetSheet}
      footer={
        <>
          <ErrorNotice message={save.errorMessage} />
          <Button label={t('common.done')} isBusy={save.isBusy} onPress={() => save.run()} />
        </>
      }
    >
      {children}
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField value={query} onChangeText={setQuery} placeholder={searchPlaceholder} />
      )}
      {matches.length === 0 ? (
        <NoResults onClear={() => setQuery('')} />
      ) : (
        <CardGroup>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(({ id, ...rowProps }) => (
            <CheckboxRow
              key={id}
              {...rowProps}
              isChecked={changes[id] ?? linkedIds.includes(id)}
              onChange={isChecked => setChanges({ ...changes, [id]: isChecked })}
            />
          ))}
        </CardGroup>
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('documents.attach.moreResults')}
        </Text>
      )}
    </BottomSheet>
  );
}
