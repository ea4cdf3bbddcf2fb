import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { ListGroup } from '@Components/Base/ListGroup';
import { SearchField } from '@Components/Form/SearchField';
import { formatNumber } from '@Domain/Text/formatNumber';
import { normalizeSearchText } from '@Domain/Text/normalizeSearchText';

const MIN_SEARCHABLE_ITEM_COUNT = 12;
const MAX_VISIBLE_ITEM_COUNT = 30;

interface SearchableListProps<Item> {
  items: readonly Item[];
  getLabel: (item: Item) => string;
  /** The returned row needs a `key`. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** The rows of a sheet. A long list is truncated and gets a search field. */
export function SearchableList<Item>({
  items,
  getLabel,
  renderItem,
}: SearchableListProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => {
    const searchText = normalizeSearchText(query.trim());
    if (searchText === '') return items;
    return items.filter((item) => normalizeSearchText(getLabel(item)).includes(searchText));
  }, [items, getLabel, query]);
  const hiddenCount = matches.length - MAX_VISIBLE_ITEM_COUNT;
  return (
    <>
      {items.length >= MIN_SEARCHABLE_ITEM_COUNT && (
        <SearchField label="Search" placeholder="Search" query={query} onChange={setQuery} />
      )}
      <ListGroup>{matches.slice(0, MAX_VISIBLE_ITEM_COUNT).map(renderItem)}</ListGroup>
      {(matches.length === 0 || hiddenCount > 0) && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {hiddenCount > 0
            ? `Search to find ${formatNumber(hiddenCount)} more.`
            : 'Nothing matches your search.'}
        </AppText>
      )}
    </>
  );
}
