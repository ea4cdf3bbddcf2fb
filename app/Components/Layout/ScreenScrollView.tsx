import { useContext, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@Constants/theme';
import { ContentInsetsContext } from '@Contexts/ScreenLayoutContext';

interface ScreenScrollViewProps {
  /** The space between children. Use 0 with `SectionHeader`s, which bring their own. */
  gap?: number;
  children: ReactNode;
}

/** Scrolling screen content with gutters. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ gap = SPACING.lg, children }: ScreenScrollViewProps): ReactNode {
  const { paddingBottom, footerHeight } = useContext(ContentInsetsContext);
  return (
    <KeyboardAwareScrollView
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
      {children}
    </KeyboardAwareScrollView>
  );
}
