import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { PropertyRow } from '@Components/Form/PropertyRow';
import { AreaSheet } from '@Components/Pickers/AreaSheet';
import { ContextSheet } from '@Components/Pickers/ContextSheet';
import { StatusSheet } from '@Components/Pickers/StatusSheet';
import { ProjectField } from '@Components/Projects/ProjectField';
import { CATEGORIES } from '@Constants/categories';
import { useRuntime } from '@Contexts/RuntimeContext';
import { getTaskArea } from '@Domain/Areas/getTaskArea';
import { resolveContexts } from '@Domain/Contexts/contextIndex';
import { isTaskOpen, type OpenTaskStatus, type Task } from '@Domain/Tasks/task';
import { createProjectPatch, setTaskStatus } from '@Domain/Tasks/taskCommands';
import { useRecords } from '@Hooks/useRecords';
import { useTaskActions } from '@Hooks/useTaskActions';

export function OrganizationFields({ task }: { task: Task }): ReactNode {
  const { updateTask, executeTaskCommand } = useTaskActions();
  const { recordStore } = useRuntime();
  const area = useRecords((records) => getTaskArea(task, records));
  const contexts = useRecords((records) => records.contexts);
  const contextLabels = resolveContexts(task.contextIds, contexts).map(
    (context) => `@${context.name}`,
  );

  function setStatus(status: OpenTaskStatus): void {
    executeTaskCommand(task.id, (current, now, records) =>
      setTaskStatus(current, status, now, records),
    );
  }

  function setProject(projectId: string | undefined): void {
    updateTask(task.id, createProjectPatch(task, projectId, recordStore.getState()));
  }

  return (
    <ListGroup>
      <PropertyRow
        title="Status"
        icon="file-tray-outline"
        value={CATEGORIES[task.status].label}
        sheet={
          <StatusSheet
            selectedStatus={isTaskOpen(task) ? task.status : undefined}
            onSelect={setStatus}
          />
        }
      />
      <ProjectField projectId={task.projectId} onChange={setProject} />
      <PropertyRow
        title="Contexts"
        icon="at"
        value={contextLabels.join(' ')}
        sheet={
          <ContextSheet
            initialContextIds={task.contextIds}
            onChange={(contextIds) => updateTask(task.id, { contextIds })}
          />
        }
      />
      {area && (
        <PropertyRow
          title="Area"
          icon="layers-outline"
          value={area.title}
          sheet={
            <AreaSheet
              selectedAreaId={area.id}
              onSelect={(areaId) => updateTask(task.id, { areaId })}
            />
          }
        />
      )}
    </ListGroup>
  );
}
