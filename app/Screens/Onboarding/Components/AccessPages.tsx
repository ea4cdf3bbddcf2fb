import type { ReactNode } from 'react';

import { requestNotificationPermission } from '@Background/Notifications/requestNotificationPermission';
import { Button } from '@Components/Base/Button';
import { CALENDAR_DRAWING } from '@Components/Feedback/drawings';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { useRuntime, useServices } from '@Contexts/RuntimeContext';
import type { OnboardingState } from '@Domain/Onboarding/onboardingState';
import { useErrorToast } from '@Hooks/useErrorToast';
import { useSettings } from '@Hooks/useSettings';
import { useDateFormatter } from '@Hooks/useTime';

import { OnboardingPage } from './OnboardingPage';
import { useOnboarding } from '../hooks/useOnboarding';

const BELL_DRAWING: Drawing = {
  shapes: [
    'M64 108c0 18 24 18 24 0z',
    'M76 34c20 0 28 16 28 34 0 24 12 28 12 36q0 4-5 4H41q-5 0-5-4c0-8 12-12 12-36 0-18 8-34 28-34z',
  ],
  accentLines: ['M61 70q0-17 11-21'],
  badgeIcon: 'sunny',
};

interface AccessButtonsProps {
  label: string;
  requestAccess: () => Promise<unknown>;
  nextStep: OnboardingState['step'];
}

function AccessButtons({ label, requestAccess, nextStep }: AccessButtonsProps): ReactNode {
  const { goToStep } = useOnboarding();
  const showError = useErrorToast();

  async function requestAndContinue(): Promise<void> {
    await requestAccess().catch((error) => showError('Couldn’t ask for access', error));
    goToStep(nextStep);
  }

  return (
    <>
      <Button label="Not now" variant="plain" isCompact onPress={() => goToStep(nextStep)} />
      <Button label={label} onPress={requestAndContinue} />
    </>
  );
}

export function CalendarAccessPage(): ReactNode {
  const { deviceCalendar } = useServices();
  const { task } = useOnboarding();
  return (
    <OnboardingPage
      title="Organize"
      stepNumber={3}
      footer={
        <AccessButtons
          label="Connect my calendar"
          requestAccess={() => deviceCalendar.requestPermission()}
          nextStep={task?.status === 'next' ? 'schedule' : 'notificationAccess'}
        />
      }
    >
      <EmptyState
        drawing={{ ...CALENDAR_DRAWING, badgeIcon: 'link' }}
        title="See your real day"
        message="Daybraid fits your tasks between your appointments. Your events never leave this device."
      />
    </OnboardingPage>
  );
}

export function NotificationAccessPage(): ReactNode {
  const runtime = useRuntime();
  const { digestTime } = useSettings();
  const { formatClockTime } = useDateFormatter();
  return (
    <OnboardingPage
      title="Engage"
      subtitle="One last thing"
      footer={
        <AccessButtons
          label="Turn on notifications"
          requestAccess={() => requestNotificationPermission(runtime)}
          nextStep="complete"
        />
      }
    >
      <EmptyState
        drawing={BELL_DRAWING}
        title="Start each day with a plan"
        message={`Get a short digest at ${formatClockTime(digestTime)}, and a reminder when it’s time to start a task.`}
      />
    </OnboardingPage>
  );
}
