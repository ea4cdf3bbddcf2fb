export interface Network {
  /** Returns a function that removes the listener. */
  onReconnect(listener: () => void): () => void;
}
