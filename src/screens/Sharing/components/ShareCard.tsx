import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, CardGroup, ListRow, Tag, TagRow } from '../../../components';
import { isShareOpen } from '../../../domain/shareRecords';
import { useSelectedDetailId } from '../../../navigation/selectedDetail';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { spacing } from '../../../theme';
import { useShareDirection } from '../hooks/useShareDirection';
import { shouldCompareCodes } from '../shareGroups';
import { getPeerLabel } from '../text/shareText';
import { ShareTags, StatusTag } from './ShareTags';

interface ShareCardProps extends PropsWithChildren {
  share: ShareView;
  subtitle: string;
}

/** One person on the Family tab. `children` are further rows of the card. */
export function ShareCard({ share, subtitle, children }: ShareCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record, status } = share;
  const isSelected = useSelectedDetailId() === record.id;
  const isOutgoing = useShareDirection(share) === 'outgoing';
  return (
    <CardGroup>
      <ListRow
        leading={<Avatar name={share.peerName} />}
        title={getPeerLabel(share)}
        subtitle={subtitle}
        isSelected={isSelected}
        onPress={() => navigation.navigate('ShareDetail', { shareId: record.id })}
      />
      {isShareOpen(record) && (
        <View style={styles.tags}>
          <TagRow>
            {status !== 'active' && status !== 'pending' && <StatusTag status={status} />}
            {isOutgoing && status === 'pending' && record.invitation_sent_at === null && (
              <Tag tone="warning" icon="email-alert-outline" label={t('sharing.tags.mailFailed')} />
            )}
            <ShareTags share={share} />
            {isOutgoing && shouldCompareCodes(share) && (
              <Tag tone="neutral" icon="shield-outline" label={t('sharing.tags.notVerified')} />
            )}
          </TagRow>
        </View>
      )}
      {children}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  tags: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
