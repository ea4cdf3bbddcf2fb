import { MINUTE_MS } from '@Domain/Time/instant';
import type { StoreRuntime } from '@Store/storeRuntime';
import { refreshTimeStore } from '@Store/timeStore';

import type { BackgroundTask } from './backgroundTask';

/** Keeps `timeStore` current, and emits the life cycle and day change events. */
export function watchSystem({ services, timeStore, events }: StoreRuntime): BackgroundTask {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshTime(): void {
    clearTimeout(timer);
    timer = setTimeout(refreshTime, MINUTE_MS - (services.clock.getNow() % MINUTE_MS));
    if (refreshTimeStore(timeStore, services)) events.emit('dayChange');
  }

  refreshTime();
  const removeListener = services.system.onForegroundChange((isForeground) => {
    if (!isForeground) {
      events.emit('flushDrafts');
      events.emit('background');
      return;
    }
    refreshTime();
    events.emit('foreground');
    // expo-calendar has no change event, and other apps edit events while this one is inactive.
    events.emit('calendarChange');
  });

  return {
    // Timers do not fire while the app is suspended.
    flush: async () => refreshTime(),
    stop() {
      clearTimeout(timer);
      removeListener();
    },
  };
}
