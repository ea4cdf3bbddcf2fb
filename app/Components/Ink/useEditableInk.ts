import { useMemo, useState } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import { readRecord } from '@Database/recordQueries';
import { parseInkDocument, serializeInkDocument, type InkDocument } from '@Domain/Ink/inkDocument';
import { saveInk } from '@Domain/Ink/saveInk';
import { useCommand } from '@Hooks/useCommand';

import { useInkData } from './useInkData';

const MAX_UNDO_COUNT = 50;

interface InkEdit {
  previousData: string;
  data: string;
}

export interface EditableInk {
  /** `undefined` if the stored ink is unreadable. */
  document: InkDocument | undefined;
  canUndo: boolean;
  hasInk: boolean;
  editDocument: (applyEdit: (document: InkDocument) => InkDocument) => void;
  undoEdit: () => void;
  clearInk: () => void;
}

/** Saves each edit at once. */
export function useEditableInk(taskId: string): EditableInk {
  const { database } = useRuntime();
  const executeCommand = useCommand();
  const currentData = useInkData(taskId);
  const document = useMemo(() => parseInkDocument(currentData), [currentData]);
  const [edits, setEdits] = useState<InkEdit[]>([]);
  // After a change from another device no edit matches, so Undo cannot revert that change.
  const undoIndex = edits.findLastIndex((edit) => edit.data === currentData);

  function saveData(data: string, undoMessage?: string): boolean {
    const commit = executeCommand(
      (_records, commandContext) =>
        saveInk({ id: taskId, data }, readRecord(database, 'ink', taskId), commandContext),
      undoMessage,
    );
    return commit !== undefined;
  }

  function saveEdit(edit: InkEdit, undoMessage?: string): void {
    if (edit.data === edit.previousData || !saveData(edit.data, undoMessage)) return;
    setEdits((previousEdits) => [...previousEdits, edit].slice(-MAX_UNDO_COUNT));
  }

  return {
    document,
    canUndo: undoIndex >= 0,
    hasInk: currentData !== '',
    editDocument(applyEdit) {
      // Two strokes can end between renders, so `currentData` may be stale.
      const previousData = readRecord(database, 'ink', taskId)?.data ?? '';
      const storedDocument =
        previousData === currentData ? document : parseInkDocument(previousData);
      if (!storedDocument) return;
      saveEdit({ previousData, data: serializeInkDocument(applyEdit(storedDocument)) });
    },
    undoEdit() {
      const edit = edits[undoIndex];
      if (edit && saveData(edit.previousData)) setEdits(edits.slice(0, undoIndex));
    },
    clearInk: () => saveEdit({ previousData: currentData, data: '' }, 'Handwriting cleared'),
  };
}
