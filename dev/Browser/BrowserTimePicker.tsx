import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import type { TimePickerProps } from '@Services/TimePicker/TimePicker';

const INVISIBLE_OVERLAY: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
};

export function BrowserTimePicker({
  value,
  onChange,
  accessibilityLabel,
  children,
}: TimePickerProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type="time"
        aria-label={accessibilityLabel}
        value={value}
        style={INVISIBLE_OVERLAY}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => onChange(event.currentTarget.value || value)}
      />
    </View>
  );
}
