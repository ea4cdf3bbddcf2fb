export interface QueueEntry {
  /** An external command, unvalidated. */
  json: string;
  /** Does nothing if the entry has already been removed. */
  remove(): void;
}

/** Commands from shares, links, quick actions, controls, tiles, widgets, Siri and the watch. */
export interface CommandQueue {
  enqueueJson(json: string): void;
  /** Returns the entries in no particular order. */
  listEntries(): QueueEntry[];
  /** Starts receiving commands. Returns a function that stops it. */
  subscribe(onChange: () => void): () => void;
}
