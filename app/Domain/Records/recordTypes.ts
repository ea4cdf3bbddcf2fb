import type { z } from 'zod';

import { areaSchema } from '@Domain/Areas/area';
import { classEntrySchema } from '@Domain/Classes/classEntry';
import { contextSchema } from '@Domain/Contexts/context';
import { focusSessionSchema } from '@Domain/Focus/focusSession';
import { inkSchema } from '@Domain/Ink/ink';
import { perspectiveSchema } from '@Domain/Perspectives/perspective';
import { projectSchema } from '@Domain/Projects/project';
import { reviewRunSchema } from '@Domain/Review/reviewRun';
import { routineSchema } from '@Domain/Routines/routine';
import { routineLogSchema } from '@Domain/Routines/routineLog';
import { trialSchema } from '@Domain/Subscription/trial';
import { taskSchema } from '@Domain/Tasks/task';

export const RECORD_SCHEMAS = {
  task: taskSchema,
  project: projectSchema,
  area: areaSchema,
  context: contextSchema,
  ink: inkSchema,
  routine: routineSchema,
  routineLog: routineLogSchema,
  focusSession: focusSessionSchema,
  classEntry: classEntrySchema,
  perspective: perspectiveSchema,
  reviewRun: reviewRunSchema,
  trial: trialSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export type RecordByType = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };

/** The complete new version of one record. A deletion is a version with `deletedAt`. */
export type RecordChange<Types extends RecordType = RecordType> = {
  [Type in Types]: {
    type: Type;
    record: RecordByType[Type];
    /** Marks the creation of a record whose id another device can derive too. */
    hasDerivedId?: boolean;
  };
}[Types];
