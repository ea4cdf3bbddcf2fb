import { rmSync } from 'node:fs';

import { getPrebuildPath } from './prebuild';

export default function removePrebuild(): void {
  rmSync(getPrebuildPath(), { recursive: true });
}
