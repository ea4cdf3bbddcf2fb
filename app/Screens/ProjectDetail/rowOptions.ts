import type { TaskRowOptions } from '@Components/Tasks/TaskRow';

export const PROJECT_TASK_ROW_OPTIONS: TaskRowOptions = { hiddenFields: ['project'] };
