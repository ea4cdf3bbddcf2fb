import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
  timeRange: string;
  /** Lines below the time range, shown while there is room. */
  details?: readonly (string | undefined)[];
}

/** An event, a class or a task in a `GridColumn`. */
export function GridBlock({
  label,
  frame,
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
      style={[
        styles.block,
        isNarrow && styles.narrowBlock,
        frame,
        { backgroundColor: tints[label.color] },
        style,
      ]}
      {...touchableProps}
    >
      <CalendarStripe label={label} isNarrow={isNarrow} />
      {isNarrow ? (
        <NarrowBlockText label={label} details={presentDetails} height={frame.height} />
      ) : (
        <BlockText label={label} details={[timeRange, ...presentDetails]} height={frame.height} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: RADII.sm,
  },
  narrowBlock: { paddingLeft: 4, paddingRight: 0, borderRadius: 6 },
});
