import { useContext, useLayoutEffect, useReducer } from 'react';

import { RecordSubscriptionContext } from '@Contexts/RecordSubscriptionContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { RecordState } from '@Store/recordStore';

/**
 * `selector` must return a stored value or a primitive. A hidden screen skips commits, and renders
 * them in a transition when it appears again. `useSyncExternalStore` does not support transitions.
 */
export function useRecords<Selection>(selector: (records: RecordState) => Selection): Selection {
  'use no memo'; // `getState` returns a new state for the same store.
  const { recordStore } = useRuntime();
  const subscribe = useContext(RecordSubscriptionContext) ?? recordStore.subscribe;
  const [, scheduleRender] = useReducer((renderCount) => renderCount + 1, 0);
  const selection = selector(recordStore.getState());

  useLayoutEffect(() => {
    function renderIfChanged(): void {
      if (!Object.is(selector(recordStore.getState()), selection)) scheduleRender();
    }
    renderIfChanged();
    return subscribe(renderIfChanged);
  }, [recordStore, subscribe, selector, selection]);

  return selection;
}
