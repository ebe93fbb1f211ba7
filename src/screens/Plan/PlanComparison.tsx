import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardGroup, Icon, Section, Text } from '../../components';
import { PLAN_LIMITS } from '../../domain/plans';
import { type AppTheme, spacing, useThemedStyles } from '../../theme';

const COMMON_FEATURES = ['otherRecords', 'documents', 'encryption'] as const;
/** The window width at which a plan's name fits its column at a font scale of 1. */
const THREE_COLUMN_MIN_WIDTH = 290;

interface ComparisonRowProps {
  label?: string;
  freeCell: ReactNode;
  premiumCell: ReactNode;
}

function ComparisonRow({ label, freeCell, premiumCell }: ComparisonRowProps) {
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < THREE_COLUMN_MIN_WIDTH;
  return (
    <View>
      {isNarrow && label !== undefined && <Text style={styles.stackedLabel}>{label}</Text>}
      <View style={styles.row}>
        {!isNarrow && <Text style={styles.label}>{label}</Text>}
        <View style={styles.cell}>{freeCell}</View>
        <View style={[styles.cell, styles.premiumCell]}>{premiumCell}</View>
      </View>
    </View>
  );
}

function TextRow(props: { label?: string; free: string | number; premium: string | number }) {
  return (
    <ComparisonRow
      label={props.label}
      freeCell={<Text variant="rowTitle">{props.free}</Text>}
      premiumCell={
        <Text variant="rowTitle" color="onPrimaryContainer">
          {props.premium}
        </Text>
      }
    />
  );
}

export function PlanComparison() {
  const { t } = useTranslation();
  const { free, premium } = PLAN_LIMITS;
  const includedMark = (
    <View accessible role="img" aria-label={t('plan.features.included')}>
      <Icon name="check" color="primary" />
    </View>
  );
  return (
    <Section title={t('plan.features.title')}>
      <CardGroup>
        <TextRow free={t('plan.name.free')} premium={t('plan.name.premium')} />
        <TextRow
          label={t('plan.features.assets')}
          free={free.assetCount}
          premium={premium.assetCount}
        />
        <TextRow
          label={t('plan.features.shares')}
          free={free.shareCount}
          premium={premium.shareCount}
        />
        {COMMON_FEATURES.map(feature => (
          <ComparisonRow
            key={feature}
            label={t(`plan.features.${feature}`)}
            freeCell={includedMark}
            premiumCell={includedMark}
          />
        ))}
      </CardGroup>
    </Section>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', minHeight: 44 },
    label: {
      flex: 5,
      alignSelf: 'center',
      paddingLeft: spacing.lg,
      paddingVertical: spacing.sm,
    },
    stackedLabel: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      textAlign: 'center',
      backgroundColor: colors.background,
    },
    cell: { flex: 3, alignItems: 'center', justifyContent: 'center' },
    premiumCell: { backgroundColor: colors.primaryContainer },
  });
