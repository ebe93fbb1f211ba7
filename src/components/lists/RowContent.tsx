import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { DISABLED_OPACITY, spacing, type Tone } from '../../theme';
import type { IconName } from '../basic/Icon';
import { IconTile } from '../basic/IconTile';
import { TagRow } from '../basic/Tag';
import { Text } from '../basic/Text';

/** `aside` wraps below the text when it would leave the text less width than this. */
const MIN_TEXT_WIDTH = 104;
const MAX_TITLE_LINE_COUNT = 3;

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  /** Replaces the icon tile, for example with an avatar. Large text hides both. */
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
  const isLargeText = useIsLargeText();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const tile = leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />);
  // The subtitle is not dimmed, because it may say why the row is disabled.
  const disabledStyle = isDisabled && styles.disabled;
  return (
    <View style={styles.row}>
      {tile && !isLargeText ? <View style={disabledStyle}>{tile}</View> : null}
      <View style={styles.body}>
        <View style={isStacked ? styles.stack : styles.columns}>
          <View style={!isStacked && [styles.text, { flexBasis }]}>
            <Text
              variant="rowTitle"
              color={isDestructive ? 'error' : 'onSurface'}
              numberOfLines={isLargeText ? undefined : MAX_TITLE_LINE_COUNT}
              style={disabledStyle}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="onSurfaceVariant">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {aside}
        </View>
        {tags ? <TagRow>{tags}</TagRow> : null}
      </View>
      {accessory ? <View style={disabledStyle}>{accessory}</View> : null}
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
  body: { flex: 1, gap: spacing.xs },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  stack: { gap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
