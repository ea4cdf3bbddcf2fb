import { useMemo, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { GroupedList, type ListSection } from '@Components/Layout/GroupedList';
import { Screen } from '@Components/Layout/Screen';
import { FailureBanner } from '@Components/Transfer/FailureBanner';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { ImportSelection, ListPlan } from '@Domain/Import/planImport';
import { summarizeImport } from '@Domain/Import/summarizeImport';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import type { TransferFailure } from '@Hooks/useTransfer';
import { previewImport } from '@Store/importTasks';

import { PreviewSummary } from './PreviewSummary';
import { PreviewTaskRow, type PreviewTask } from './PreviewTaskRow';

const UP_TO_DATE_DRAWING: Drawing = {
  shapes: [
    'M62 30h42q8 0 8 8v60q0 8-8 8H62q-8 0-8-8V38q0-8 8-8z',
    'M46 46h42q8 0 8 8v60q0 8-8 8H46q-8 0-8-8V54q0-8 8-8z',
  ],
  accentLines: ['M54 77h26', 'M54 91h26'],
  badgeIcon: 'checkmark-sharp',
};

interface PreviewStepProps {
  selection: ImportSelection;
  failure: TransferFailure | undefined;
  onBack: () => void;
  onConfirm: () => void;
}

function describeDestination({ list, project, change }: ListPlan): string | undefined {
  if (!project) return list.isUnfiled ? undefined : 'Project closed, so these go to the Inbox';
  const description = change?.hasDerivedId ? 'New project' : 'Existing project';
  return project.status === 'onHold' ? `${description} · On hold` : description;
}

function buildSection(listPlan: ListPlan, listIndex: number): ListSection<PreviewTask> {
  const { list, project, taskPlans } = listPlan;
  return {
    key: String(listIndex),
    header: { title: (project ?? list).title, detail: describeDestination(listPlan) },
    items: taskPlans.flatMap(({ outcome, change, importedTask }) =>
      change && outcome !== 'unchanged'
        ? { task: change.record, importedTask, isNew: outcome === 'created' }
        : [],
    ),
  };
}

export function PreviewStep({
  selection,
  failure,
  onBack,
  onConfirm,
}: PreviewStepProps): ReactNode {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const plan = useMemo(() => previewImport(runtime, selection), [runtime, selection]);
  const summary = useMemo(() => summarizeImport(plan), [plan]);
  const sections = useMemo(() => plan.listPlans.map(buildSection), [plan]);
  const taskCount = summary.createdCount + summary.updatedCount;
  useHardwareBack(true, onBack);

  return (
    <Screen
      title="Preview"
      subtitle="Nothing is saved yet"
      onDismiss={onBack}
      footer={
        <>
          <FailureBanner failure={failure} />
          {plan.changes.length === 0 ? (
            <Button label="Done" onPress={() => navigation.goBack()} />
          ) : (
            <Button
              label={taskCount > 0 ? `Import ${formatCount(taskCount, 'task')}` : 'Finish import'}
              onPress={onConfirm}
            />
          )}
        </>
      }
    >
      <GroupedList
        sections={sections}
        getItemKey={({ task }) => task.id}
        renderItem={(previewTask) => <PreviewTaskRow {...previewTask} />}
        header={<PreviewSummary summary={summary} />}
        emptyState={
          <EmptyState
            drawing={UP_TO_DATE_DRAWING}
            title="Nothing new to import"
            message="No open task is new or has changed."
          />
        }
      />
    </Screen>
  );
}
