import { useRef, useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react';

import { formatSvgPath } from '@Domain/Ink/formatSvgPath';
import type { Point } from '@Domain/Ink/geometry';
import type { InkCanvasProps } from '@Services/InkCanvas/InkCanvas';

const CANVAS_STYLE: CSSProperties = {
  width: '100%',
  height: '100%',
  cursor: 'crosshair',
  touchAction: 'none',
  userSelect: 'none',
};

export function BrowserInkCanvas({
  strokeColor,
  strokeWidth,
  isInitiallyStylusOnly,
  onContactChange,
  onStrokeEnd,
}: InkCanvasProps): ReactNode {
  const isStylusOnly = useRef(isInitiallyStylusOnly);
  const activeStroke = useRef<{ pointerId: number; points: Point[] }>(undefined);
  const [path, setPath] = useState<string>();

  function startStroke(event: PointerEvent): void {
    if (event.pointerType === 'pen') isStylusOnly.current = true;
    const isPalm = isStylusOnly.current && event.pointerType === 'touch';
    if (isPalm || !event.isPrimary || event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    activeStroke.current = { pointerId: event.pointerId, points: [] };
    onContactChange(true);
    extendStroke(event);
  }

  function extendStroke(event: PointerEvent): void {
    if (activeStroke.current?.pointerId !== event.pointerId) return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    activeStroke.current.points.push({ x: event.clientX - left, y: event.clientY - top });
    setPath(formatSvgPath(activeStroke.current.points));
  }

  function finishStroke(event: PointerEvent): void {
    if (activeStroke.current?.pointerId !== event.pointerId) return;
    onStrokeEnd({ points: activeStroke.current.points, isStylus: event.pointerType === 'pen' });
    activeStroke.current = undefined;
    onContactChange(false);
    setPath(undefined);
  }

  return (
    <svg
      style={CANVAS_STYLE}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={finishStroke}
      onPointerCancel={finishStroke}
    >
      <path
        d={path}
        fill="none"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
