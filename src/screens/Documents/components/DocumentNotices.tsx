import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { useDocumentActions, useDocumentStore } from '../../../store/documentStore';

/** Changes that the server refused, and records that failed authentication. */
export function DocumentNotices({ unreadableCount }: { unreadableCount: number }) {
  const { t } = useTranslation();
  const refusedChanges = useDocumentStore(state => state.refusedChanges);
  const dismissal = useAsyncAction(useDocumentActions().dismissRefusedChange);
  return (
    <>
      {refusedChanges.map(({ id, fileName, errorCode }) => (
        <Notice
          key={id}
          tone="error"
          title={t('documents.list.changeRefused', { name: fileName })}
          message={getErrorCodeMessage(t, errorCode)}
          action={{ label: t('documents.list.dismiss'), onPress: () => dismissal.run(id) }}
        />
      ))}
      <ErrorNotice message={dismissal.errorMessage} />
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('documents.list.unreadable', { count: unreadableCount })}
        />
      )}
    </>
  );
}
