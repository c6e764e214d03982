export type Unsubscribe = () => void;

export interface ReadonlyObservable<Value> {
  getValue: () => Value;
  /** Calls `listener` after each change. */
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

/** A value with change listeners. Its methods are bound, so they can be passed to useSyncExternalStore. */
export class ObservableValue<Value> implements ReadonlyObservable<Value> {
  private value: Value;
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  getValue = (): Value => this.value;

  setValue = (value: Value): void => {
    if (value === this.value) return;
    this.value = value;
    [...this.listeners].forEach((listener) => listener(value));
  };

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
