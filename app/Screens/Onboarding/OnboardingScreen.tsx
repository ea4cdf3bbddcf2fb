import type { ReactNode } from 'react';

import { ScreenLayoutContext, TOP_LEVEL_LAYOUT } from '@Contexts/ScreenLayoutContext';
import type { OnboardingState } from '@Domain/Onboarding/onboardingState';
import type { Task } from '@Domain/Tasks/task';

import { CalendarAccessPage, NotificationAccessPage } from './Components/AccessPages';
import { CapturePage } from './Components/CapturePage';
import { ClarifyPage } from './Components/ClarifyPage';
import { SchedulePage } from './Components/SchedulePage';
import { WelcomePage } from './Components/WelcomePage';
import { useOnboarding } from './hooks/useOnboarding';

function renderPage(step: OnboardingState['step'], task: Task | undefined): ReactNode {
  if (step === 'welcome') return <WelcomePage />;
  if (step === 'calendarAccess') return <CalendarAccessPage />;
  if (step === 'notificationAccess') return <NotificationAccessPage />;
  if (step === 'clarify' && task) return <ClarifyPage task={task} />;
  if (step === 'schedule' && task) return <SchedulePage task={task} />;
  return step !== 'complete' && <CapturePage />;
}

export function OnboardingScreen(): ReactNode {
  const { step, task } = useOnboarding();
  return (
    <ScreenLayoutContext value={TOP_LEVEL_LAYOUT}>{renderPage(step, task)}</ScreenLayoutContext>
  );
}
