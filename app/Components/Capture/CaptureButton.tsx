import type { ReactNode } from 'react';

import { Icon } from '@Components/Base/Icon';
import { IconButton } from '@Components/Base/IconButton';
import { Touchable } from '@Components/Base/Touchable';
import { RADII } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { createStyles } from '@Hooks/createStyles';

import { CaptureSheet } from './CaptureSheet';

export const CAPTURE_BUTTON_SIZE = 60;

export function CaptureButton({ isCompact }: { isCompact?: boolean }): ReactNode {
  const styles = useStyles();
  const { showSheet } = useSheet();

  function openCapture(): void {
    showSheet(<CaptureSheet />);
  }

  if (isCompact)
    return (
      <IconButton
        icon="add"
        label="Capture"
        color="onAccent"
        backgroundColor="accent"
        isRound
        onPress={openCapture}
      />
    );
  return (
    <Touchable aria-label="Capture" style={styles.button} onPress={openCapture}>
      <Icon name="add" size={34} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: CAPTURE_BUTTON_SIZE,
    height: CAPTURE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
    boxShadow: `0 0 14px ${colors.accent}99`,
  },
}));
