import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow, ListScreen, SectionHeader } from '../../components';
import { spacing } from '../../theme';

/** One cell of a virtualised list whose cells are of many kinds. */
export interface ListEntry {
  key: string;
  /** The list recycles a cell only for an entry of the same type. */
  type: string;
  element: ReactElement;
}

function createHeadingEntry(key: string, title: string, detail?: string): ListEntry {
  return {
    key: `heading/${key}`,
    type: 'heading',
    element: <SectionHeader isInList title={title} detail={detail} />,
  };
}

/** An element that occurs once in the list, with a gap above it. */
export function createBlockEntry(key: string, element: ReactElement): ListEntry {
  return { key, type: key, element: <View style={styles.block}>{element}</View> };
}

/** Draws `rows` as one card. */
export function wrapInCard(rows: ListEntry[]): ListEntry[] {
  return rows.map((row, index) => ({
    ...row,
    element: (
      <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
        {row.element}
      </CardRow>
    ),
  }));
}

/** A heading above a card of `rows`. Empty without rows. */
export function createGroupEntries(
  heading: { key: string; title: string; detail?: string },
  rows: ListEntry[],
): ListEntry[] {
  return rows.length === 0
    ? []
    : [createHeadingEntry(heading.key, heading.title, heading.detail), ...wrapInCard(rows)];
}

export function EntryListScreen(
  props: Omit<ComponentProps<typeof ListScreen<ListEntry>>, 'renderItem'>,
) {
  return (
    <ListScreen
      {...props}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={({ item }) => item.element}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.md, paddingTop: spacing.md },
});
