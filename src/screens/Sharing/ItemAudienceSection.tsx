import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, CardGroup, ListRow, Section, Tag } from '../../components';
import { useItemAudience } from '../../store/sharingStore';
import { ShareTags, StatusTag } from './components/ShareTags';
import { getPeerLabel } from './text/shareText';

/** Tells the owner who can see an item, and why. */
export function ItemAudienceSection({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const audience = useItemAudience(itemId);
  return (
    <Section title={t('sharing.audience.title')}>
      <CardGroup>
        {audience.length === 0 && (
          <ListRow
            icon="lock-outline"
            title={t('sharing.audience.onlyYou')}
            subtitle={t('sharing.audience.onlyYouHint')}
          />
        )}
        {audience.map(({ share, reason, canOpenNow }) => (
          <ListRow
            key={share.record.id}
            leading={<Avatar name={share.peerName} />}
            title={getPeerLabel(share)}
            subtitle={t(`sharing.audience.reason.${reason}`)}
            tags={
              <>
                {share.status !== 'active' && <StatusTag status={share.status} />}
                {share.status === 'active' && share.emergencyStatus === null && !canOpenNow && (
                  <Tag
                    tone="neutral"
                    icon="cloud-sync-outline"
                    label={t('sharing.audience.afterSync')}
                  />
                )}
                <ShareTags share={share} />
              </>
            }
            onPress={() => navigation.navigate('ShareDetail', { shareId: share.record.id })}
          />
        ))}
      </CardGroup>
    </Section>
  );
}
