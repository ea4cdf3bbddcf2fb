import type { ComponentType } from 'react';

import type { Point } from '@Domain/Ink/geometry';

export interface CapturedStroke {
  /** At least one point, relative to the top left corner of the canvas. */
  points: Point[];
  isStylus: boolean;
}

export interface InkCanvasProps {
  strokeColor: string;
  strokeWidth: number;
  /** Whether fingers are ignored from the start. They always are after a stylus touches down. */
  isInitiallyStylusOnly: boolean;
  /** Reports whether anything touches the canvas, including an ignored palm. */
  onContactChange: (hasContact: boolean) => void;
  onStrokeEnd: (stroke: CapturedStroke) => void;
}

/** A transparent view that fills its parent, captures strokes and shows the one in progress. */
export type InkCanvas = ComponentType<InkCanvasProps>;
