import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@Components/Base/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '@Constants/theme';

interface ColorSwatchesProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; color: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ColorSwatches<Value extends string>({
  label: groupLabel,
  options,
  selectedValue,
  onSelect,
}: ColorSwatchesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={groupLabel} style={styles.row}>
      {options.map(({ value, label, color }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === selectedValue}
          style={styles.touchArea}
          onPress={() => onSelect(value)}
        >
          {value === selectedValue && (
            <View style={[styles.selectionRing, { borderColor: color }]} />
          )}
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  touchArea: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 6 },
  selectionRing: { position: 'absolute', inset: 0, borderWidth: 2.5, borderRadius: RADII.full },
  swatch: { flex: 1, borderRadius: RADII.full },
});
