import { createAppLink } from '@Domain/ExternalCommands/appLink';
import { describePhase, describePhaseEnd } from '@Domain/Focus/describeFocus';
import {
  getCurrentPhase,
  getRemainingMs,
  listScheduledPhases,
  type FocusPhase,
} from '@Domain/Focus/focusPhases';
import type { FocusSession } from '@Domain/Focus/focusSession';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatCountdown } from '@Domain/Time/formatDuration';

import { formatRowTitle } from './formatRowTitle';
import type { CountdownPhase, FocusCountdown } from './snapshot';
import { getAdaptiveColor } from './snapshotPalette';

const PAUSE_ACTION = { label: 'Pause', symbolName: 'pause.fill', transition: 'pause' };
const RESUME_ACTION = { label: 'Resume', symbolName: 'play.fill', transition: 'resume' };
const SKIP_ACTION = { label: 'Skip', symbolName: 'forward.end.fill', transition: 'skip' };

function getPhaseAppearance(
  phase: FocusPhase,
  session: FocusSession,
): Pick<CountdownPhase, 'label' | 'symbolName' | 'color'> {
  const label = describePhase(phase, session);
  return phase.kind === 'work'
    ? { label, symbolName: 'timer', color: getAdaptiveColor('focus') }
    : { label, symbolName: 'cup.and.saucer.fill', color: getAdaptiveColor('routine') };
}

/** `session` must be advanced to the current time. Returns `undefined` if it is over. */
export function buildFocusCountdown(
  session: FocusSession,
  taskTitle: string | undefined,
  { formatTime }: DateFormatter,
): FocusCountdown | undefined {
  const currentPhase = getCurrentPhase(session);
  if (!currentPhase) return undefined;
  const labels = {
    title: formatRowTitle(taskTitle ?? 'Focus'),
    completionLabel: 'Session complete',
    url: createAppLink('focus'),
  };

  if (session.state === 'paused') {
    const pausedPhase = {
      ...getPhaseAppearance(currentPhase, session),
      detail: 'Paused',
      start: session.checkpointAt,
      end: session.checkpointAt,
      pausedTime: formatCountdown(getRemainingMs(session)),
    };
    return {
      ...labels,
      summary: 'Resume when you’re ready',
      phases: [pausedPhase],
      actions: [RESUME_ACTION, SKIP_ACTION],
    };
  }

  const phases = listScheduledPhases(session).map((phase) => ({
    ...getPhaseAppearance(phase, session),
    detail: describePhaseEnd(phase, session, formatTime(phase.end)),
    start: phase.start,
    end: phase.end,
  }));
  const sessionEnd = Math.max(...phases.map((phase) => phase.end));
  return {
    ...labels,
    summary: `Session ends at ${formatTime(sessionEnd)}`,
    phases,
    actions: [PAUSE_ACTION, SKIP_ACTION],
  };
}
