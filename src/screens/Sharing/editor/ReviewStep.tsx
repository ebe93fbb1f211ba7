import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, ListRow, ListScreen } from '../../../components';
import type { ScreenFrameProps } from '../../../components/layout/ScreenFrame';
import { needsIdentityCheck } from '../../../domain/sharing/identityCheck';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { IdentityPrompt } from '../../Lock/IdentityPrompt';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { createRecordListProps } from '../components/recordList';
import { useRecordsInScope } from '../hooks/useVaultRecords';
import { createRecordGroupEntries } from '../recordEntries';
import { ReviewSummary } from './ReviewSummary';
import { createRowContent } from './rowContent';
import type { ShareDraft } from './shareDraft';
import { StepHeading } from './stepParts';

interface ReviewStepProps {
  frameProps: ScreenFrameProps;
  draft: ShareDraft;
  onSubmit: () => Promise<void>;
}

export function ReviewStep({ frameProps, draft, onSubmit }: ReviewStepProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const records = useRecordsInScope(draft.terms);
  const submit = useAsyncAction(onSubmit);
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const needsPrompt = needsIdentityCheck(draft.terms, draft.baseShare?.terms ?? null);
  const entries = createRecordGroupEntries('scope', t('sharing.editor.review.list'), records);

  return (
    <>
      <ListScreen
        {...frameProps}
        {...createRecordListProps(entries, row => <ListRow {...createRowContent(t, row)} />)}
        listHeader={
          <>
            <StepHeading
              title={t('sharing.editor.review.title')}
              message={t('sharing.editor.review.message')}
            />
            <ReviewSummary draft={draft} />
          </>
        }
        footer={
          <>
            <ErrorNotice message={submit.errorMessage} />
            <ConnectionNotice />
            <Button
              icon={needsPrompt ? 'lock-outline' : 'check'}
              label={t(`sharing.editor.review.${draft.baseShare === null ? 'invite' : 'save'}`)}
              isBusy={submit.isBusy}
              isDisabled={isOffline}
              onPress={() => (needsPrompt ? setIsPromptVisible(true) : submit.run())}
            />
          </>
        }
      />
      <IdentityPrompt
        isVisible={isPromptVisible}
        message={t('sharing.editor.review.identityPrompt')}
        onConfirmed={() => {
          setIsPromptVisible(false);
          submit.run();
        }}
        onCancel={() => setIsPromptVisible(false)}
      />
    </>
  );
}
