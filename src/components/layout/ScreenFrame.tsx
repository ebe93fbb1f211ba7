import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useDependencies } from '../../store/appContext';
import { MAX_CONTENT_WIDTH, spacing, useThemedStyles, type AppTheme } from '../../theme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** True inside the detail pane of the wide layout. */
export const DetailPaneContext = createContext(false);

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Stays below the title while the body scrolls. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** Centres content in a column of readable width, inside the screen gutter. */
export const contentColumnStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;

/** The space after scrolling content that clears the home indicator and the raised add button. */
export function useBodyBottomPadding({ footer, variant }: ScreenFrameProps): number {
  const insets = useSafeAreaInsets();
  if (variant === 'tab') {
    return spacing.huge;
  }
  return spacing.xxl + (footer ? 0 : insets.bottom);
}

export function ScreenFrame({
  header,
  footer,
  children,
  ...headerProps
}: PropsWithChildren<ScreenFrameProps>) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const isDetailPane = useContext(DetailPaneContext);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.header}>
        <ScreenHeader {...headerProps} />
        {isOffline && !isDetailPane && <OfflineBanner />}
        {header}
      </View>
      {children}
      {footer ? <ScreenFooter isTab={headerProps.variant === 'tab'}>{footer}</ScreenFooter> : null}
    </View>
  );
}

function ScreenFooter({ isTab, children }: PropsWithChildren<{ isTab: boolean }>) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { KeyboardStickyView } = useDependencies().components;
  if (isTab) {
    return <View style={[styles.footerContent, styles.tabFooter]}>{children}</View>;
  }
  return (
    <KeyboardStickyView>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View style={styles.footerContent}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      ...contentColumnStyle,
      gap: spacing.md,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
    },
    footer: {
      borderTopWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    footerContent: { ...contentColumnStyle, gap: spacing.sm, paddingVertical: spacing.md },
    tabFooter: { paddingBottom: spacing.xxxl },
  });
