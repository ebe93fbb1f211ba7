import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import type { ItemContent } from '../../domain/vaultContent';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { radii, spacing, useAppTheme } from '../../theme';
import { useDisplayContext } from '../Vault/hooks/useDisplayContext';
import { listFieldDifferences } from './fieldDifferences';

interface ComparedVersion {
  heading: string;
  /** Who saved it and when, one line each. */
  details: string[];
  content: ItemContent;
}

type ColumnTone = 'info' | 'primary';

/** An amount or identifier this long breaks in the middle unless it is set smaller. */
const LONG_TOKEN_PATTERN = /^\S{15,}$/;

/** Two equal columns, or two rows in a narrow layout. */
function CellPair({ left, right }: { left: ReactNode; right: ReactNode }) {
  const isStacked = useIsNarrowLayout();
  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      <View style={!isStacked && styles.column}>{left}</View>
      <View style={!isStacked && styles.column}>{right}</View>
    </View>
  );
}

function ColumnHeading({ version, tone }: { version: ComparedVersion; tone: ColumnTone }) {
  const { tones } = useAppTheme();
  return (
    <View style={[styles.heading, { borderColor: tones[tone].foreground }]}>
      <Text variant="rowTitle" tone={tone}>
        {version.heading}
      </Text>
      {version.details.map(detail => (
        <Text key={detail} variant="caption" color="onSurfaceVariant">
          {detail}
        </Text>
      ))}
    </View>
  );
}

interface ValueCellProps {
  heading: string;
  text: string | undefined;
  tone: ColumnTone;
}

function ValueCell({ heading, text, tone }: ValueCellProps) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const isStacked = useIsNarrowLayout();
  const value = text ?? t('sync.emptyField');
  return (
    <View style={[styles.cell, { backgroundColor: tones[tone].background }]}>
      {isStacked && (
        <Text aria-hidden variant="tag" tone={tone}>
          {heading}
        </Text>
      )}
      <Text
        selectable
        variant={LONG_TOKEN_PATTERN.test(value) ? 'tag' : 'label'}
        color={text === undefined ? 'onSurfaceVariant' : 'onSurface'}
        accessibilityLabel={`${heading}: ${value}`}
      >
        {value}
      </Text>
    </View>
  );
}

interface FieldComparisonProps {
  vaultId: string;
  left: ComparedVersion;
  right: ComparedVersion;
}

/** Identifiers are not masked here, because two masked values can look the same. */
export function FieldComparison({ vaultId, left, right }: FieldComparisonProps) {
  const { t } = useTranslation();
  const differences = listFieldDifferences(left.content, right.content, useDisplayContext(vaultId));
  return (
    <View style={styles.table}>
      <CellPair
        left={<ColumnHeading version={left} tone="info" />}
        right={<ColumnHeading version={right} tone="primary" />}
      />
      {differences.map(difference => (
        <View key={difference.key} role="group" aria-label={difference.label} style={styles.field}>
          <Text variant="caption" color="onSurfaceVariant">
            {difference.label}
          </Text>
          <CellPair
            left={<ValueCell heading={left.heading} text={difference.left?.text} tone="info" />}
            right={
              <ValueCell heading={right.heading} text={difference.right?.text} tone="primary" />
            }
          />
        </View>
      ))}
      {differences.length === 0 && <Text color="onSurfaceVariant">{t('sync.noDifferences')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.md },
  pair: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  heading: { flexGrow: 1, paddingBottom: spacing.sm, borderBottomWidth: 2 },
  field: { gap: spacing.xs },
  cell: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
});
