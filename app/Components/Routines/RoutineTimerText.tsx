import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import type { TextVariant } from '@Constants/theme';
import { getTimerElapsedMs } from '@Domain/Routines/logCommands';
import { formatCountdown } from '@Domain/Time/formatDuration';
import { SECOND_MS, type Instant } from '@Domain/Time/instant';
import { useTickingNow } from '@Hooks/useTickingNow';

interface RoutineTimerTextProps {
  timerStartedAt: Instant;
  variant: TextVariant;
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
      {formatCountdown(elapsedMs - (elapsedMs % SECOND_MS))}
    </AppText>
  );
}
