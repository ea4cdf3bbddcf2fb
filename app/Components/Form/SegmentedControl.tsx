import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Touchable } from '@Components/Base/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={styles.touchArea}
            onPress={() => onSelect(value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                isCentered
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.md, backgroundColor: colors.surface },
  touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.sm },
  selectedSegment: { backgroundColor: colors.accent },
}));
