import { startTransition, useEffect, useState } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';

import { useAppNavigation } from './useAppNavigation';

/**
 * Runs `query` on mount, on screen focus, and when the calendar or its visibility setting changes.
 * Returns `undefined` until `query` first resolves. `query` must not reject.
 */
export function useCalendarQuery<Result>(query: () => Promise<Result>): Result | undefined {
  const { events, settingsStore } = useRuntime();
  const navigation = useAppNavigation();
  const [response, setResponse] = useState<{ query: typeof query; result: Result }>();

  useEffect(() => {
    let latestRequestId = 0;
    let latestResultJson: string | undefined;
    async function runQuery(): Promise<void> {
      const requestId = ++latestRequestId;
      const result = await query();
      const resultJson = JSON.stringify(result);
      if (requestId !== latestRequestId || resultJson === latestResultJson) return;
      latestResultJson = resultJson;
      startTransition(() => setResponse({ query, result }));
    }
    void runQuery();
    events.on('calendarChange', runQuery).on('dayChange', runQuery);
    const removeFocusListener = navigation.addListener('focus', runQuery);
    const unsubscribeSettings = settingsStore.subscribe((settings, previousSettings) => {
      if (settings.hiddenCalendarIds !== previousSettings.hiddenCalendarIds) void runQuery();
    });
    return () => {
      latestRequestId += 1;
      events.off('calendarChange', runQuery).off('dayChange', runQuery);
      removeFocusListener();
      unsubscribeSettings();
    };
  }, [query, events, navigation, settingsStore]);

  return response?.query === query ? response.result : undefined;
}
