import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { markDeleted, type CommandContext, type RecordFields } from '@Domain/Records/syncedRecord';
import type { Instant } from '@Domain/Time/instant';

import { buildContext, normalizeContextName, type Context } from './context';

export type ContextDraft = RecordFields<Context>;

/** Records with the same name act as one context, so each command applies to all of them. */
function selectSameNameRecords(contextId: string, contexts: OpenRecords['contexts']): Context[] {
  const name = contexts.get(contextId)?.name;
  return [...contexts.values()].filter((context) => context.name === name);
}

export function addContext(
  { name, ...fields }: ContextDraft,
  commandContext: CommandContext,
): RecordChange[] {
  return [{ type: 'context', record: { ...buildContext(name, commandContext), ...fields } }];
}

export function updateContext(
  contextId: string,
  { name, icon, availabilityWindow }: ContextDraft,
  contexts: OpenRecords['contexts'],
): RecordChange[] {
  return selectSameNameRecords(contextId, contexts).map((context) => ({
    type: 'context',
    record: { ...context, name: normalizeContextName(name), icon, availabilityWindow },
  }));
}

/**
 * `resolveContexts` then omits the context from its tasks. Rewriting the tasks instead would give
 * them timestamps that overwrite unsynced edits from other devices.
 */
export function deleteContext(
  contextId: string,
  contexts: OpenRecords['contexts'],
  now: Instant,
): RecordChange[] {
  return selectSameNameRecords(contextId, contexts).map((context) => ({
    type: 'context',
    record: markDeleted(context, now),
  }));
}
