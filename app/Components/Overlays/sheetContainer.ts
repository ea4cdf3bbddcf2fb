import type { ReactNode } from 'react';
import { Easing } from 'react-native-reanimated';

export const SHEET_ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };

export interface SheetContainerProps {
  /** Starts the exit animation. The container unmounts after `SHEET_ANIMATION.duration`. */
  isClosing: boolean;
  children: ReactNode;
}
