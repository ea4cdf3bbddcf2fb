import { isCommandApplied, markCommandApplied } from '@Database/appliedCommandQueries';
import { externalCommandSchema, isCommandExpired } from '@Domain/ExternalCommands/externalCommand';
import { commitChanges } from '@Store/commitChanges';
import type { StoreRuntime } from '@Store/storeRuntime';

import { resolveCommandEffect } from './resolveCommandEffect';

/**
 * Applies `input` at most once per id. After any result, the sender may discard the command.
 * @throws if the write fails. Nothing is stored then, so the same command can be applied later.
 */
export function applyExternalCommand(
  runtime: StoreRuntime,
  input: unknown,
): 'applied' | 'duplicate' | 'expired' | 'invalid' {
  const { database, events, services } = runtime;
  const now = services.clock.getNow();
  const { data: command } = externalCommandSchema.safeParse(input);
  if (!command) return 'invalid';
  if (isCommandApplied(database, command.id)) return 'duplicate';
  if (isCommandExpired(command, now)) return 'expired';

  const {
    changes = [],
    navigationRequest,
    overlayRequest,
  } = resolveCommandEffect(runtime, command);
  commitChanges(runtime, changes, 'local', {
    writeLocalRows: () => markCommandApplied(database, command.id, now),
  });
  if (navigationRequest) events.emit('navigate', navigationRequest);
  if (overlayRequest) runtime.overlayRequestStore.setState({ pendingRequest: overlayRequest });
  return 'applied';
}
