import type { IconName } from '@Constants/icons';
import type { FocusPlan } from '@Domain/Focus/focusSession';

export interface PlanFieldLabel {
  name: keyof FocusPlan;
  label: string;
  icon: IconName;
  unit?: string;
}

export const PLAN_FIELD_LABELS: readonly PlanFieldLabel[] = [
  { name: 'workMin', label: 'Work', icon: 'timer-outline', unit: 'min' },
  { name: 'breakMin', label: 'Break', icon: 'cafe-outline', unit: 'min' },
  { name: 'cyclesPlanned', label: 'Cycles', icon: 'repeat' },
];
