import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, type ColorToken } from '@Constants/theme';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorToken;
}

/** A small text action with a full-size touch target. */
export function TextButton({
  label,
  color = 'accentText',
  style,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.touchArea, style]} {...touchableProps}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
