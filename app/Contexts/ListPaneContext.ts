import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** A row that the arrow keys can select. */
export interface SelectableRow {
  recordId: string;
  scrollIntoView: () => void;
}

interface ListPaneState {
  /** The record that the detail pane shows. */
  selectedRecordId: string | undefined;
  /** One entry per mounted list, in the order of mounting. */
  rowSources: readonly { routeName: string; listRows: () => SelectableRow[] }[];
}

export type ListPaneStore = StoreApi<ListPaneState>;

export function createListPaneStore(): ListPaneStore {
  return createStore<ListPaneState>(() => ({ selectedRecordId: undefined, rowSources: [] }));
}

/** The default store serves lists in sheets, which have no selection. */
export const ListPaneContext = createContext(createListPaneStore());
