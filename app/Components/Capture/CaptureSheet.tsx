import type { ReactNode } from 'react';

import { useSheet } from '@Contexts/SheetContext';

import { CaptureForm } from './CaptureForm';

export function CaptureSheet(): ReactNode {
  const { closeSheet } = useSheet();
  return <CaptureForm undoMessage="Added to Inbox" onCaptured={closeSheet} />;
}
