export interface BufferedEmitter<Value> {
  emitValue(value: Value): void;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (value: Value) => void): () => void;
}

/** Returns an emitter that, while it has no listener, keeps the latest value for the next one. */
export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  let pendingValue: Value | undefined;

  const emitValue = (value: Value): void => {
    pendingValue = listeners.size === 0 ? value : undefined;
    listeners.forEach(listener => listener(value));
  };

  return {
    emitValue,
    subscribe(listener) {
      listeners.add(listener);
      if (pendingValue !== undefined) {
        emitValue(pendingValue);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
