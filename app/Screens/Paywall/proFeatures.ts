import { CATEGORIES, type Category } from '@Constants/categories';
import type { ProFeature } from '@Domain/Subscription/proFeature';
import { FREE_ACTIVE_PROJECT_LIMIT } from '@Domain/Subscription/projectLimit';

interface FeatureDescription extends Category {
  benefit: string;
  /** The paywall's headline when this feature opened it. */
  reason: string;
  /** How to continue without paying. */
  freeAlternative?: string;
}

/** In the order that the paywall lists them. */
export const PRO_FEATURES: Record<ProFeature, FeatureDescription> = {
  calendar: {
    ...CATEGORIES.event,
    label: 'Calendar',
    benefit: 'Drag tasks into your day, week or month',
    reason: 'The calendar is part of Pro',
  },
  planning: {
    icon: 'sparkles',
    color: 'accentText',
    label: 'Plan Your Day',
    benefit: 'Fits your tasks into your real free time',
    reason: 'Plan Your Day is part of Pro',
  },
  routines: {
    ...CATEGORIES.routine,
    label: 'Routines',
    benefit: 'Streaks, charts and reminders',
    reason: 'Routines are part of Pro',
  },
  focus: {
    ...CATEGORIES.focus,
    benefit: 'A Pomodoro timer with statistics',
    reason: 'Focus is part of Pro',
  },
  projects: {
    ...CATEGORIES.project,
    label: 'Unlimited projects',
    benefit: 'Keep as many active as you need',
    reason: `The free plan has room for ${FREE_ACTIVE_PROJECT_LIMIT}\u00A0active projects`,
    freeAlternative: 'Finish one, put one on hold, or get Pro for as many as you like.',
  },
  sync: {
    icon: 'cloud',
    color: 'event',
    label: 'Private sync',
    benefit: 'Between your devices, in your own cloud',
    reason: 'Sync is part of Pro',
  },
  perspectives: {
    icon: 'funnel',
    color: 'warning',
    label: 'Perspectives',
    benefit: 'Save the filters you use every day',
    reason: 'Perspectives are part of Pro',
  },
  classes: {
    ...CATEGORIES.classEntry,
    label: 'Class schedule',
    benefit: 'Plan study time around your classes',
    reason: 'The class schedule is part of Pro',
  },
  watch: {
    icon: 'watch',
    color: 'routine',
    label: 'Apple Watch',
    benefit: 'Your day on your wrist',
    reason: 'The watch app is part of Pro',
  },
};
