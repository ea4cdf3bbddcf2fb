import { useEffect, useState } from 'react';

import { useServices } from '@Contexts/RuntimeContext';
import { SECOND_MS, type Instant } from '@Domain/Time/instant';

/** Renders the caller every second. Use it only in the component that displays a timer. */
export function useTickingNow(): Instant {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
