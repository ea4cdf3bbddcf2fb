import type { Haptics } from '@Services/Haptics/Haptics';

export const silentHaptics: Haptics = {
  playImpact: () => undefined,
  playSelection: () => undefined,
  playSuccess: () => undefined,
};
