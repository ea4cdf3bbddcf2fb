import type { CommandBody, ScreenTarget } from './externalCommand';

type LinkName = 'capture' | 'today' | 'inbox' | 'focus' | 'routines' | 'task' | 'routine';

const LINK_PATTERN = /^daybraid:\/\/(\w+)\/?(?:\?([^#]*))?(?:#|$)/i;

export function createAppLink(name: LinkName, id?: string): string {
  return `daybraid://${name}${id === undefined ? '' : `?${new URLSearchParams({ id })}`}`;
}

function findScreenTarget(name: string, id: string | null): ScreenTarget | undefined {
  switch (name) {
    case 'today':
      return { name: 'Today' };
    case 'inbox':
      return { name: 'Inbox' };
    case 'focus':
      return { name: 'Focus' };
    case 'routines':
      return { name: 'Routines' };
    case 'task':
      return id ? { name: 'TaskDetail', params: { taskId: id } } : undefined;
    case 'routine':
      return id ? { name: 'RoutineDetail', params: { routineId: id } } : undefined;
    default:
      return undefined;
  }
}

/** Any app or web page can open a link, so the result never changes a record. */
export function parseAppLink(
  url: string,
): Extract<CommandBody, { type: 'openScreen' | 'openCapture' }> | undefined {
  const [, host = '', query = ''] = LINK_PATTERN.exec(url) ?? [];
  const name = host.toLowerCase();
  const parameters = new URLSearchParams(query);
  if (name === 'capture')
    return { type: 'openCapture', payload: { text: parameters.get('text') ?? undefined } };
  const target = findScreenTarget(name, parameters.get('id'));
  return target && { type: 'openScreen', payload: target };
}
