import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@Constants/theme';
import { useRuntime, useServices } from '@Contexts/RuntimeContext';
import { ScrollLockContext } from '@Contexts/ScrollLockContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useToast } from '@Contexts/ToastContext';
import { addStroke, calculateScale, ERASER_RADIUS, eraseStrokes } from '@Domain/Ink/editStrokes';
import type { Size } from '@Domain/Ink/geometry';
import type { InkDocument } from '@Domain/Ink/inkDocument';
import type { CapturedStroke } from '@Services/InkCanvas/InkCanvas';

import { calculatePenWidth, PEN_COLORS } from './inkStyle';
import { InkToolbar, type InkTool } from './InkToolbar';
import { InkViewport } from './InkViewport';
import type { EditableInk } from './useEditableInk';

interface InkEditorProps {
  document: InkDocument;
  onEdit: EditableInk['editDocument'];
}

/** The canvas and its toolbar. It fills its parent. */
export function InkEditor({ document, onEdit }: InkEditorProps): ReactNode {
  const { inkPreferencesStore } = useRuntime();
  const { InkCanvas } = useServices();
  const { colors } = useTheme();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const setScrollLocked = useContext(ScrollLockContext);
  const { penColor, isStylusOnly } = useStore(inkPreferencesStore);
  const [isErasing, setIsErasing] = useState(false);
  // A canvas that has detected a stylus accepts fingers again only after a remount.
  const [canvasKey, setCanvasKey] = useState(0);

  // A canvas that unmounts during a stroke never reports the end of the contact.
  useEffect(() => () => setScrollLocked(false), [setScrollLocked, isFocused]);

  function selectTool(tool: InkTool): void {
    setIsErasing(tool === 'eraser');
    if (tool !== 'eraser') inkPreferencesStore.updateState({ penColor: tool });
  }

  function allowFinger(): void {
    inkPreferencesStore.updateState({ isStylusOnly: false });
    setCanvasKey(canvasKey + 1);
    showToast({ message: 'Your finger draws until you use a stylus again' });
  }

  function applyStroke({ points, isStylus }: CapturedStroke, viewport: Size): void {
    const path = { points, viewport };
    onEdit((storedDocument) =>
      isErasing ? eraseStrokes(storedDocument, path) : addStroke(storedDocument, path, penColor),
    );
    if (isStylus && !isStylusOnly) inkPreferencesStore.updateState({ isStylusOnly: true });
  }

  function renderCanvas(viewport: Size): ReactNode {
    const penWidth = calculatePenWidth(calculateScale(document, viewport));
    return (
      <InkCanvas
        key={canvasKey}
        strokeColor={isErasing ? colors.border : colors[PEN_COLORS[penColor].token]}
        strokeWidth={isErasing ? 2 * ERASER_RADIUS : penWidth}
        isInitiallyStylusOnly={isStylusOnly}
        onContactChange={setScrollLocked}
        onStrokeEnd={(stroke) => applyStroke(stroke, viewport)}
      />
    );
  }

  return (
    <View style={styles.editor}>
      <InkViewport document={document} renderOverlay={isFocused ? renderCanvas : undefined} />
      <InkToolbar
        selectedTool={isErasing ? 'eraser' : penColor}
        isStylusOnly={isStylusOnly}
        onSelectTool={selectTool}
        onAllowFinger={allowFinger}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: SPACING.sm },
});
