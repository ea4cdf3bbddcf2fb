import { useIsPro } from '@Hooks/useIsPro';

import { isProRoute } from '../proRoutes';
import { getPaneRole, type PaneRole } from './paneRoles';

/** A locked Pro screen shows the paywall, which needs neither a detail pane nor the full width. */
export function usePaneRole(routeName: string): PaneRole {
  return !useIsPro() && isProRoute(routeName) ? 'standalone' : getPaneRole(routeName);
}
