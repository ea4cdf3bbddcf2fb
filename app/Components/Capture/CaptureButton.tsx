import type { ReactNode } from 'react';
import { View } from 'react-native';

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

  if (isCompact) {
    return (
      <View>
        <IconButton icon="file-tray-outline" label="Capture" onPress={openCapture} />
        <View style={styles.badge}>
          <Icon name="add" size={12} color="onAccent" />
        </View>
      </View>
    );
  }
  return (
    <Touchable aria-label="Capture" style={styles.button} onPress={openCapture}>
      <Icon name="add" size={34} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 7,
    right: 6,
    width: 14,
    height: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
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
