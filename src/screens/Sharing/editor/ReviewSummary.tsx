import { useTranslation } from 'react-i18next';

import { Avatar, CardGroup, ListRow, Notice } from '../../../components';
import { emailSchema } from '../../../domain/primitives';
import { useRecordsInScope } from '../hooks/useVaultRecords';
import { createRecordRows } from '../recordEntries';
import { formatRecordCounts } from '../text/shareText';
import type { ShareDraft } from './shareDraft';
import { formatEmail } from '../../../domain/text';

/** Says in plain words what the draft gives the person, and what a change takes away. */
export function ReviewSummary({ draft: { baseShare, email, terms } }: { draft: ShareDraft }) {
  const { t } = useTranslation();
  const records = useRecordsInScope(terms);
  const previousRecords = useRecordsInScope(baseShare?.terms ?? terms);

  const retainedIds = new Set(createRecordRows(records).map(row => row.key));
  const removedCount = createRecordRows(previousRecords).filter(
    row => !retainedIds.has(row.key),
  ).length;
  const unsyncedCount = [...records.items, ...records.documents].filter(
    record => record.version === 0,
  ).length;
  const address = formatEmail(emailSchema.safeParse(email).data ?? email);
  const name = baseShare?.peerName ?? null;
  const counts = formatRecordCounts(t, records.items.length, records.documents.length);
  const isAccepted = baseShare?.record.state === 'active';
  const dayCount = terms.access_delay_days;
  const immediateTiming = isAccepted ? 'now' : 'afterAccepting';
  const timing = dayCount === null ? immediateTiming : 'emergency';

  return (
    <>
      <CardGroup>
        <ListRow
          leading={<Avatar name={name} size={44} />}
          title={name ?? address}
          subtitle={baseShare === null ? t('sharing.editor.review.mail') : name && address}
        />
        <ListRow
          icon={terms.scope === 'full_vault' ? 'treasure-chest-outline' : 'format-list-checks'}
          {...t(`sharing.editor.review.${terms.scope}`, { counts, returnObjects: true })}
        />
        <ListRow
          icon={terms.permission === 'edit' ? 'pencil-outline' : 'eye-outline'}
          tone="info"
          title={t(`sharing.permission.${terms.permission}`)}
          subtitle={t(`sharing.editor.access.${terms.permission}`)}
        />
        <ListRow
          icon={dayCount === null ? 'clock-check-outline' : 'timer-sand'}
          tone={dayCount === null ? 'success' : 'warning'}
          {...t(`sharing.editor.review.${timing}`, { dayCount, returnObjects: true })}
        />
      </CardGroup>
      {isAccepted && removedCount > 0 && (
        <Notice tone="warning" message={t('sharing.editor.review.lost', { count: removedCount })} />
      )}
      {unsyncedCount > 0 && (
        <Notice
          tone="neutral"
          icon="cloud-sync-outline"
          message={t('sharing.editor.review.unsynced', { count: unsyncedCount })}
        />
      )}
    </>
  );
}
