import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing, useThemedStyles, type AppTheme } from '../../theme';
import { Icon } from '../basic/Icon';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';
import { RowContent, type RowContentProps } from './RowContent';

/** The longest `value`, in characters, that leaves the title enough width beside it. */
const MAX_INLINE_VALUE_LENGTH = { narrow: 6, regular: 15 };
/** Keeps the largest amount on one line of a 360-point screen. */
const MAX_VALUE_FONT_SCALE = 1.75;

interface ListRowProps extends RowContentProps {
  value?: string | null;
  /** Shown below `value`. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Marks the row whose detail is open beside the list. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !value && !trailing,
  isSelected = false,
  accessibilityLabel,
  ...contentProps
}: ListRowProps) {
  const styles = useThemedStyles(createStyles);
  const maxInlineLength = MAX_INLINE_VALUE_LENGTH[useIsNarrowLayout() ? 'narrow' : 'regular'];
  const isLargeText = useIsLargeText();
  const isStacked = (value?.length ?? 0) > (isLargeText ? 0 : maxInlineLength);
  const aside = Boolean(value || trailing) && (
    <View style={isStacked ? styles.stackedAside : styles.aside}>
      {value ? (
        <Text variant="rowTitle" isTabular maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
  const content = (
    <RowContent
      {...contentProps}
      aside={aside}
      isStacked={isStacked}
      accessory={hasChevron && <Icon name="chevron-right" size={20} />}
    />
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      feedback="highlight"
      aria-label={accessibilityLabel}
      disabled={contentProps.isDisabled}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      {content}
    </Touchable>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    selected: { backgroundColor: colors.selection, boxShadow: `inset 4px 0 0 ${colors.primary}` },
    aside: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
    stackedAside: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
  });
