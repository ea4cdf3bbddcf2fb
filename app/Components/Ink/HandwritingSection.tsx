import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@Components/Base/IconButton';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { Touchable } from '@Components/Base/Touchable';
import { SPACING } from '@Constants/theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsLargeDisplay } from '@Hooks/useSizeClass';

import { InkActions } from './InkActions';
import { InkEditor } from './InkEditor';
import { InkViewport } from './InkViewport';
import { UnreadableInkBanner } from './UnreadableInkBanner';
import { useEditableInk } from './useEditableInk';

/**
 * On a tablet, an inline editor. On a phone, where a canvas would intercept scrolling, a preview
 * of existing ink that opens the full-screen editor.
 */
export function HandwritingSection({ taskId }: { taskId: string }): ReactNode {
  const navigation = useAppNavigation();
  const isLargeDisplay = useIsLargeDisplay();
  const ink = useEditableInk(taskId);
  const openEditor = (): void => navigation.navigate('Handwriting', { taskId });

  if (!ink.document) return <UnreadableInkBanner onClear={ink.clearInk} />;
  if (!isLargeDisplay && !ink.hasInk) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Handwriting"
        trailing={
          <View style={styles.actions}>
            {isLargeDisplay && <InkActions ink={ink} backgroundColor="none" />}
            <IconButton
              icon="expand-outline"
              label="Write in full screen"
              backgroundColor="none"
              onPress={openEditor}
            />
          </View>
        }
      />
      {isLargeDisplay ? (
        <View style={styles.editor}>
          <InkEditor document={ink.document} onEdit={ink.editDocument} />
        </View>
      ) : (
        <Touchable aria-label="Edit handwriting" style={styles.preview} onPress={openEditor}>
          <InkViewport document={ink.document} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACING.md },
  actions: { flexDirection: 'row', marginRight: -SPACING.sm },
  editor: { height: 340 },
  preview: { height: 220 },
});
