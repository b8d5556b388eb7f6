export interface ObservableFlag {
  getValue(): boolean;
  /** Calls `listener` on each change, until the returned function is called. */
  subscribe(listener: (value: boolean) => void): () => void;
}

export interface MutableFlag extends ObservableFlag {
  setValue(value: boolean): void;
}

export function createMutableFlag(initialValue: boolean): MutableFlag {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
