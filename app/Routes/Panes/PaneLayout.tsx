import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@Hooks/createStyles';
import { useRowHighlight } from '@Hooks/useListPane';
import { useSizeClass } from '@Hooks/useSizeClass';

import { DetailEmptyState } from './DetailEmptyState';
import { getRecordId } from './listContents';
import { getVisibleRoutes, type PaneRoute } from './paneRouter';
import { usePaneRole } from './usePaneRole';
import { useAppShortcuts } from '../Shortcuts/useAppShortcuts';
import { SidebarLayout } from '../Sidebar/SidebarLayout';

const INSPECTOR_WIDTH = 380;

interface PaneLayoutProps {
  routes: readonly PaneRoute[];
  renderScreen: (route: PaneRoute) => ReactNode;
  /** The content of the list pane. */
  children: ReactNode;
}

/** The element tree is the same at every window size, so that resizing remounts no screen. */
export function PaneLayout({ routes, renderScreen, children }: PaneLayoutProps): ReactNode {
  const styles = useStyles();
  const hasTwoPanes = useSizeClass() !== 'compact';
  const { listRoute, detailRoutes } = getVisibleRoutes(routes);
  const detailRoute = detailRoutes.at(-1);
  const listRole = usePaneRole(listRoute.name);
  const showsEmptyState = hasTwoPanes && listRole === 'list' && !detailRoute;
  useRowHighlight(getRecordId(detailRoutes[0]));
  useAppShortcuts(routes);

  return (
    <SidebarLayout routes={routes} isSidebarHidden={listRole === 'fullScreen'}>
      <View
        aria-hidden={!hasTwoPanes && detailRoute !== undefined}
        collapsable={false}
        testID="list-pane"
        style={styles.pane}
      >
        {children}
      </View>
      <View
        testID="detail-pane"
        style={[
          hasTwoPanes ? [styles.pane, styles.divided] : styles.overlay,
          hasTwoPanes && listRole === 'fullWidth' && styles.inspector,
          !detailRoute && !showsEmptyState && styles.hidden,
        ]}
      >
        {showsEmptyState && <DetailEmptyState listRoute={listRoute} />}
        {routes
          .filter((route) => route.isInDetailPane)
          .map((route) => (
            <View
              key={route.key}
              aria-hidden={route !== detailRoute}
              style={[styles.pane, route !== detailRoute && styles.hidden]}
            >
              {renderScreen(route)}
            </View>
          ))}
      </View>
    </SidebarLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, overflow: 'hidden' },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
  inspector: { maxWidth: INSPECTOR_WIDTH },
  overlay: { position: 'absolute', inset: 0 },
  hidden: { display: 'none' },
}));
