import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { CaptureForm } from '@Components/Capture/CaptureForm';

import { OnboardingPage } from './OnboardingPage';
import { useOnboarding } from '../hooks/useOnboarding';

export function CapturePage(): ReactNode {
  const { goToStep } = useOnboarding();
  return (
    <OnboardingPage
      title="Capture"
      subtitle="Step 1 of 3"
      explanation="Write down one real thing that you need to do. It goes to your Inbox, so you can stop remembering it."
      footer={
        <Button
          label="Skip the tour"
          variant="plain"
          isCompact
          onPress={() => goToStep('calendarAccess')}
        />
      }
    >
      <CaptureForm onCaptured={(taskId) => goToStep('clarify', taskId)} />
    </OnboardingPage>
  );
}
