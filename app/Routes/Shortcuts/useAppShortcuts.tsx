import { CommonActions } from '@react-navigation/native';
import { useContext } from 'react';

import { CaptureSheet } from '@Components/Capture/CaptureSheet';
import { ListPaneContext, type SelectableRow } from '@Contexts/ListPaneContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import { useSheet } from '@Contexts/SheetContext';
import { findAdjacentRow } from '@Domain/Shortcuts/findAdjacentRow';
import type { Shortcut } from '@Domain/Shortcuts/shortcut';
import { isTaskActionable } from '@Domain/Tasks/taskCommands';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useShortcutHandler } from '@Hooks/useShortcutHandler';
import { useTaskActions } from '@Hooks/useTaskActions';

import { ShortcutSheet } from './ShortcutSheet';
import {
  DETAIL_ROUTES,
  getListedRecordType,
  getRecordId,
  getScreenName,
} from '../Panes/listContents';
import { getPaneRole } from '../Panes/paneRoles';
import { createSidebarAction, getVisibleRoutes, type PaneRoute } from '../Panes/paneRouter';
import { NUMBERED_DESTINATIONS } from '../Sidebar/destinations';

/** Runs the shortcuts that no sheet, dialog or screen has handled. */
export function useAppShortcuts(routes: readonly PaneRoute[]): void {
  const { events, recordStore } = useRuntime();
  const navigation = useAppNavigation();
  const listPaneStore = useContext(ListPaneContext);
  const { showSheet } = useSheet();
  const { completeTask } = useTaskActions();
  const { listRoute, detailRoutes } = getVisibleRoutes(routes);
  const listRole = getPaneRole(listRoute.name);

  function findRow(offset: 1 | -1): SelectableRow | undefined {
    if (listRole !== 'list') return undefined;
    const { rowSources, selectedRecordId } = listPaneStore.getState();
    const source = rowSources.findLast(({ routeName }) => routeName === getScreenName(listRoute));
    return findAdjacentRow(source?.listRows() ?? [], selectedRecordId, offset);
  }

  function selectRow(row: SelectableRow | undefined): void {
    if (!row) return;
    const { name, idParameter } = DETAIL_ROUTES[getListedRecordType(listRoute)];
    navigation.dispatch(CommonActions.navigate(name, { [idParameter]: row.recordId }));
    row.scrollIntoView();
  }

  function completeOpenTask(): void {
    events.emit('flushDrafts');
    const task = recordStore.getState().tasks.get(getRecordId(detailRoutes.at(-1)) ?? '');
    if (!task || !isTaskActionable(task)) return;
    const isSelectedInList = task.id === listPaneStore.getState().selectedRecordId;
    const nextRow = isSelectedInList ? (findRow(1) ?? findRow(-1)) : undefined;
    if (completeTask(task)) selectRow(nextRow);
  }

  function switchList(listIndex: number): void {
    const destination = NUMBERED_DESTINATIONS[listIndex];
    if (destination) navigation.dispatch(createSidebarAction(destination.request));
  }

  function runShortcut(shortcut: Shortcut): void {
    switch (shortcut.type) {
      case 'capture':
        return showSheet(<CaptureSheet />);
      case 'showHelp':
        return showSheet(<ShortcutSheet />);
      case 'switchList':
        return switchList(shortcut.listIndex);
      case 'moveSelection':
        return selectRow(findRow(shortcut.offset));
      case 'complete':
        return completeOpenTask();
      case 'close':
        return routes.length > 1 ? navigation.goBack() : undefined;
    }
  }

  useShortcutHandler(true, (shortcut) => {
    if (listRole === 'fullScreen' && shortcut.type !== 'close') return false;
    runShortcut(shortcut);
    return true;
  });
}
