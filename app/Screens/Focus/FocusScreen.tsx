import { useState, type ReactNode } from 'react';

import { SegmentedControl } from '@Components/Form/SegmentedControl';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { isSessionActive } from '@Domain/Focus/focusSession';
import type { ScreenProps } from '@Types/navigation';

import { ActiveSessionView } from './Components/ActiveSessionView';
import { SessionControls } from './Components/SessionControls';
import { SessionSetup } from './Components/SessionSetup';
import { SessionSummary, SummaryActions } from './Components/SessionSummary';
import { StartButton } from './Components/StartButton';
import { StatsView } from './Components/StatsView';
import { useFocusSetup } from './hooks/useFocusSetup';
import { useVisibleSession } from './hooks/useVisibleSession';

const TABS = [
  { value: 'timer', label: 'Timer' },
  { value: 'stats', label: 'Stats' },
] as const;

function FocusContent({ requestedTaskId }: { requestedTaskId?: string }): ReactNode {
  const [tab, setTab] = useState<'timer' | 'stats'>('timer');
  const session = useVisibleSession(requestedTaskId);
  const [setup, updateSetup] = useFocusSetup(requestedTaskId);

  function selectView(): { content: ReactNode; footer?: ReactNode } {
    if (tab === 'stats') return { content: <StatsView /> };
    if (!session) {
      return {
        content: <SessionSetup setup={setup} onChange={updateSetup} />,
        footer: <StartButton setup={setup} />,
      };
    }
    if (!isSessionActive(session)) {
      return { content: <SessionSummary session={session} />, footer: <SummaryActions /> };
    }
    return {
      content: (
        <ActiveSessionView
          session={session}
          requestedTaskId={setup.taskId}
          onChangeTask={(taskId) => updateSetup({ taskId })}
        />
      ),
      footer: <SessionControls session={session} />,
    };
  }

  const { content, footer } = selectView();
  return (
    <Screen
      title="Focus"
      dismissButton="minimize"
      captureButton="header"
      hidesFocusBar
      footer={footer}
    >
      <ScreenScrollView>
        <SegmentedControl options={TABS} selectedValue={tab} onSelect={setTab} />
        {content}
      </ScreenScrollView>
    </Screen>
  );
}

export function FocusScreen({ route }: ScreenProps<'Focus'>): ReactNode {
  const taskId = route.params?.taskId;
  return <FocusContent key={taskId} requestedTaskId={taskId} />;
}
