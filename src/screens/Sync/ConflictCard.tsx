import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, ErrorNotice, Notice, Text } from '../../components';
import type { FailedMutation } from '../../services/vault/vaultTypes';
import { useOwnVaultId } from '../../store/vaultStore';
import { FieldComparison } from './FieldComparison';
import { ItemHeading } from './ItemHeading';
import { TypedFields } from './TypedFields';
import { useChangeLabels } from './useChangeLabels';
import { useMutationSettlement } from './useMutationSettlement';

type Conflict = Extract<FailedMutation, { cause: 'conflict' }>;

/** Selects the texts under `sync.conflict`. */
function getConflictType({ action, serverItem }: Conflict) {
  if (action !== 'save') {
    return 'editedBeforeDelete';
  }
  if (serverItem === null) {
    return 'unavailable';
  }
  return serverItem.deleted_at === null ? 'edited' : 'deleted';
}

function ConflictDetails({ conflict }: { conflict: Conflict }) {
  const { t } = useTranslation();
  const ownId = useOwnVaultId();
  const { getAuthorName, formatTime } = useChangeLabels();
  const { serverItem, localContent, vaultId, action } = conflict;
  if (serverItem === null) {
    return <TypedFields content={localContent} vaultId={vaultId} />;
  }
  const isDeleted = serverItem.deleted_at !== null;
  // Only the owner deletes.
  const authorId = isDeleted ? vaultId : serverItem.updated_by;
  return (
    <FieldComparison
      vaultId={vaultId}
      left={{
        heading: t(isDeleted ? 'sync.conflict.deletedVersion' : 'sync.conflict.theirs'),
        details: [
          authorId === ownId ? t('sync.conflict.youElsewhere') : getAuthorName(authorId),
          formatTime(serverItem.deleted_at ?? serverItem.updated_at),
        ],
        content: serverItem,
      }}
      right={{
        heading: t(action === 'save' ? 'sync.conflict.yours' : 'sync.conflict.whatYouDeleted'),
        details: [t('sync.conflict.youHere'), formatTime(conflict.queuedAt)],
        content: localContent,
      }}
    />
  );
}

export function ConflictCard({ conflict, onSettled }: { conflict: Conflict; onSettled(): void }) {
  const { t } = useTranslation();
  const type = getConflictType(conflict);
  const settlement = useMutationSettlement(
    conflict.mutationId,
    { retry: t(`sync.conflict.${type}.overwritten`), discard: t(`sync.conflict.${type}.kept`) },
    onSettled,
  );
  return (
    <Card>
      <ItemHeading content={conflict.localContent} caption={t('sync.conflict.caption')} />
      <Notice tone="warning" icon="call-split" message={t(`sync.conflict.${type}.reason`)} />
      <ConflictDetails conflict={conflict} />
      <Text variant="caption" color="onSurfaceVariant">
        {t(`sync.conflict.${type}.consequence`)}
      </Text>
      <ErrorNotice message={settlement.errorMessage} />
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('sync.conflict.keepTheirs')}
          isDisabled={settlement.isBusy}
          onPress={() => settlement.run('discard')}
        />
        <Button
          label={t('sync.conflict.overwrite')}
          isDisabled={settlement.isBusy}
          onPress={() => settlement.run('retry')}
        />
      </ButtonRow>
    </Card>
  );
}
