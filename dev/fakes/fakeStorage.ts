import type { KeyValueStorage, TokenStorage } from '../../src/services/appServices';
import { createObservable, type Observable } from './observable';

export const STORAGE_FAULTS = ['none', 'read', 'write'] as const;

type StorageFault = (typeof STORAGE_FAULTS)[number];

interface StorageControls {
  entries: Map<string, string>;
  fault: Observable<StorageFault>;
}

function createStorageControls(): StorageControls {
  return { entries: new Map(), fault: createObservable<StorageFault>('none') };
}

async function accessStorage<Result>(
  { fault }: StorageControls,
  access: 'read' | 'write',
  operation: () => Result,
): Promise<Result> {
  // Native storage never answers synchronously.
  await Promise.resolve();
  if (fault.get() === access) {
    throw new Error(`Injected storage ${access} fault`);
  }
  return operation();
}

export function createFakeKeyValueStorage(): KeyValueStorage & StorageControls {
  const controls = createStorageControls();
  const { entries } = controls;
  return {
    ...controls,
    getItem: key => accessStorage(controls, 'read', () => entries.get(key) ?? null),
    listKeys: () => accessStorage(controls, 'read', () => [...entries.keys()]),
    setItems: items =>
      accessStorage(controls, 'write', () =>
        Object.entries(items).forEach(([key, value]) => entries.set(key, value)),
      ),
    removeItems: keys =>
      accessStorage(controls, 'write', () => keys.forEach(key => entries.delete(key))),
  };
}

export function createFakeTokenStorage(): TokenStorage & StorageControls {
  const controls = createStorageControls();
  const { entries } = controls;
  return {
    ...controls,
    getToken: tokenRef => accessStorage(controls, 'read', () => entries.get(tokenRef) ?? null),
    listTokenRefs: () => accessStorage(controls, 'read', () => [...entries.keys()]),
    setToken: (tokenRef, token) =>
      accessStorage(controls, 'write', () => void entries.set(tokenRef, token)),
    deleteToken: tokenRef => accessStorage(controls, 'write', () => void entries.delete(tokenRef)),
  };
}
