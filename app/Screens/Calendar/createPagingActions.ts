import type { AccessibilityProps } from 'react-native';

/** Returns the screen reader's alternative to swiping between periods of `dayCount` days. */
export function createPagingActions(
  dayCount: number,
  onShiftPeriod: (periodOffset: number) => void,
): AccessibilityProps {
  return {
    accessibilityActions: [
      { name: 'previousPeriod', label: `Previous ${dayCount} days` },
      { name: 'nextPeriod', label: `Next ${dayCount} days` },
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onShiftPeriod(nativeEvent.actionName === 'nextPeriod' ? 1 : -1),
  };
}
