import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import { compareStrings } from '@Domain/Text/compareStrings';
import { validateName } from '@Domain/Text/validateName';

import { buildContext, getDefaultContextIcon, normalizeContextName, type Context } from './context';

/**
 * Two devices can each create a context with the same name. The record with the lowest id is the
 * canonical one, and the others resolve to it.
 */
interface ContextIndex {
  /** Canonical contexts, in alphabetical order. */
  contextsByName: ReadonlyMap<string, Context>;
  /** The canonical context for the id of each context record. */
  contextsById: ReadonlyMap<string, Context>;
}

const SUGGESTED_CONTEXT_NAMES = ['calls', 'computer', 'errands', 'home', 'office'];

const indexCache = new WeakMap<OpenRecords['contexts'], ContextIndex>();

/** Takes the icon and hours of `duplicate` where `context` has only the defaults. */
function mergeDuplicate(context: Context, duplicate: Context): Context {
  return {
    ...context,
    icon: context.icon === getDefaultContextIcon(context.name) ? duplicate.icon : context.icon,
    availabilityWindow: context.availabilityWindow ?? duplicate.availabilityWindow,
  };
}

function buildContextIndex(contexts: OpenRecords['contexts']): ContextIndex {
  const contextsByName = new Map<string, Context>();
  const sortedContexts = [...contexts.values()].sort(
    (first, second) =>
      compareStrings(first.name, second.name) || compareStrings(first.id, second.id),
  );
  for (const context of sortedContexts) {
    const canonicalContext = contextsByName.get(context.name);
    contextsByName.set(
      context.name,
      canonicalContext ? mergeDuplicate(canonicalContext, context) : context,
    );
  }
  const contextsById = new Map(
    sortedContexts.map((context) => [context.id, contextsByName.get(context.name) ?? context]),
  );
  return { contextsByName, contextsById };
}

export function getContextIndex(contexts: OpenRecords['contexts']): ContextIndex {
  const index = indexCache.get(contexts) ?? buildContextIndex(contexts);
  indexCache.set(contexts, index);
  return index;
}

/** Returns each canonical context once, and omits ids of deleted contexts. */
export function resolveContexts(
  contextIds: readonly string[],
  contexts: OpenRecords['contexts'],
): Context[] {
  const { contextsById } = getContextIndex(contexts);
  return [...new Set(contextIds.flatMap((id) => contextsById.get(id) ?? []))];
}

/** Returns the ids for `names`, with the changes that create the missing contexts. */
export function ensureContexts(
  names: readonly string[],
  contexts: OpenRecords['contexts'],
  commandContext: CommandContext,
): { contextIds: string[]; changes: RecordChange[] } {
  const { contextsByName } = getContextIndex(contexts);
  const namedContexts = [...new Set(names.map(normalizeContextName))]
    .filter((name) => name !== '')
    .map((name) => contextsByName.get(name) ?? buildContext(name, commandContext));
  return {
    contextIds: namedContexts.map((context) => context.id),
    changes: namedContexts
      .filter((context) => !contexts.has(context.id))
      .map((record) => ({ type: 'context', record })),
  };
}

/** Returns the names to offer in a picker. While the user has few contexts, it adds common ones. */
export function listContextNameOptions(contexts: OpenRecords['contexts']): string[] {
  const names = [...getContextIndex(contexts).contextsByName.keys()];
  if (names.length >= SUGGESTED_CONTEXT_NAMES.length) return names;
  return [...new Set([...names, ...SUGGESTED_CONTEXT_NAMES])].sort();
}

/** Pass `currentName` when renaming, so that the context does not conflict with itself. */
export function validateContextName(
  name: string,
  contexts: OpenRecords['contexts'],
  currentName?: string,
): string | undefined {
  const names = [...getContextIndex(contexts).contextsByName.keys()];
  return validateName(
    normalizeContextName(name),
    names.filter((otherName) => otherName !== currentName),
  );
}
