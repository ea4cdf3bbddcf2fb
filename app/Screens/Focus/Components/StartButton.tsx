import { useTransition, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import type { FocusSetup } from '@Domain/Focus/focusSession';

import { useFocusActions } from '../hooks/useFocusActions';

export function StartButton({ setup }: { setup: FocusSetup }): ReactNode {
  const { startSession } = useFocusActions();
  const [isStarting, startTransition] = useTransition();
  return (
    <Button
      label="Start session"
      icon="play"
      disabled={isStarting}
      onPress={() => startTransition(() => startSession(setup))}
    />
  );
}
