import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@Components/Base/Chip';
import { IconButton } from '@Components/Base/IconButton';
import { ColorSwatches } from '@Components/Form/ColorSwatches';
import { RADII, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { penColorSchema, type PenColor } from '@Domain/Ink/inkDocument';
import { createStyles } from '@Hooks/createStyles';

import { PEN_COLORS } from './inkStyle';

export type InkTool = PenColor | 'eraser';

interface InkToolbarProps {
  selectedTool: InkTool;
  isStylusOnly: boolean;
  onSelectTool: (tool: InkTool) => void;
  onAllowFinger: () => void;
}

export function InkToolbar({
  selectedTool,
  isStylusOnly,
  onSelectTool,
  onAllowFinger,
}: InkToolbarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const penOptions = penColorSchema.options.map((value) => ({
    value,
    label: PEN_COLORS[value].label,
    color: colors[PEN_COLORS[value].token],
  }));
  return (
    <View style={styles.toolbar}>
      <ColorSwatches
        label="Pen color"
        options={penOptions}
        selectedValue={selectedTool}
        onSelect={onSelectTool}
      />
      <View style={styles.separator} />
      <Chip
        label="Eraser"
        isSelected={selectedTool === 'eraser'}
        onPress={() => onSelectTool('eraser')}
      />
      {isStylusOnly && (
        <IconButton
          icon="hand-left-outline"
          label="Draw with a finger"
          backgroundColor="none"
          onPress={onAllowFinger}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
    padding: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  separator: { width: 1, margin: SPACING.sm, backgroundColor: colors.border },
}));
