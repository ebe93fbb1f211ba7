import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme';
import { ListCell } from './ListCell';
import { ScreenFrame, useBodyBottomPadding, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData' | 'numColumns'
>;

interface ListScreenProps<Item> extends ScreenFrameProps, ListProps<Item> {
  listHeader?: ReactNode;
  listEmpty?: ReactNode;
  listFooter?: ReactNode;
  onRefresh?: RefreshHandler;
}

/** A `Screen` whose body is a virtualised list. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  getItemType,
  extraData,
  numColumns,
  listHeader,
  listEmpty,
  listFooter,
  onRefresh,
  ...frameProps
}: ListScreenProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBodyBottomPadding(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <View style={styles.column}>
        <FlashList
          {...{ data, renderItem, keyExtractor, getItemType, extraData, numColumns }}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          // react-native-web would blur the search field whenever filtering moves the list.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          // Anchoring would scroll the header away when a filter or a new row changes the top.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
          CellRendererComponent={ListCell}
          ListHeaderComponent={<View style={styles.header}>{listHeader}</View>}
          ListEmptyComponent={<View style={styles.block}>{listEmpty}</View>}
          ListFooterComponent={listFooter ? <View style={styles.block}>{listFooter}</View> : null}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  block: { gap: spacing.md, paddingTop: spacing.md },
});
