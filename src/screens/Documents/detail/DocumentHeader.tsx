import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Tag, TagRow, Text } from '../../../components';
import { formatLocalDate } from '../../../domain/calendarDate';
import type { VaultDocument } from '../../../domain/vaultContent';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useDocumentStore } from '../../../store/documentStore';
import { useLanguage } from '../../../store/preferencesStore';
import { spacing } from '../../../theme';
import { formatFileSummary } from '../components/documentAppearance';
import { DocumentThumbnail } from '../components/DocumentThumbnail';

export function DocumentHeader({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const date = formatLocalDate(document.created_at, useLanguage());
  const isAvailableOffline = useDocumentStore(state => state.offlineDocumentIds.has(document.id));
  const isStacked = useIsNarrowLayout();
  return (
    <Card style={!isStacked && styles.row}>
      <DocumentThumbnail document={document} size={72} />
      <View style={[styles.text, !isStacked && styles.fill]}>
        <Text variant="header" isHeading>
          {document.payload.file_name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {`${formatFileSummary(t, document)}\n${t('documents.detail.addedOn', { date })}`}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { gap: spacing.xs },
  fill: { flex: 1 },
});
