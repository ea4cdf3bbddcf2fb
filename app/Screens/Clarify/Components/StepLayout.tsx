import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { IconButton } from '@Components/Base/IconButton';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { StepProgress } from '@Components/Base/StepProgress';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { MetadataLine } from '@Components/Tasks/MetadataLine';
import { TaskTitleInput } from '@Components/Tasks/TaskTitleInput';
import { useTaskMetadata } from '@Components/Tasks/useTaskMetadata';
import { SPACING } from '@Constants/theme';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import type { Task } from '@Domain/Tasks/task';
import { toLocalDate } from '@Domain/Time/instant';
import { useDiscardConfirmation } from '@Hooks/useDiscardConfirmation';
import { useDiscardDialog } from '@Hooks/useDiscardDialog';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useDateFormatter } from '@Hooks/useTime';

import type { ClarifyQueue } from '../hooks/useClarifyQueue';

const NOTES_PREVIEW_LENGTH = 400;

export interface StepProps {
  task: Task;
  queue: ClarifyQueue;
  /** Commits `command` for the task's current version and moves to the next item. */
  applyDecision: (
    command: (task: Task, commandContext: CommandContext, records: OpenRecords) => RecordChange[],
    options?: { isReversible: boolean },
  ) => void;
  /** Returns to the outcome grid. */
  onBack?: () => void;
}

interface StepLayoutProps extends Omit<StepProps, 'applyDecision'> {
  question: string;
  /** Asks before Back, Skip or closing the screen. */
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  task,
  queue,
  onBack,
  question,
  hasUnsavedInput = false,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  const { formatInlineDate } = useDateFormatter();
  const metadata = useTaskMetadata(task, ['notes']);
  const confirmDiscard = useDiscardDialog();
  const { position, itemCount } = queue;

  async function goBack(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) onBack?.();
  }

  async function skipItem(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard()))
      queue.recordDecision({ taskId: task.id, isReversible: true });
  }

  useDiscardConfirmation(hasUnsavedInput);
  useHardwareBack(useIsFocused() && onBack !== undefined, goBack);

  return (
    <Screen
      title="Clarify"
      dismissButton={onBack ? 'back' : 'close'}
      captureButton="header"
      actions={<IconButton icon="play-skip-forward-outline" label="Skip" onPress={skipItem} />}
      footer={footer}
      onDismiss={onBack && goBack}
    >
      <ScreenScrollView gap={0}>
        <StepProgress currentStep={position} stepCount={itemCount} />
        <Card style={styles.itemCard}>
          <AppText variant="caption" color="textSecondary">
            {position} of {itemCount} · captured {formatInlineDate(toLocalDate(task.createdAt))}
          </AppText>
          <TaskTitleInput task={task} />
          <MetadataLine parts={metadata} numberOfLines={2} />
          {task.notes !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={3}>
              {task.notes.slice(0, NOTES_PREVIEW_LENGTH)}
            </AppText>
          )}
        </Card>
        <Animated.View entering={FadeIn.duration(200)}>
          <SectionHeader
            title={question}
            action={
              !onBack && queue.canGoBack
                ? { label: 'Back to the last item', onPress: queue.goBack }
                : undefined
            }
          />
          <View style={styles.fields}>{children}</View>
        </Animated.View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  itemCard: { gap: SPACING.xs, marginTop: 14 },
  fields: { gap: SPACING.lg },
});
