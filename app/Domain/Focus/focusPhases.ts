import { MINUTE_MS, type Instant } from '@Domain/Time/instant';
import type { Interval } from '@Domain/Time/interval';

import { isCountingDown, isSessionActive, type FocusPlan, type FocusSession } from './focusSession';

export interface FocusPhase {
  kind: 'work' | 'break';
  /** Counted from 1. A break has the number of the work phase before it. */
  cycleNumber: number;
  startOffsetMs: number;
  endOffsetMs: number;
}

/** `start` is `end` minus the full length, so it excludes earlier pauses. */
export type ScheduledPhase = FocusPhase & Interval;

/** Returns alternating work and break phases. No break follows the last work phase. */
export function listPhases({ workMin, breakMin, cyclesPlanned }: FocusPlan): FocusPhase[] {
  const cycleMs = (workMin + breakMin) * MINUTE_MS;
  const cycles = Array.from({ length: cyclesPlanned }, (_, index): FocusPhase[] => {
    const cycleNumber = index + 1;
    const workEndMs = index * cycleMs + workMin * MINUTE_MS;
    return [
      { kind: 'work', cycleNumber, startOffsetMs: index * cycleMs, endOffsetMs: workEndMs },
      { kind: 'break', cycleNumber, startOffsetMs: workEndMs, endOffsetMs: cycleNumber * cycleMs },
    ];
  });
  return cycles.flat().slice(0, -1);
}

function listRemainingPhases(session: FocusSession): FocusPhase[] {
  if (!isSessionActive(session)) return [];
  return listPhases(session).filter((phase) => phase.endOffsetMs > session.offsetMs);
}

/** Returns the phase at `session.checkpointAt`, or `undefined` if the session is over. */
export function getCurrentPhase(session: FocusSession): FocusPhase | undefined {
  return listRemainingPhases(session)[0];
}

/** Returns the time at which `session` reaches `offsetMs` if it runs without a pause or skip. */
export function getInstantAtOffset(session: FocusSession, offsetMs: number): Instant {
  return session.checkpointAt + offsetMs - session.offsetMs;
}

/** Returns the current and later phases with their clock times; none while paused or over. */
export function listScheduledPhases(session: FocusSession): ScheduledPhase[] {
  if (!isCountingDown(session)) return [];
  return listRemainingPhases(session).map((phase) => ({
    ...phase,
    start: getInstantAtOffset(session, phase.startOffsetMs),
    end: getInstantAtOffset(session, phase.endOffsetMs),
  }));
}

/** Returns the time left in the current phase at `session.checkpointAt`. */
export function getRemainingMs(session: FocusSession): number {
  const phase = getCurrentPhase(session);
  return phase ? phase.endOffsetMs - session.offsetMs : 0;
}

/** Returns the share of `phase` that lies before `offsetMs`, from 0 to 1. */
export function getPhaseProgress(phase: FocusPhase, offsetMs: number): number {
  const progress = (offsetMs - phase.startOffsetMs) / (phase.endOffsetMs - phase.startOffsetMs);
  return Math.min(Math.max(progress, 0), 1);
}
