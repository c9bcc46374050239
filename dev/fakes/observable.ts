import type { Unsubscribe } from '../../src/services/appServices';

export interface Observable<Value> {
  get: () => Value;
  /** Notifies the listeners, also when `value` is unchanged. */
  set: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
