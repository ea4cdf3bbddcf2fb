import type { LocalNotification } from '@Domain/Notifications/localNotification';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';

import { advanceSession } from './advanceSession';
import { describePhase, describePhaseEnd } from './describeFocus';
import { listScheduledPhases, type ScheduledPhase } from './focusPhases';
import type { FocusSession } from './focusSession';

function describeBoundary(
  session: FocusSession,
  endingPhase: ScheduledPhase,
): Pick<LocalNotification, 'title' | 'body'> {
  const { kind, cycleNumber, end } = endingPhase;
  if (kind === 'break') {
    const body = `Cycle ${cycleNumber + 1} of ${session.cyclesPlanned} has started.`;
    return { title: 'Back to work', body };
  }
  if (cycleNumber < session.cyclesPlanned) {
    return {
      title: 'Time for a break',
      body: `Step away for ${formatDuration(session.breakMin)}.`,
    };
  }
  const { focusedMin } = advanceSession(session, end);
  return { title: 'Session complete', body: `You focused for ${formatDuration(focusedMin)}.` };
}

/** Returns a countdown for each remaining phase, and a notification at its end. None while paused. */
export function buildFocusNotifications(
  session: FocusSession,
  { formatTime }: Pick<DateFormatter, 'formatTime'>,
): LocalNotification[] {
  return listScheduledPhases(session).flatMap((phase): LocalNotification[] => {
    const phaseId = `${session.id}:${phase.cycleNumber}:${phase.kind}`;
    return [
      {
        id: `focusCountdown:${phaseId}`,
        kind: 'focusCountdown',
        title: describePhase(phase, session),
        body: describePhaseEnd(phase, session, formatTime(phase.end)),
        triggerAt: phase.start,
        countdownEndsAt: phase.end,
        target: { name: 'Focus' },
      },
      {
        id: `focusBoundary:${phaseId}`,
        kind: 'focusBoundary',
        ...describeBoundary(session, phase),
        triggerAt: phase.end,
        target: { name: 'Focus' },
      },
    ];
  });
}
