import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useContext, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroupItem } from '@Components/Base/ListGroup';
import { SectionHeader, type SectionHeaderProps } from '@Components/Base/SectionHeader';
import { SPACING } from '@Constants/theme';
import { ContentInsetsContext } from '@Contexts/ScreenLayoutContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsOpenInDetailPane, useSelectableRows } from '@Hooks/useListPane';

import { scrollRowIntoView } from './scrollRowIntoView';

/** A section without items is omitted. */
export interface ListSection<Item> {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
}

type ListEntry<Item> = { key: string } & (
  | { type: 'header'; header: SectionHeaderProps }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

interface GroupedListProps<Item> {
  sections: readonly ListSection<Item>[];
  /** For a record that opens in the detail pane, its id. */
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Set if each item draws its own card, instead of sharing one per section. */
  hasSeparateCards?: boolean;
  header?: ReactElement;
  emptyState?: ReactElement;
}

function flattenSection<Item>(
  { key, header, items }: ListSection<Item>,
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  const entries = items.map((item, index): ListEntry<Item> => ({
    type: 'item',
    key: `${key}:${getItemKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return header && items.length > 0 ? [{ type: 'header', key, header }, ...entries] : entries;
}

function RowBackground({
  recordId,
  children,
}: {
  recordId: string;
  children: ReactNode;
}): ReactNode {
  const { tints } = useTheme();
  const isOpen = useIsOpenInDetailPane(recordId);
  return <View style={isOpen && { backgroundColor: tints.accentText }}>{children}</View>;
}

/** A virtualized screen list in which each section has the look of a `ListGroup`. */
export function GroupedList<Item>({
  sections,
  getItemKey,
  renderItem,
  hasSeparateCards,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactNode {
  const { paddingBottom } = useContext(ContentInsetsContext);
  const entries = useMemo(
    () => sections.flatMap((section) => flattenSection(section, getItemKey)),
    [sections, getItemKey],
  );
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);

  useSelectableRows(() =>
    entries.flatMap((entry, index) =>
      entry.type === 'item'
        ? {
            recordId: getItemKey(entry.item),
            scrollIntoView: () => scrollRowIntoView(listRef.current, index),
          }
        : [],
    ),
  );

  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if (entry.type === 'header') return <SectionHeader {...entry.header} />;
    if (hasSeparateCards) return <>{renderItem(entry.item)}</>;
    return (
      <ListGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
        <RowBackground recordId={getItemKey(entry.item)}>{renderItem(entry.item)}</RowBackground>
      </ListGroupItem>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingBottom,
      }}
    />
  );
}
