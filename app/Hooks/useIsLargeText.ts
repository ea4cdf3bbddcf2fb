import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '@Constants/theme';

/** Whether the user's text size needs controls to be stacked instead of side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
