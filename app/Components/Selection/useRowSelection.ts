import { useContext } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@Contexts/RuntimeContext';

import { createSelectionStore, SelectionContext } from './selectionStore';

const INACTIVE_STORE = createSelectionStore();

interface RowSelection {
  isInList: boolean;
  isSelecting: boolean;
  isSelected: boolean;
  toggleSelection: () => void;
}

export function useRowSelection(taskId: string): RowSelection {
  const { haptics } = useServices();
  const listStore = useContext(SelectionContext);
  const store = listStore ?? INACTIVE_STORE;
  return {
    isInList: listStore !== undefined,
    isSelecting: useStore(store, (state) => state.isSelecting),
    isSelected: useStore(store, (state) => state.selectedIds.has(taskId)),
    toggleSelection() {
      haptics.playSelection();
      listStore?.getState().toggleSelection(taskId);
    },
  };
}
