import { readStoredVersions } from '@Database/recordQueries';
import { UserFacingError } from '@Domain/Errors/userFacingError';
import type { Project } from '@Domain/Projects/project';
import type { RecordChange, RecordType } from '@Domain/Records/recordTypes';
import { isDeleted, markDeleted } from '@Domain/Records/syncedRecord';
import {
  countRemainingProjectSlots,
  FREE_ACTIVE_PROJECT_LIMIT,
} from '@Domain/Subscription/projectLimit';
import type { Instant } from '@Domain/Time/instant';

import type { AppliedChange, Commit } from './commit';
import { commitChanges } from './commitChanges';
import type { StoreRuntime } from './storeRuntime';

function invertChange<Type extends RecordType>(
  { type, record, previousRecord }: AppliedChange<Type>,
  now: Instant,
): RecordChange<Type> {
  return { type, record: previousRecord ?? markDeleted(record, now) };
}

function isActiveProject(project: Project | undefined): boolean {
  return project?.status === 'active' && !isDeleted(project);
}

/**
 * A user who is above the limit after a lapse may return to that state. Undo exceeds the limit only
 * if another project can have taken the slot since `commit`.
 */
function exceedsProjectLimit(runtime: StoreRuntime, commit: Commit): boolean {
  const deactivations = commit.changes.filter(
    ({ type, record, previousRecord }) =>
      type === 'project' && isActiveProject(previousRecord) && !isActiveProject(record),
  );
  const { projects } = runtime.recordStore.getState();
  const { isPro } = runtime.entitlementStore.getState();
  if (deactivations.length <= countRemainingProjectSlots(projects, isPro)) return false;
  const committedAt = Math.max(...deactivations.map(({ record }) => record.updatedAt));
  return [...projects.values()].some(
    (project) => isActiveProject(project) && project.updatedAt > committedAt,
  );
}

/**
 * Commits the versions that `commit` replaced, as a new change.
 * @throws UserFacingError if any of its records has changed since, or if the result would exceed
 * the project limit; nothing is undone then.
 */
export function undoCommit(runtime: StoreRuntime, commit: Commit): void {
  const hasChangedSince = commit.changes.some(({ type, record }) => {
    const storedRecord = readStoredVersions(runtime.database, type, [record.id]).get(record.id);
    return (
      storedRecord?.updatedAt !== record.updatedAt ||
      storedRecord.updatedByDeviceId !== record.updatedByDeviceId
    );
  });
  if (hasChangedSince) throw new UserFacingError('It has been changed again since then.');
  if (exceedsProjectLimit(runtime, commit)) {
    throw new UserFacingError(
      `The free plan has room for ${FREE_ACTIVE_PROJECT_LIMIT} active projects.`,
    );
  }
  const now = runtime.services.clock.getNow();
  commitChanges(
    runtime,
    commit.changes.map((change) => invertChange(change, now)),
    'local',
  );
}
