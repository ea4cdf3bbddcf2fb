import type { Theme } from '@Constants/theme';

import { createRequiredContext } from './createRequiredContext';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
