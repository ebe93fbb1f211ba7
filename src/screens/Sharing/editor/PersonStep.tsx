import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  CardGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  TextField,
} from '../../../components';
import type { ScreenFrameProps } from '../../../components/layout/ScreenFrame';
import { isItemInScope } from '../../../domain/shareRecords';
import { checkGranteeEmail } from '../../../domain/sharing/granteeEmail';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import type { ShareStatus, ShareView } from '../../../services/sharing/sharingTypes';
import { useProfile } from '../../../store/profileStore';
import { useSharingStore } from '../../../store/sharingStore';
import { usePlanUsage } from '../../../store/syncStore';
import { getPeerLabel } from '../text/shareText';
import type { InitialRecord } from './shareDraft';
import { ContinueButton, StepHeading } from './stepParts';

const EDITABLE_STATUSES: ShareStatus[] = ['pending', 'awaiting_keys', 'active'];

interface PersonStepProps {
  frameProps: ScreenFrameProps;
  email: string;
  initialRecord: InitialRecord;
  onChange: (email: string) => void;
  onContinue: () => void;
  onSelectShare: (share: ShareView) => void;
}

function hasRecord({ terms }: ShareView, { itemId = '', documentId = '' }: InitialRecord): boolean {
  return isItemInScope(terms, itemId) || terms.document_ids.includes(documentId);
}

/** Adds the record to someone's share, which does not count toward the share limit. */
function ExistingShares(props: Pick<PersonStepProps, 'initialRecord' | 'onSelectShare'>) {
  const { t } = useTranslation();
  const shares = useSharingStore(state => state.outgoingShares).filter(share =>
    EDITABLE_STATUSES.includes(share.status),
  );
  if (shares.length === 0) {
    return null;
  }
  return (
    <Section title={t('sharing.editor.person.existing')}>
      <CardGroup>
        {shares.map(share => {
          const isCovered = hasRecord(share, props.initialRecord);
          return (
            <ListRow
              key={share.record.id}
              leading={<Avatar name={share.peerName} />}
              title={getPeerLabel(share)}
              subtitle={t(`sharing.editor.person.${isCovered ? 'hasRecord' : 'addRecord'}`)}
              onPress={isCovered ? undefined : () => props.onSelectShare(share)}
            />
          );
        })}
      </CardGroup>
    </Section>
  );
}

export function PersonStep({ frameProps, email, onChange, onContinue, ...props }: PersonStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canAddShare, plan, shareLimit } = usePlanUsage();
  const records = useSharingStore(state => state.outgoingShares).map(share => share.record);
  const errorCode = checkGranteeEmail(email, useProfile().email, records);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasInitialRecord = Boolean(props.initialRecord.itemId ?? props.initialRecord.documentId);

  function submitEmail() {
    setHasSubmitted(true);
    if (errorCode === null) {
      onContinue();
    }
  }

  const footer = canAddShare ? (
    <ContinueButton onPress={submitEmail} />
  ) : (
    <Button
      variant="tonal"
      label={t('common.seePlans')}
      onPress={() => navigation.navigate('Plan', { limit: 'shares' })}
    />
  );

  return (
    <Screen {...frameProps} body="form" footer={footer}>
      <StepHeading
        title={t('sharing.editor.person.title')}
        message={t('sharing.editor.person.message')}
      />
      {canAddShare ? (
        <TextField
          label={t('sharing.editor.person.email')}
          icon="email-outline"
          hint={t('sharing.editor.person.emailHint')}
          error={hasSubmitted && errorCode !== null ? getErrorCodeMessage(t, errorCode) : null}
          value={email}
          autoFocus={!hasInitialRecord}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="next"
          onChangeText={onChange}
          onSubmitEditing={submitEmail}
        />
      ) : (
        <Notice
          tone="warning"
          title={t('plan.limit.shares.title', { count: shareLimit })}
          message={t(`plan.limit.shares.${plan}`)}
        />
      )}
      {hasInitialRecord && <ExistingShares {...props} />}
    </Screen>
  );
}
