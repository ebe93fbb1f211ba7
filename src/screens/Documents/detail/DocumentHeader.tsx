import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Tag, TagRow, Text } from '../../../components';
import { formatLocalDate } from '../../../domain/calendarDate';
import type { VaultDocument } from '../../../domain/vaultContent';
import { useDocumentStore } from '../../../store/documentStore';
import { useLanguage } from '../../../store/preferencesStore';
import { spacing } from '../../../theme';
import { formatFileSummary } from '../components/documentAppearance';
import { DocumentThumbnail } from '../components/DocumentThumbnail';

export function DocumentHeader({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const date = formatLocalDate(document.created_at, useLanguage());
  const isAvailableOffline = useDocumentStore(state => state.offlineDocumentIds.has(document.id));
  return (
    <Card style={styles.card}>
      <DocumentThumbnail document={document} size={72} />
      <View style={styles.text}>
        <Text variant="header" isHeading>
          {document.payload.file_name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {`${formatFileSummary(t, document)} · ${t('documents.detail.addedOn', { date })}`}
        </Text>
        {isAvailableOffline && (
          <TagRow>
            <Tag
              tone="success"
              icon="check-circle-outline"
              label={t('documents.detail.availableOffline')}
            />
          </TagRow>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
