import { useNavigationState } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { ScreenLayoutContext } from '@Contexts/ScreenLayoutContext';
import { useSizeClass } from '@Hooks/useSizeClass';

import { getVisibleRoutes, type PaneRoute } from './paneRouter';
import { usePaneRole } from './usePaneRole';
import { RouteProvider } from '../Components/RouteProvider';
import { findDestinationRoute } from '../Sidebar/destinations';

/** Provides the `ScreenLayout` that follows from the pane and the stack position of `route`. */
export function RouteLayout({
  route,
  children,
}: {
  route: PaneRoute;
  children: ReactNode;
}): ReactNode {
  const hasTwoPanes = useSizeClass() !== 'compact';
  const role = usePaneRole(route.name);
  const isDestination = useNavigationState(
    ({ routes }) => findDestinationRoute(routes)?.key === route.key,
  );
  const isFirstDetail = useNavigationState(
    ({ routes }) => getVisibleRoutes(routes).detailRoutes[0]?.key === route.key,
  );
  const layout = useMemo(
    () => ({
      isTopLevel: hasTwoPanes && isDestination,
      hasCaptureButton: hasTwoPanes,
      isBesideList: hasTwoPanes && route.isInDetailPane,
      isFirstDetail: hasTwoPanes && isFirstDetail,
      isFullWidth: role === 'fullWidth' || role === 'fullScreen',
    }),
    [hasTwoPanes, isDestination, isFirstDetail, route.isInDetailPane, role],
  );
  return (
    <ScreenLayoutContext value={layout}>
      <RouteProvider>{children}</RouteProvider>
    </ScreenLayoutContext>
  );
}
