import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideInLeft } from 'react-native-reanimated';

import { createStyles } from '@Hooks/createStyles';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useShortcutBlocker } from '@Hooks/useShortcutHandler';
import { useSizeClass } from '@Hooks/useSizeClass';
import type { NavigationRequest } from '@Types/navigation';

import { NavigationRail, Sidebar } from './Sidebar';
import { createSidebarAction, type PaneRoute } from '../Panes/paneRouter';

const ANIMATION_DURATION_MS = 200;

interface SidebarLayoutProps {
  routes: readonly PaneRoute[];
  isSidebarHidden: boolean;
  /** The panes, which are laid out in a row. */
  children: ReactNode;
}

/** Shows the sidebar, or a rail that opens the sidebar as a drawer, as the window's width allows. */
export function SidebarLayout({
  routes,
  isSidebarHidden,
  children,
}: SidebarLayoutProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const sizeClass = useSizeClass();
  const hasSidebar = !isSidebarHidden && sizeClass === 'expanded';
  const hasRail = !isSidebarHidden && sizeClass === 'medium';
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  if (isDrawerOpen && !hasRail) setIsDrawerOpen(false);

  const closeDrawer = (): void => setIsDrawerOpen(false);
  useHardwareBack(isDrawerOpen, closeDrawer);
  useShortcutBlocker(isDrawerOpen);

  function openDestination(request: NavigationRequest): void {
    Keyboard.dismiss();
    closeDrawer();
    navigation.dispatch(createSidebarAction(request));
  }

  const navigationProps = { routes, onNavigate: openDestination };
  return (
    <>
      <View aria-hidden={isDrawerOpen} collapsable={false} style={styles.row}>
        {hasSidebar && <Sidebar {...navigationProps} />}
        {hasRail && <NavigationRail {...navigationProps} onExpand={() => setIsDrawerOpen(true)} />}
        {children}
      </View>
      {isDrawerOpen && (
        <Animated.View
          aria-modal
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
          style={styles.overlay}
          onAccessibilityEscape={closeDrawer}
        >
          <Animated.View
            entering={SlideInLeft.duration(ANIMATION_DURATION_MS)}
            style={styles.drawer}
          >
            <Sidebar {...navigationProps} onClose={closeDrawer} />
          </Animated.View>
          <Pressable aria-hidden style={styles.backdrop} onPress={closeDrawer} />
        </Animated.View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  overlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    backgroundColor: colors.backdrop,
  },
  drawer: { flexDirection: 'row' },
  backdrop: { flex: 1 },
}));
