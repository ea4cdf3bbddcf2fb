import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroupItem } from '@Components/Base/ListGroup';
import {
  SectionedList,
  type ListRowInfo,
  type SectionedListProps,
} from '@Components/Lists/SectionedList';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsOpenInDetailPane } from '@Hooks/useListPane';

export type { ListSection } from '@Components/Lists/SectionedList';

interface GroupedListProps<Item> extends Omit<SectionedListProps<Item>, 'renderRow'> {
  renderItem: (item: Item) => ReactNode;
  /** Set if each item draws its own card, instead of sharing one per section. */
  hasSeparateCards?: boolean;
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

/** A `SectionedList` in which each section has the look of a `ListGroup`. */
export function GroupedList<Item>({
  renderItem,
  hasSeparateCards,
  ...listProps
}: GroupedListProps<Item>): ReactNode {
  function renderRow({ item, isFirst, isLast }: ListRowInfo<Item>): ReactElement {
    if (hasSeparateCards) return <>{renderItem(item)}</>;
    return (
      <ListGroupItem isFirst={isFirst} isLast={isLast}>
        <RowBackground recordId={listProps.getItemKey(item)}>{renderItem(item)}</RowBackground>
      </ListGroupItem>
    );
  }

  return <SectionedList {...listProps} renderRow={renderRow} />;
}
