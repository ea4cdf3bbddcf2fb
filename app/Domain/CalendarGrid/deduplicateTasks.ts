import type { DayAgenda } from '@Domain/Agenda/dayAgenda';

/** Removes a task from its due date if it has a time slot on any day of `agendas`. */
export function deduplicateTasks(agendas: readonly DayAgenda[]): DayAgenda[] {
  const scheduledTaskIds = new Set(
    agendas
      .flatMap((agenda) => agenda.timedItems)
      .flatMap((item) => (item.kind === 'task' ? item.task.id : [])),
  );
  return agendas.map((agenda) => ({
    ...agenda,
    dueTasks: agenda.dueTasks.filter((task) => !scheduledTaskIds.has(task.id)),
  }));
}
