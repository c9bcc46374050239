/**
 * Identifies one server's data between two resets. Collections store their values against this
 * object, so a reset only has to replace it.
 */
export interface ProviderState {
  generatedIdCount: number;
}

export interface Collection<Value> {
  /** Returns the stored value itself, so mutations persist. */
  get: (state: ProviderState, ownerId: string) => Value;
  set: (state: ProviderState, ownerId: string, value: Value) => void;
}

export interface Singleton<Value> {
  get: (state: ProviderState) => Value;
  set: (state: ProviderState, value: Value) => void;
}

export function createProviderState(): ProviderState {
  return { generatedIdCount: 0 };
}

/** Declares one value per `ownerId` (an account, zone or resource id), created on first read. */
export function defineCollection<Value>(
  createInitialValue: (ownerId: string, state: ProviderState) => Value,
): Collection<Value> {
  const entriesByState = new WeakMap<ProviderState, Map<string, { value: Value }>>();

  function setValue(state: ProviderState, ownerId: string, value: Value): void {
    const entries = entriesByState.get(state) ?? new Map<string, { value: Value }>();
    entries.set(ownerId, { value });
    entriesByState.set(state, entries);
  }

  function getValue(state: ProviderState, ownerId: string): Value {
    const entry = entriesByState.get(state)?.get(ownerId);
    if (entry) {
      return entry.value;
    }
    const value = createInitialValue(ownerId, state);
    setValue(state, ownerId, value);
    return value;
  }

  return { get: getValue, set: setValue };
}

/** Declares one value for the whole server, created on first read. */
export function defineSingleton<Value>(
  createInitialValue: (state: ProviderState) => Value,
): Singleton<Value> {
  const collection = defineCollection((_ownerId, state) => createInitialValue(state));
  return {
    get: state => collection.get(state, 'server'),
    set: (state, value) => collection.set(state, 'server', value),
  };
}
