import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InkActions } from '@Components/Ink/InkActions';
import { InkEditor } from '@Components/Ink/InkEditor';
import { UnreadableInkBanner } from '@Components/Ink/UnreadableInkBanner';
import { useEditableInk } from '@Components/Ink/useEditableInk';
import { Screen } from '@Components/Layout/Screen';
import { SPACING } from '@Constants/theme';
import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import { useTask } from '@Hooks/useTask';
import type { ScreenProps } from '@Types/navigation';

export function HandwritingScreen({ route }: ScreenProps<'Handwriting'>): ReactNode {
  const { taskId } = route.params;
  const insets = useSafeAreaInsets();
  const task = useTask(taskId);
  const ink = useEditableInk(taskId);
  useCloseWhenDeleted(task);
  if (!task) return null;

  return (
    <Screen
      title="Handwriting"
      subtitle={task.title}
      dismissButton="minimize"
      captureButton="none"
      actions={<InkActions ink={ink} backgroundColor="surface" />}
    >
      <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
        {ink.document ? (
          <InkEditor document={ink.document} onEdit={ink.editDocument} />
        ) : (
          <UnreadableInkBanner onClear={ink.clearInk} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});
