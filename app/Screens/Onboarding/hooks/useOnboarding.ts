import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { OnboardingState } from '@Domain/Onboarding/onboardingState';
import type { Task } from '@Domain/Tasks/task';
import { useErrorToast } from '@Hooks/useErrorToast';
import { useTask } from '@Hooks/useTask';

interface Onboarding {
  step: OnboardingState['step'];
  task: Task | undefined;
  goToStep: (step: OnboardingState['step'], taskId?: string) => void;
}

export function useOnboarding(): Onboarding {
  const { onboardingStore } = useRuntime();
  const showError = useErrorToast();
  const state = useStore(onboardingStore);
  return {
    step: state.step,
    task: useTask(state.taskId),
    goToStep(step, taskId = state.taskId) {
      try {
        onboardingStore.updateState({ step, taskId });
      } catch (error) {
        showError('Couldn’t continue', error);
      }
    },
  };
}
