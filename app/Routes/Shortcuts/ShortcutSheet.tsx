import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import type { IconName } from '@Constants/icons';
import { SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

import { NUMBERED_DESTINATIONS } from '../Sidebar/destinations';

interface ShortcutDescription {
  title: string;
  icon: IconName;
  keys: string[];
}

const ACTION_SHORTCUTS: ShortcutDescription[] = [
  { title: 'Capture a task', icon: 'add', keys: ['N'] },
  {
    title: 'Complete the open task',
    icon: 'checkmark-circle-outline',
    keys: [Platform.OS === 'android' ? 'Ctrl' : 'Cmd', 'Enter'],
  },
  { title: 'Move the selection', icon: 'swap-vertical-outline', keys: ['↑', '↓'] },
  { title: 'Close or go back', icon: 'close-circle-outline', keys: ['Esc'] },
  { title: 'Show these shortcuts', icon: 'help-circle-outline', keys: ['?'] },
];

const LIST_SHORTCUTS = NUMBERED_DESTINATIONS.map(({ title, icon }, index): ShortcutDescription => ({
  title: `Go to ${title}`,
  icon: `${icon}-outline`,
  keys: [String(index + 1)],
}));

function ShortcutGroup({ shortcuts }: { shortcuts: ShortcutDescription[] }): ReactNode {
  const styles = useStyles();
  return (
    <ListGroup>
      {shortcuts.map(({ title, icon, keys }) => (
        <ListRow
          key={title}
          title={title}
          icon={icon}
          trailing={
            <View style={styles.keys}>
              {keys.map((key) => (
                <View key={key} style={styles.key}>
                  <AppText variant="captionStrong">{key}</AppText>
                </View>
              ))}
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

export function ShortcutSheet(): ReactNode {
  return (
    <>
      <SheetHeader title="Keyboard shortcuts" subtitle="They pause while you type in a field." />
      <ShortcutGroup shortcuts={ACTION_SHORTCUTS} />
      <ShortcutGroup shortcuts={LIST_SHORTCUTS} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keys: { flexDirection: 'row', gap: SPACING.xs },
  key: {
    minWidth: 30,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    borderRadius: 7,
    backgroundColor: colors.background,
  },
}));
