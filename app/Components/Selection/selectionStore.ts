import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface SelectionState {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** Starts selection mode if it is off. */
  setSelection: (taskIds: readonly string[]) => void;
  toggleSelection: (taskId: string) => void;
  endSelection: () => void;
}

export type SelectionStore = StoreApi<SelectionState>;

/** Rows subscribe to their own id, so selecting one task renders one row. */
export function createSelectionStore(): SelectionStore {
  return createStore((setState, getState) => ({
    isSelecting: false,
    selectedIds: new Set(),
    setSelection: (taskIds) => setState({ isSelecting: true, selectedIds: new Set(taskIds) }),
    toggleSelection(taskId) {
      const selectedIds = new Set(getState().selectedIds);
      if (selectedIds.has(taskId)) selectedIds.delete(taskId);
      else selectedIds.add(taskId);
      setState({ isSelecting: true, selectedIds });
    },
    endSelection: () => setState({ isSelecting: false, selectedIds: new Set() }),
  }));
}

/** Provided by `TaskList`. A row outside a list has neither selection nor swipe actions. */
export const SelectionContext = createContext<SelectionStore | undefined>(undefined);
