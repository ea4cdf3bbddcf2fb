import { z } from 'zod';

export const ONBOARDING_STEPS = [
  'welcome',
  'capture',
  'clarify',
  'calendarAccess',
  'schedule',
  'notificationAccess',
] as const;

export const onboardingStateSchema = z.object({
  step: z.enum([...ONBOARDING_STEPS, 'complete']).catch('welcome'),
  /** The task that the user captured in the first step. */
  taskId: z.string().optional().catch(undefined),
});

export type OnboardingState = z.infer<typeof onboardingStateSchema>;
