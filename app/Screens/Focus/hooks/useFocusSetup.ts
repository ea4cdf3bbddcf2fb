import { useState } from 'react';

import { getDefaultPlan } from '@Domain/Focus/focusPlan';
import type { FocusSetup } from '@Domain/Focus/focusSession';
import { useRecords } from '@Hooks/useRecords';
import { useSettings } from '@Hooks/useSettings';

/** Holds the next session's plan and task. A task that is no longer open is dropped. */
export function useFocusSetup(
  initialTaskId: string | undefined,
): [FocusSetup, (patch: Partial<FocusSetup>) => void] {
  const [overrides, setOverrides] = useState<Partial<FocusSetup>>({ taskId: initialTaskId });
  const taskId = useRecords(({ tasks }) => overrides.taskId && tasks.get(overrides.taskId)?.id);
  return [
    { ...getDefaultPlan(useSettings()), ...overrides, taskId },
    (patch) => setOverrides((currentOverrides) => ({ ...currentOverrides, ...patch })),
  ];
}
