import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, Button, Card, Tag, Text } from '../../components';
import type { ItemVersion } from '../../services/vault/vaultTypes';
import { useOwnVaultId, usePersonName } from '../../store/vaultStore';
import { spacing } from '../../theme';
import { useDisplayContext } from '../Vault/hooks/useDisplayContext';
import { type FieldDifference, listFieldDifferences } from './fieldDifferences';
import { useChangeLabels } from './useChangeLabels';

const MAX_VALUE_LINE_COUNT = 3;
/** At normal text size. With less width, the tag or button wraps below the author. */
const MIN_AUTHOR_WIDTH = 90;

function FieldChange({ difference: { label, left, right } }: { difference: FieldDifference }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="label" numberOfLines={MAX_VALUE_LINE_COUNT}>
        {right ? (right.maskedText ?? right.text) : t('sync.history.removed')}
      </Text>
      {left && (
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={MAX_VALUE_LINE_COUNT}>
          {t('sync.history.previousValue', { value: left.maskedText ?? left.text })}
        </Text>
      )}
    </View>
  );
}

interface VersionCardProps {
  version: ItemVersion;
  /** Undefined for the oldest version in the history. */
  previousVersion: ItemVersion | undefined;
  isCurrent: boolean;
  onRestore(): void;
}

function VersionChanges({
  version,
  previousVersion,
}: Omit<VersionCardProps, 'isCurrent' | 'onRestore'>) {
  const { t } = useTranslation();
  const context = useDisplayContext(useOwnVaultId());
  if (previousVersion === undefined) {
    const isFirst = version.version === 1;
    return <Text>{t(isFirst ? 'sync.history.created' : 'sync.history.oldest')}</Text>;
  }
  const differences = listFieldDifferences(previousVersion.content, version.content, context);
  if (differences.length === 0) {
    return <Text>{t('sync.history.unchanged')}</Text>;
  }
  return differences.map(difference => (
    <FieldChange key={difference.key} difference={difference} />
  ));
}

export function VersionCard({ version, previousVersion, isCurrent, onRestore }: VersionCardProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const getPersonName = usePersonName();
  const { getAuthorName, formatTime } = useChangeLabels();
  const authorName = getAuthorName(version.updated_by);
  const time = formatTime(version.updated_at);
  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={getPersonName(version.updated_by) ?? authorName} size={40} />
        <View style={[styles.author, { flexBasis: MIN_AUTHOR_WIDTH * fontScale }]}>
          <Text variant="rowTitle">{authorName}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {time}
          </Text>
        </View>
        {isCurrent ? (
          <Tag tone="success" icon="check" label={t('sync.history.current')} />
        ) : (
          <Button
            variant="tonal"
            isCompact
            label={t('sync.history.restore')}
            accessibilityLabel={t('sync.history.restoreLabel', { version: version.version, time })}
            onPress={onRestore}
          />
        )}
      </View>
      <VersionChanges version={version} previousVersion={previousVersion} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  author: { flexGrow: 1, flexShrink: 1 },
});
