/** Android's back button or gesture. */
export interface BackButton {
  /** Calls `listener` in place of the default action, until the returned function is called. */
  interceptPresses(listener: () => void): () => void;
}
