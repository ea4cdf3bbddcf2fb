import type { Settings } from '@Domain/Settings/settings';

import type { FocusPlan } from './focusSession';

interface PlanField {
  settingName: 'focusWorkMin' | 'focusBreakMin' | 'focusCycleCount';
  minValue: number;
  maxValue: number;
  step: number;
}

/** The values that setup and Settings offer. */
export const PLAN_FIELDS: Record<keyof FocusPlan, PlanField> = {
  workMin: { settingName: 'focusWorkMin', minValue: 5, maxValue: 90, step: 5 },
  breakMin: { settingName: 'focusBreakMin', minValue: 1, maxValue: 30, step: 1 },
  cyclesPlanned: { settingName: 'focusCycleCount', minValue: 1, maxValue: 8, step: 1 },
};

export function clampPlanValue(name: keyof FocusPlan, value: number): number {
  const { minValue, maxValue } = PLAN_FIELDS[name];
  return Math.min(Math.max(value, minValue), maxValue);
}

export function getDefaultPlan(settings: Settings): FocusPlan {
  // Restored settings can hold any positive integer.
  const readSetting = (name: keyof FocusPlan): number =>
    clampPlanValue(name, settings[PLAN_FIELDS[name].settingName]);
  return {
    workMin: readSetting('workMin'),
    breakMin: readSetting('breakMin'),
    cyclesPlanned: readSetting('cyclesPlanned'),
  };
}

/** No break follows the last work phase. */
export function getPlanDurationMin({ workMin, breakMin, cyclesPlanned }: FocusPlan): number {
  return cyclesPlanned * (workMin + breakMin) - breakMin;
}
