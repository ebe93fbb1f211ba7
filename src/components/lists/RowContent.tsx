import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, spacing, type Tone } from '../../theme';
import type { IconName } from '../basic/Icon';
import { IconTile } from '../basic/IconTile';
import { TagRow } from '../basic/Tag';
import { Text } from '../basic/Text';

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  /** Replaces the icon tile, for example with an avatar or a thumbnail. */
  leading?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  tags?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface RowSlots {
  aside?: ReactNode;
  /** Puts `aside` below the text instead of beside it. */
  isStacked?: boolean;
  /** Always at the end of the row. */
  accessory?: ReactNode;
}

/** The layout that list, switch, checkbox and radio rows share. */
export function RowContent({
  title,
  subtitle,
  leading,
  icon,
  tone,
  tags,
  isDestructive = false,
  isDisabled = false,
  aside,
  isStacked = false,
  accessory,
}: RowContentProps & RowSlots) {
  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />)}
      <View style={isStacked ? styles.stack : styles.columns}>
        <View style={!isStacked && styles.text}>
          <Text variant="rowTitle" color={isDestructive ? 'error' : 'onSurface'} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Text>
          ) : null}
          {tags ? (
            <View style={styles.tags}>
              <TagRow>{tags}</TagRow>
            </View>
          ) : null}
        </View>
        {aside}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  stack: { flex: 1, gap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  tags: { marginTop: spacing.xs },
});
