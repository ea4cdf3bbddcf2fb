import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { SPACING } from '@Constants/theme';

interface MoveButtonsProps {
  /** -1 if no row is selected. */
  selectedIndex: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
}

export function MoveButtons({ selectedIndex, itemCount, onMove }: MoveButtonsProps): ReactNode {
  const lastIndex = itemCount - 1;
  const moves = [
    { label: 'Top', description: 'Move to top', targetIndex: 0 },
    { label: 'Up', description: 'Move up', targetIndex: Math.max(selectedIndex - 1, 0) },
    {
      label: 'Down',
      description: 'Move down',
      targetIndex: Math.min(selectedIndex + 1, lastIndex),
    },
    { label: 'End', description: 'Move to end', targetIndex: lastIndex },
  ];
  return (
    <>
      <AppText variant="caption" color="textSecondary" isCentered>
        Drag a handle, or tap a row and move it from here.
      </AppText>
      <View style={styles.buttons}>
        {moves.map(({ label, description, targetIndex }) => (
          <Button
            key={label}
            label={label}
            aria-label={description}
            variant="secondary"
            isCompact
            disabled={selectedIndex < 0 || targetIndex === selectedIndex}
            style={styles.button}
            onPress={() => onMove(targetIndex)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: 72 },
});
