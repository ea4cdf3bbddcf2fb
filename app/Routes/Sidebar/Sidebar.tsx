import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { IconButton } from '@Components/Base/IconButton';
import { CaptureButton } from '@Components/Capture/CaptureButton';
import { CaptureSheet } from '@Components/Capture/CaptureSheet';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { createStyles } from '@Hooks/createStyles';

import { DestinationList, type SidebarNavigation } from './DestinationList';
import { MiniCalendar } from './MiniCalendar';

const SIDEBAR_WIDTH = 280;
const RAIL_WIDTH = 80;

function SidebarSurface({ width, children }: { width: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} testID="sidebar" style={styles.surface}>
      <View style={[styles.column, { width }]}>{children}</View>
    </SafeAreaView>
  );
}

export function Sidebar({
  onClose,
  ...navigationProps
}: SidebarNavigation & { onClose?: () => void }): ReactNode {
  const styles = useStyles();
  const { showSheet } = useSheet();

  function openCapture(): void {
    onClose?.();
    showSheet(<CaptureSheet />);
  }

  return (
    <SidebarSurface width={SIDEBAR_WIDTH}>
      <View style={styles.header}>
        <AppText variant="title">Daybraid</AppText>
        {onClose && <IconButton icon="close" label="Hide sidebar" onPress={onClose} />}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <MiniCalendar {...navigationProps} />
        <DestinationList {...navigationProps} />
      </ScrollView>
      <Button label="Capture" icon="add" style={styles.captureButton} onPress={openCapture} />
    </SidebarSurface>
  );
}

/** The narrow form of the sidebar, which leaves space for two panes in portrait. */
export function NavigationRail({
  onExpand,
  ...navigationProps
}: SidebarNavigation & { onExpand: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <SidebarSurface width={RAIL_WIDTH}>
      <IconButton icon="menu" label="Show sidebar" style={styles.centered} onPress={onExpand} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.railContent}>
        <DestinationList {...navigationProps} isInRail />
      </ScrollView>
      <View style={styles.centered}>
        <CaptureButton />
      </View>
    </SidebarSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface },
  column: { flex: 1, paddingVertical: SPACING.md },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  captureButton: { marginHorizontal: SPACING.md },
  railContent: { paddingHorizontal: 6, paddingVertical: SPACING.lg },
  centered: { alignSelf: 'center' },
}));
