import type { ColorToken } from '@Constants/theme';
import type { PenColor } from '@Domain/Ink/inkDocument';

export const PEN_COLORS: Record<PenColor, { label: string; token: ColorToken }> = {
  standard: { label: 'Standard pen', token: 'text' },
  blue: { label: 'Blue pen', token: 'event' },
  red: { label: 'Red pen', token: 'danger' },
  green: { label: 'Green pen', token: 'routine' },
};

const PEN_WIDTH = 2.5;
const MIN_PEN_WIDTH = 1;

/** Returns the on-screen width of a stroke in a document that is shown at `scale`. */
export function calculatePenWidth(scale: number): number {
  return Math.max(PEN_WIDTH * scale, MIN_PEN_WIDTH);
}
