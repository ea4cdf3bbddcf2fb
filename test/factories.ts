import { buildDayAgenda } from '@Domain/Agenda/dayAgenda';
import type { SyncedRecord } from '@Domain/Records/syncedRecord';
import { createIntervalFromTimes } from '@Domain/Time/interval';

export { buildEvent as createEvent } from '@dev/Scenarios/eventFixtures';
export {
  createArea,
  createContext,
  createProject,
  createTask,
  SEED_COMMAND_CONTEXT,
} from '@dev/Scenarios/recordFactories';

/** Parses a local time such as `2027-03-10T08:50`. */
export function parseInstant(localDateTime: string) {
  return new Date(localDateTime).getTime();
}

export function createInterval(startTime: string, endTime: string, date = '2027-03-10') {
  return createIntervalFromTimes(date, startTime, endTime);
}

export function indexById<T extends SyncedRecord>(records: readonly T[]) {
  return new Map(records.map((record) => [record.id, record]));
}

export function createAgenda({ tasks = [], events = [], classEntries = [], date = '2027-03-10' }) {
  return buildDayAgenda(date, {
    tasks: indexById(tasks),
    classEntries: indexById(classEntries),
    events,
  });
}
