import { createContext } from 'react';

export interface ScreenLayout {
  /** A top-level screen has a large title and no back button. */
  isTopLevel: boolean;
  /** Whether the surrounding navigation already shows a Capture button. */
  hasCaptureButton: boolean;
  /** Whether the screen is in the detail pane while the list pane is visible. */
  isBesideList?: boolean;
  /** Whether dismissing the screen empties the detail pane. */
  isFirstDetail?: boolean;
  /** Exempts the screen from `MAX_CONTENT_WIDTH`. */
  isFullWidth?: boolean;
}

/** Keeps lines and controls at a readable length in a wide pane. */
export const MAX_CONTENT_WIDTH = 640;

export const TOP_LEVEL_LAYOUT: ScreenLayout = { isTopLevel: true, hasCaptureButton: true };

export const ScreenLayoutContext = createContext<ScreenLayout>({
  isTopLevel: false,
  hasCaptureButton: false,
});

export interface ContentInsets {
  /** Keeps the end of scrolling content clear of the controls that float over it. */
  paddingBottom: number;
  /** The height of the footer, which moves up with the keyboard. */
  footerHeight: number;
}

export const ContentInsetsContext = createContext<ContentInsets>({
  paddingBottom: 0,
  footerHeight: 0,
});
