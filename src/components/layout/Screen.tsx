import type { PropsWithChildren } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useDependencies } from '../../store/appContext';
import { spacing } from '../../theme';
import {
  contentColumnStyle,
  ScreenFrame,
  useBodyBottomPadding,
  type ScreenFrameProps,
} from './ScreenFrame';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps, PropsWithChildren {
  /** `form` keeps the focused field above the keyboard. `fixed` fills the space and does not scroll. */
  body?: 'scroll' | 'form' | 'fixed';
  onRefresh?: RefreshHandler;
}

export function Screen({ body = 'scroll', onRefresh, children, ...frameProps }: ScreenProps) {
  const { FormScrollView } = useDependencies().components;
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBodyBottomPadding(frameProps);
  const BodyScrollView = body === 'form' ? FormScrollView : ScrollView;
  return (
    <ScreenFrame {...frameProps}>
      {body === 'fixed' ? (
        <View style={[styles.fill, styles.content, { paddingBottom }]}>{children}</View>
      ) : (
        <BodyScrollView
          // Lets a keyboard scroll a page that has no controls.
          tabIndex={Platform.OS === 'web' && body === 'scroll' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </BodyScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...contentColumnStyle, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
});
