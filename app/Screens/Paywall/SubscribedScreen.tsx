import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { SuccessView } from '@Components/Feedback/SuccessView';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';

export function SubscribedScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  return (
    <Screen
      title="Daybraid Pro"
      captureButton="none"
      dismissButton="close"
      onDismiss={onContinue}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <ScreenScrollView>
        <SuccessView
          title="Welcome to Pro"
          message="Every feature is unlocked. Thank you for supporting Daybraid."
        />
      </ScreenScrollView>
    </Screen>
  );
}
