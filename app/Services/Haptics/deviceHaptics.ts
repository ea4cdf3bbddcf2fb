import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from './Haptics';

export const deviceHaptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
