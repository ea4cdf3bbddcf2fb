import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { ListPaneContext, type SelectableRow } from '@Contexts/ListPaneContext';

import { useIsLargeDisplay } from './useSizeClass';

export function useIsOpenInDetailPane(recordId: string): boolean {
  return useStore(useContext(ListPaneContext), (state) => state.selectedRecordId === recordId);
}

/** On a tablet, highlights the row of `recordId` in the list pane while the caller is mounted. */
export function useRowHighlight(recordId: string | undefined): void {
  const store = useContext(ListPaneContext);
  const isLargeDisplay = useIsLargeDisplay();
  useEffect(() => {
    if (recordId === undefined || !isLargeDisplay) return undefined;
    store.setState({ selectedRecordId: recordId });
    return () => store.setState({ selectedRecordId: undefined });
  }, [store, recordId, isLargeDisplay]);
}

/** Lets the arrow keys move through `listRows()` while the caller's screen is in the list pane. */
export function useSelectableRows(listRows: () => SelectableRow[]): void {
  const store = useContext(ListPaneContext);
  const routeName = useContext(NavigationRouteContext)?.name;
  const listCurrentRows = useEffectEvent(listRows);
  useEffect(() => {
    if (routeName === undefined) return undefined;
    const source = { routeName, listRows: () => listCurrentRows() };
    store.setState(({ rowSources }) => ({ rowSources: [...rowSources, source] }));
    return () =>
      store.setState(({ rowSources }) => ({
        rowSources: rowSources.filter((other) => other !== source),
      }));
  }, [store, routeName]);
}
