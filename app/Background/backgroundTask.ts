/** Work that follows store or device changes, without React. */
export interface BackgroundTask {
  /** Runs any debounced work now, and resolves when it has finished. */
  flush?(): Promise<void>;
  stop(): void;
}
