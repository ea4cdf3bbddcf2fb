import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { Icon } from '@Components/Base/Icon';
import type { IconName } from '@Constants/icons';
import { RADII, SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { createStyles } from '@Hooks/createStyles';

import { getListedRecordType, getScreenName, type ListedRecordType } from './listContents';
import type { PaneRoute } from './paneRouter';
import { ShortcutSheet } from '../Shortcuts/ShortcutSheet';

interface EmptyStateContent {
  icon: IconName;
  title: string;
  message: string;
}

const CONTENTS: Record<ListedRecordType | 'browse', EmptyStateContent> = {
  task: {
    icon: 'checkmark-circle-outline',
    title: 'No task selected',
    message: 'Choose a task to see its notes, dates and handwriting here.',
  },
  project: {
    icon: 'folder-outline',
    title: 'No project selected',
    message: 'Choose a project to see its actions and progress here.',
  },
  area: {
    icon: 'layers-outline',
    title: 'No area selected',
    message: 'Choose an area to see its projects and tasks here.',
  },
  context: {
    icon: 'at-outline',
    title: 'No context selected',
    message: 'Choose a context to see what you can do there.',
  },
  routine: {
    icon: 'repeat-outline',
    title: 'No routine selected',
    message: 'Choose a routine to see its streak and history here.',
  },
  browse: {
    icon: 'grid-outline',
    title: 'Nothing open',
    message: 'Projects, imports and settings open here.',
  },
};

/** Has no illustration, because it also appears beside a list's own empty state. */
export function DetailEmptyState({ listRoute }: { listRoute: PaneRoute }): ReactNode {
  const styles = useStyles();
  const { showSheet } = useSheet();
  const { icon, title, message } =
    CONTENTS[getScreenName(listRoute) === 'Browse' ? 'browse' : getListedRecordType(listRoute)];
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={40} color="textSecondary" />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="callout" color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <Button
        label="Keyboard shortcuts"
        variant="plain"
        isCompact
        onPress={() => showSheet(<ShortcutSheet />)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  iconFrame: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  message: { maxWidth: 250 },
}));
