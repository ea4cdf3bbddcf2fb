import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { RADII, SPACING } from '@Constants/theme';
import { calculateScale } from '@Domain/Ink/editStrokes';
import type { Size } from '@Domain/Ink/geometry';
import type { InkDocument } from '@Domain/Ink/inkDocument';
import { formatCount } from '@Domain/Text/formatCount';
import { createStyles } from '@Hooks/createStyles';

import { DotGrid } from './DotGrid';
import { InkStrokes } from './InkStrokes';

interface InkViewportProps {
  document: InkDocument;
  renderOverlay?: (viewport: Size) => ReactNode;
}

/** Fills its parent and shows the whole of `document`. */
export function InkViewport({ document, renderOverlay }: InkViewportProps): ReactNode {
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={`Handwriting, ${formatCount(document.strokes.length, 'stroke')}`}
      style={styles.viewport}
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
    >
      {viewport.width > 0 && viewport.height > 0 && (
        <>
          <DotGrid width={viewport.width} height={viewport.height} />
          {document.strokes.length === 0 && (
            <View style={styles.hint}>
              <Icon name="pencil-outline" size={17} color="textSecondary" />
              <AppText variant="callout" color="textSecondary">
                Write or sketch here
              </AppText>
            </View>
          )}
          <InkStrokes strokes={document.strokes} scale={calculateScale(document, viewport)} />
          <View style={styles.overlay}>{renderOverlay?.(viewport)}</View>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: colors.surface,
  },
  overlay: { position: 'absolute', inset: 0 },
}));
