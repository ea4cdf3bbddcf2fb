import { useState, type ReactNode } from 'react';

import { Screen } from '@Components/Layout/Screen';
import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import type { ScreenProps } from '@Types/navigation';

import { MoveButtons } from './Components/MoveButtons';
import { ReorderList } from './Components/ReorderList';
import { useOrderedRecords } from './hooks/useOrderedRecords';

/** Rearranges records by dragging, or by selecting one and moving it with buttons. */
export function ReorderScreen({ route }: ScreenProps<'Reorder'>): ReactNode {
  const { items, moveItem } = useOrderedRecords(route.params);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedIndex = items.findIndex((item) => item.id === selectedId);
  useCloseWhenDeleted(items[0]);

  return (
    <Screen
      title="Reorder"
      subtitle={route.params.listTitle}
      footer={
        <MoveButtons
          selectedIndex={selectedIndex}
          itemCount={items.length}
          onMove={(targetIndex) => selectedId !== undefined && moveItem(selectedId, targetIndex)}
        />
      }
    >
      <ReorderList
        items={items}
        selectedIndex={selectedIndex}
        onSelect={setSelectedId}
        onMove={moveItem}
      />
    </Screen>
  );
}
