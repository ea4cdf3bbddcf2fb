import { blendColors, type ThemeColors } from '@Constants/theme';

/** `progress` is from 0 to 1. Partial progress stays pale enough to carry the `text` color. */
export function getHeatmapColor(colors: ThemeColors, progress: number): string {
  if (progress === 0) return colors.surfaceRaised;
  if (progress === 1) return colors.routine;
  return blendColors(colors.routine, colors.surfaceRaised, progress < 0.5 ? 0.2 : 0.42);
}
