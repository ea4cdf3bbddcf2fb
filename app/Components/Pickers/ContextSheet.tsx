import { useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { useSheet } from '@Contexts/SheetContext';

import { ContextChips } from './ContextChips';

interface ContextSheetProps {
  initialContextIds: readonly string[];
  /** Called after each change. */
  onChange: (contextIds: string[]) => void;
}

export function ContextSheet({ initialContextIds, onChange }: ContextSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const [selectedIds, setSelectedIds] = useState(initialContextIds);

  function changeSelection(contextIds: string[]): void {
    setSelectedIds(contextIds);
    onChange(contextIds);
  }

  return (
    <>
      <SheetHeader title="Contexts" subtitle="Where, or with what, can you do this?" />
      <ContextChips selectedContextIds={selectedIds} onChange={changeSelection} />
      <Button label="Done" onPress={closeSheet} />
    </>
  );
}
