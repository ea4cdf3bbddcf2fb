import type { ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';

import type { EditableInk } from './useEditableInk';

interface InkActionsProps {
  ink: EditableInk;
  backgroundColor: 'surface' | 'none';
}

export function InkActions({ ink, backgroundColor }: InkActionsProps): ReactNode {
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo handwriting"
        backgroundColor={backgroundColor}
        disabled={!ink.canUndo}
        onPress={ink.undoEdit}
      />
      <IconButton
        icon="trash-bin-outline"
        label="Clear handwriting"
        backgroundColor={backgroundColor}
        disabled={!ink.hasInk}
        onPress={ink.clearInk}
      />
    </>
  );
}
