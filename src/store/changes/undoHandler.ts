import isEqual from 'fast-deep-equal';

import type { UndoRecord } from '../../core/activity/activityEntry';
import { ProviderRequestError } from '../../core/errors/providerError';
import type { ProviderScope } from '../../core/scope/providerScope';
import type { Change } from './change';

export type UndoRequest = Pick<Change, 'permission' | 'action' | 'invalidates' | 'sendRequest'>;

export interface UndoHandler {
  kind: string;
  createRequest: (payload: unknown, scope: ProviderScope) => UndoRequest;
}

/**
 * Defines how a kind of change is reversed. `kind` and the shape of `Payload` are stored in the
 * activity log, so they must stay readable in later releases.
 */
export function defineUndoHandler<Payload>(
  kind: string,
  createRequest: (payload: Payload, scope: Required<ProviderScope>) => UndoRequest,
): UndoHandler & { createRecord: (payload: Payload) => UndoRecord } {
  return {
    kind,
    createRequest: createRequest as UndoHandler['createRequest'],
    createRecord: payload => ({ kind, payload }),
  };
}

/** Throws a `conflict` error when the resource has changed since `expected` was recorded. */
export function assertUnchanged(expected: unknown, actual: unknown): void {
  // A stored payload has been through JSON, which drops `undefined` properties.
  const normalizeJson = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));
  if (!isEqual(normalizeJson(expected), normalizeJson(actual))) {
    throw new ProviderRequestError({ kind: 'conflict' });
  }
}
