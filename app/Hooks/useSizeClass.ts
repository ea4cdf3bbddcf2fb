import { useSyncExternalStore } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';

/**
 * - `compact`: one pane and the tab bar.
 * - `medium`: a navigation rail and two panes.
 * - `expanded`: the sidebar and two panes.
 */
type SizeClass = 'compact' | 'medium' | 'expanded';

const MIN_MEDIUM_WIDTH = 720;
const MIN_EXPANDED_WIDTH = 1000;
/** A phone in landscape is wide enough for two panes, but too short. */
const MIN_TWO_PANE_HEIGHT = 500;

function getSizeClass({ width, height }: ScaledSize): SizeClass {
  if (width < MIN_MEDIUM_WIDTH || height < MIN_TWO_PANE_HEIGHT) return 'compact';
  return width < MIN_EXPANDED_WIDTH ? 'medium' : 'expanded';
}

function getWindowSizeClass(): SizeClass {
  return getSizeClass(Dimensions.get('window'));
}

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the window shows two panes, or could after a rotation or a resize. */
export function isLargeDisplay(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TWO_PANE_HEIGHT || getWindowSizeClass() !== 'compact';
}

export function useIsLargeDisplay(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isLargeDisplay);
}

export function useSizeClass(): SizeClass {
  return useSyncExternalStore(subscribeToDimensions, getWindowSizeClass);
}
