import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import type { TextVariant } from '@Constants/theme';
import { getTimerElapsedMs } from '@Domain/Routines/logCommands';
import { formatCountdown } from '@Domain/Time/formatDuration';
import { HOUR_MS, SECOND_MS, type Instant } from '@Domain/Time/instant';
import { useTickingNow } from '@Hooks/useTickingNow';

interface RoutineTimerTextProps {
  timerStartedAt: Instant;
  variant: TextVariant;
}

/** Formats as `mm:ss`, or as `h:mm:ss` from one hour, rounding down. */
function formatStopwatch(elapsedMs: number): string {
  const hourCount = Math.floor(elapsedMs / HOUR_MS);
  const remainder = formatCountdown((elapsedMs % HOUR_MS) - (elapsedMs % SECOND_MS));
  return hourCount > 0 ? `${hourCount}:${remainder}` : remainder;
}

export function RoutineTimerText({ timerStartedAt, variant }: RoutineTimerTextProps): ReactNode {
  const elapsedMs = getTimerElapsedMs(timerStartedAt, useTickingNow());
  return (
    <AppText
      role="timer"
      variant={variant}
      color="routine"
      isTabular
      allowFontScaling={variant !== 'countdown'}
    >
      {formatStopwatch(elapsedMs)}
    </AppText>
  );
}
