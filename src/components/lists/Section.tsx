import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import type { IconName } from '../basic/Icon';
import { InlineIcon } from '../basic/InlineIcon';
import { Text } from '../basic/Text';
import { Button, type LabeledAction } from '../buttons/Button';

interface SectionProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  /** A total or a count at the end of the line. */
  detail?: string | null;
  action?: LabeledAction;
}

export function SectionHeader({
  title,
  icon,
  tone = 'neutral',
  detail,
  action,
  isInList = false,
}: SectionProps & { isInList?: boolean }) {
  return (
    <View style={[styles.header, isInList && styles.listHeader]}>
      {icon && <InlineIcon name={icon} tone={tone} size={16} textVariant="captionStrong" />}
      <View style={styles.texts}>
        <Text variant="captionStrong" tone={tone} isHeading style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="captionStrong" color="onSurfaceVariant" isTabular>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant="text" isCompact style={styles.action} />}
    </View>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionProps>) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  listHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, fontWeight: '700' },
  // Keeps the full touch target without making the line taller.
  action: { margin: -spacing.md },
});
