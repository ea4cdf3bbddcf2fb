// A reload ends the whole JavaScript runtime, so its locks are global too.
const locks = new Set<symbol>();

/** Postpones a reload until the returned function is called. */
export function acquireReloadLock(): () => void {
  const lock = Symbol('reloadLock');
  locks.add(lock);
  return () => void locks.delete(lock);
}

export function isReloadLocked(): boolean {
  return locks.size > 0;
}
