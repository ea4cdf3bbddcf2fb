import type { FlashListRef } from '@shopify/flash-list';

/** Centers the row at `index`, unless it is already fully visible. */
export function scrollRowIntoView<Item>(list: FlashListRef<Item> | null, index: number): void {
  if (!list) return;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index <= startIndex || index >= endIndex)
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
}
