import { StyleSheet, View } from 'react-native';

import { Avatar, Card, TagRow, Text } from '../../../components';
import { isShareOpen } from '../../../domain/shareRecords';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { spacing } from '../../../theme';
import { ShareTags, StatusTag } from '../components/ShareTags';
import { getPeerLabel } from '../text/shareText';
import { formatEmail } from '../../../domain/text';

export function ShareHeader({ share }: { share: ShareView }) {
  const isStacked = useIsNarrowLayout();
  const hasName = share.peerName !== null;
  return (
    <Card>
      <View style={isStacked ? styles.stack : styles.row}>
        <Avatar name={share.peerName} size={56} />
        <View style={!isStacked && styles.names}>
          <Text variant={hasName ? 'header' : 'rowTitle'} isHeading>
            {getPeerLabel(share)}
          </Text>
          {hasName && <Text color="onSurfaceVariant">{formatEmail(share.peerEmail)}</Text>}
        </View>
      </View>
      <TagRow>
        <StatusTag status={share.status} />
        {isShareOpen(share.record) && <ShareTags share={share} />}
      </TagRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
