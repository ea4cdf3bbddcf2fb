import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';

import { SheetContext, type SheetControls } from '@Contexts/SheetContext';
import { useReloadLock } from '@Hooks/useReloadLock';

import { SheetFrame } from './SheetFrame';

interface SheetEntry {
  id: number;
  content: ReactElement;
  isClosing: boolean;
}

function findTopSheet(sheets: readonly SheetEntry[]): SheetEntry | undefined {
  return sheets.findLast((sheet) => !sheet.isClosing);
}

/** Hosts the stack of sheets above `children`. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const lastSheetId = useRef(0);
  useReloadLock(sheets.length > 0);

  const closeMatchingSheets = useCallback(
    (shouldClose: (sheet: SheetEntry, all: SheetEntry[]) => boolean) => {
      Keyboard.dismiss();
      setSheets((current) =>
        current.map((sheet) =>
          shouldClose(sheet, current) ? { ...sheet, isClosing: true } : sheet,
        ),
      );
    },
    [],
  );
  const closeSheetById = useCallback(
    (id: number) => closeMatchingSheets((sheet) => sheet.id === id),
    [closeMatchingSheets],
  );

  const controls = useMemo<SheetControls>(
    () => ({
      showSheet(content) {
        Keyboard.dismiss();
        // An earlier toast would cover the sheet's controls.
        hideMessage();
        const sheet = { id: ++lastSheetId.current, content, isClosing: false };
        // A double tap requests the same sheet twice.
        setSheets((current) =>
          findTopSheet(current)?.content.type === content.type ? current : [...current, sheet],
        );
      },
      closeSheet: () => closeMatchingSheets((sheet, all) => sheet === findTopSheet(all)),
      closeAllSheets: () => closeMatchingSheets(() => true),
    }),
    [closeMatchingSheets],
  );

  const topSheet = findTopSheet(sheets);
  return (
    <SheetContext value={controls}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetFrame
          key={sheet.id}
          sheetId={sheet.id}
          isActive={sheet === topSheet}
          isClosing={sheet.isClosing}
          onRequestClose={closeSheetById}
          onClosed={() => setSheets((current) => current.filter(({ id }) => id !== sheet.id))}
        >
          {sheet.content}
        </SheetFrame>
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
