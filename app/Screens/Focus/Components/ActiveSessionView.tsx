import type { ReactNode } from 'react';

import { Banner } from '@Components/Feedback/Banner';
import { getSessionCategory } from '@Components/Focus/getSessionCategory';
import { advanceSession } from '@Domain/Focus/advanceSession';
import { describePhase, describePhaseEnd } from '@Domain/Focus/describeFocus';
import { getCurrentPhase, getRemainingMs } from '@Domain/Focus/focusPhases';
import type { FocusSession } from '@Domain/Focus/focusSession';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useTask } from '@Hooks/useTask';
import { useTickingNow } from '@Hooks/useTickingNow';
import { useDateFormatter } from '@Hooks/useTime';

import { FocusTaskCard } from './FocusTaskCard';
import { TimerDial } from './TimerDial';
import { useFocusActions } from '../hooks/useFocusActions';

/** The only component of the screen that renders on a tick. */
function Countdown({ session }: { session: FocusSession }): ReactNode {
  const { formatTime } = useDateFormatter();
  const { offsetMs } = advanceSession(session, useTickingNow());
  const phase = getCurrentPhase(session);
  if (!phase) return null;
  const endTime = formatTime(session.checkpointAt + getRemainingMs(session));
  return (
    <TimerDial
      plan={session}
      phase={phase}
      offsetMs={offsetMs}
      title={describePhase(phase, session)}
      caption={session.state === 'paused' ? 'Paused' : describePhaseEnd(phase, session, endTime)}
      color={getSessionCategory(session).color}
    />
  );
}

interface ActiveSessionViewProps {
  session: FocusSession;
  /** The view offers to switch to this task if the session has another one. */
  requestedTaskId: string | undefined;
  onChangeTask: (taskId: string | undefined) => void;
}

export function ActiveSessionView({
  session,
  requestedTaskId,
  onChangeTask,
}: ActiveSessionViewProps): ReactNode {
  const { applyTransition } = useFocusActions();
  const requestedTask = useTask(requestedTaskId);

  function changeTask(taskId: string | undefined): void {
    onChangeTask(taskId);
    applyTransition((currentSession) => ({ ...currentSession, taskId }));
  }

  return (
    <>
      {requestedTask && requestedTask.id !== session.taskId && (
        <Banner
          icon="timer"
          color="focus"
          title="A session is already running"
          message={`Spend the rest on ${quoteTitle(requestedTask.title)}?`}
          action={{ label: 'Switch', onPress: () => changeTask(requestedTask.id) }}
        />
      )}
      <Countdown session={session} />
      <FocusTaskCard taskId={session.taskId} onChangeTask={changeTask} />
    </>
  );
}
