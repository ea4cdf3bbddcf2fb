import { parseAppLink } from '@Domain/ExternalCommands/appLink';
import type { Clock } from '@Services/Clock/Clock';
import { MemoryCommandQueue } from '@Services/CommandQueue/MemoryCommandQueue';

/** Simulates a launch from the share sheet with `sharedText`, or from a daybraid:// `link`. */
export function createFakeCommandQueue(
  { sharedText, link }: { sharedText?: string; link?: string },
  clock: Clock,
): MemoryCommandQueue {
  const queue = new MemoryCommandQueue(clock);
  const linkCommand = parseAppLink(link ?? '');
  if (linkCommand) queue.enqueueCommand(linkCommand);
  if (sharedText) queue.enqueueCommand({ type: 'captureShare', payload: { text: sharedText } });
  return queue;
}
