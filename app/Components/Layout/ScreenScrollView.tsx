import { useContext, useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@Constants/theme';
import { ContentInsetsContext } from '@Contexts/ScreenLayoutContext';
import { ScrollLockContext } from '@Contexts/ScrollLockContext';

interface ScreenScrollViewProps {
  /** The space between children. Use 0 with `SectionHeader`s, which bring their own. */
  gap?: number;
  children: ReactNode;
}

/** Scrolling screen content with gutters. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ gap = SPACING.lg, children }: ScreenScrollViewProps): ReactNode {
  const { paddingBottom, footerHeight } = useContext(ContentInsetsContext);
  const [isScrollLocked, setIsScrollLocked] = useState(false);
  return (
    <KeyboardAwareScrollView
      scrollEnabled={!isScrollLocked}
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{
        flexGrow: 1,
        gap,
        paddingTop: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingBottom,
      }}
    >
      <ScrollLockContext value={setIsScrollLocked}>{children}</ScrollLockContext>
    </KeyboardAwareScrollView>
  );
}
