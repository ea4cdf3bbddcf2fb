import { createContext, type ReactElement } from 'react';

import { createRequiredContext } from './createRequiredContext';

export interface SheetControls {
  /** `content` is rendered once with the props that it has now, so it must hold its own state. */
  showSheet: (content: ReactElement) => void;
  /** Closes the enclosing sheet. Outside a sheet, closes the topmost one. */
  closeSheet: () => void;
  closeAllSheets: () => void;
}

export const [SheetContext, useSheet] = createRequiredContext<SheetControls>('SheetContext');

export const IsInBottomSheetContext = createContext(false);
