import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  reorderRecords,
  selectOrderedRecords,
  type ReorderableList,
  type ReorderableRecord,
} from '@Domain/Records/moveRecord';
import { useCommand } from '@Hooks/useCommand';
import { useRecords } from '@Hooks/useRecords';

export function useOrderedRecords(list: ReorderableList): {
  items: ReorderableRecord[];
  moveItem: (id: string, targetIndex: number) => void;
} {
  const executeCommand = useCommand();
  const collection = useRecords((records) => records[list.collectionName]);
  const items = useMemo(() => selectOrderedRecords(collection, list.ids), [collection, list.ids]);
  return {
    items,
    moveItem(id, targetIndex) {
      if (executeCommand((records) => reorderRecords(list, id, targetIndex, records)))
        AccessibilityInfo.announceForAccessibility(
          `Position ${targetIndex + 1} of ${items.length}`,
        );
    },
  };
}
