import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, type TouchableProps } from '@Components/Base/Touchable';
import { RADII } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ItemLabel } from '@Domain/CalendarGrid/itemLabels';

import { BlockText, NarrowBlockText } from './BlockText';
import { CalendarStripe } from './CalendarStripe';
import { isFrameNarrow, type BlockFrame } from './gridMetrics';

interface GridBlockProps extends TouchableProps {
  label: ItemLabel;
  frame: BlockFrame;
  /** Contains `frame`, and is taller for a short block. */
  touchFrame?: BlockFrame;
  timeRange: string;
  /** Lines below the time range, shown while there is room. */
  details?: readonly (string | undefined)[];
}

/** An event, a class or a task in a `GridColumn`. `style` applies to the visible block. */
export function GridBlock({
  label,
  frame,
  touchFrame = frame,
  timeRange,
  details = [],
  style,
  ...touchableProps
}: GridBlockProps): ReactNode {
  const { tints } = useTheme();
  const isNarrow = isFrameNarrow(frame);
  const presentDetails = details.filter((detail): detail is string => Boolean(detail));
  return (
    <Touchable
      aria-label={[label.title, timeRange, ...presentDetails].join(', ')}
      style={[styles.touchArea, touchFrame]}
      {...touchableProps}
    >
      <View
        style={[
          styles.block,
          isNarrow && styles.narrowBlock,
          { height: frame.height, marginTop: frame.top - touchFrame.top },
          { backgroundColor: tints[label.color] },
          style,
        ]}
      >
        <CalendarStripe label={label} isNarrow={isNarrow} />
        {isNarrow ? (
          <NarrowBlockText label={label} details={presentDetails} height={frame.height} />
        ) : (
          <BlockText label={label} details={[timeRange, ...presentDetails]} height={frame.height} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute' },
  block: { overflow: 'hidden', paddingLeft: 9, paddingRight: 3, borderRadius: RADII.sm },
  narrowBlock: { paddingLeft: 4, paddingRight: 0, borderRadius: 6 },
});
