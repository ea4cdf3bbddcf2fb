import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { StatTiles } from '@Components/Feedback/StatTiles';
import { TransferSuccess } from '@Components/Transfer/TransferSuccess';
import { CATEGORIES } from '@Constants/categories';
import type { ImportSummary } from '@Domain/Import/summarizeImport';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';

export function ImportSuccess({ summary }: { summary: ImportSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { createdCount, updatedCount, newProjectCount, overLimitProjectCount } = summary;
  return (
    <TransferSuccess
      screenTitle="Import"
      title="Your tasks are in"
      message={
        overLimitProjectCount > 0
          ? `${formatCount(overLimitProjectCount, 'project is', 'projects are')} on hold. Choose which ones are active in Projects.`
          : 'Import again whenever you like. Nothing is added twice.'
      }
      secondaryAction={
        newProjectCount > 0 && (
          <Button
            label="See projects"
            variant="plain"
            isCompact
            onPress={() => navigation.dispatch(StackActions.replace('Projects'))}
          />
        )
      }
    >
      <StatTiles
        stats={[
          {
            label: createdCount === 1 ? 'New task' : 'New tasks',
            value: createdCount,
            color: CATEGORIES.task.color,
          },
          {
            label: newProjectCount === 1 ? 'Project' : 'Projects',
            value: newProjectCount,
            color: CATEGORIES.project.color,
          },
          { label: 'Updated', value: updatedCount },
        ]}
      />
    </TransferSuccess>
  );
}
