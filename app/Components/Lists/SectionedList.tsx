import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SectionHeader, type SectionHeaderProps } from '@Components/Base/SectionHeader';
import { scrollRowIntoView } from '@Components/Layout/scrollRowIntoView';
import { SPACING } from '@Constants/theme';
import { ContentInsetsContext } from '@Contexts/ScreenLayoutContext';
import { useSelectableRows } from '@Hooks/useListPane';

/** A section without items is omitted. */
export interface ListSection<Item> {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
}

export interface ListRowInfo<Item> {
  item: Item;
  sectionIndex: number;
  isFirst: boolean;
  isLast: boolean;
}

export interface SectionedListHandle {
  scrollToTop: () => void;
}

export interface SectionedListProps<Item> {
  ref?: Ref<SectionedListHandle>;
  sections: readonly ListSection<Item>[];
  /** For a record that opens in the detail pane, its id. */
  getItemKey: (item: Item) => string;
  renderRow: (row: ListRowInfo<Item>) => ReactElement;
  header?: ReactElement;
  /** The items that `header` shows, so that the arrow keys include them. */
  headerItems?: readonly Item[];
  /** Keeps a focused input of `header` above the keyboard. */
  hasEditableHeader?: boolean;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

type ListEntry<Item> = { key: string } & (
  { type: 'header'; header: SectionHeaderProps } | ({ type: 'row' } & ListRowInfo<Item>)
);

// The default keeps the first visible row in position, which hides rows inserted above it.
const SCROLL_ANCHORING = { disabled: true };
/** How far outside the viewport rows are mounted, in points. */
const DRAW_DISTANCE = 250;

function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections.flatMap(({ key, header, items }, sectionIndex) => {
    const rows = items.map((item, index): ListEntry<Item> => ({
      type: 'row',
      key: `${key}:${getItemKey(item)}`,
      item,
      sectionIndex,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return header && rows.length > 0 ? [{ type: 'header', key, header }, ...rows] : rows;
  });
}

function KeyboardAwareListScrollView(scrollViewProps: ScrollViewProps): ReactNode {
  const { footerHeight } = useContext(ContentInsetsContext);
  return <KeyboardAwareScrollView bottomOffset={footerHeight + SPACING.xxl} {...scrollViewProps} />;
}

/** A screen's virtualized list, with section headers, gutters and arrow-key navigation. */
export function SectionedList<Item>({
  ref,
  sections,
  getItemKey,
  renderRow,
  header,
  headerItems = [],
  hasEditableHeader,
  footer,
  emptyState,
  onEndReached,
}: SectionedListProps<Item>): ReactNode {
  const { paddingBottom } = useContext(ContentInsetsContext);
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const entries = useMemo(() => flattenSections(sections, getItemKey), [sections, getItemKey]);

  useImperativeHandle(ref, () => ({ scrollToTop: () => listRef.current?.scrollToTop() }));
  useSelectableRows(() => [
    ...headerItems.map((item) => ({
      recordId: getItemKey(item),
      scrollIntoView: () => listRef.current?.scrollToTop({ animated: true }),
    })),
    ...entries.flatMap((entry, index) =>
      entry.type === 'row'
        ? {
            recordId: getItemKey(entry.item),
            scrollIntoView: () => scrollRowIntoView(listRef.current, index),
          }
        : [],
    ),
  ]);

  const renderEntry = useCallback(
    ({ item: entry }: { item: ListEntry<Item> }) =>
      entry.type === 'header' ? <SectionHeader {...entry.header} /> : renderRow(entry),
    [renderRow],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderEntry}
      renderScrollComponent={hasEditableHeader ? KeyboardAwareListScrollView : undefined}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingBottom,
      }}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={onEndReached}
    />
  );
}
