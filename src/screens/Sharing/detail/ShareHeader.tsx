import { StyleSheet, View } from 'react-native';

import { Avatar, Card, TagRow, Text } from '../../../components';
import { isShareOpen } from '../../../domain/shareRecords';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { spacing } from '../../../theme';
import { ShareTags, StatusTag } from '../components/ShareTags';
import { getPeerLabel } from '../text/shareText';

export function ShareHeader({ share }: { share: ShareView }) {
  return (
    <Card>
      <View style={styles.person}>
        <Avatar name={share.peerName} size={56} />
        <View style={styles.names}>
          <Text variant="header" isHeading>
            {getPeerLabel(share)}
          </Text>
          {share.peerName !== null && <Text color="onSurfaceVariant">{share.peerEmail}</Text>}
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
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
