import { FlashList } from '@shopify/flash-list';
import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { ListGroupItem } from '@Components/Base/ListGroup';
import { SectionHeader, type SectionHeaderProps } from '@Components/Base/SectionHeader';
import { SPACING } from '@Constants/theme';
import { ContentInsetsContext } from '@Contexts/ScreenLayoutContext';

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
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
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

/** A virtualized screen list in which each section has the look of a `ListGroup`. */
export function GroupedList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactNode {
  const { paddingBottom } = useContext(ContentInsetsContext);
  const entries = useMemo(
    () => sections.flatMap((section) => flattenSection(section, getItemKey)),
    [sections, getItemKey],
  );

  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if (entry.type === 'header') return <SectionHeader {...entry.header} />;
    return (
      <ListGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </ListGroupItem>
    );
  }

  return (
    <FlashList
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
