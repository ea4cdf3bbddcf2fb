import { useDeferredValue, type ReactNode } from 'react';

import { IsFirstFrameContext } from '@Contexts/ScreenLayoutContext';

/** Wraps each route. The value is true for its first frame and turns false in a transition. */
export function FirstFrameProvider({ children }: { children: ReactNode }): ReactNode {
  const isFirstFrame = useDeferredValue(false, true);
  return <IsFirstFrameContext value={isFirstFrame}>{children}</IsFirstFrameContext>;
}
