import { createHash } from 'node:crypto';

import type { ProviderState } from './providerState';

/** Returns the same 32-hex id for the same `seedParts`. For fixtures. */
export function deriveId(...seedParts: (string | number)[]): string {
  return createHash('sha256').update(seedParts.join('/')).digest('hex').slice(0, 32);
}

export function deriveUuid(...seedParts: (string | number)[]): string {
  return formatUuid(deriveId(...seedParts));
}

/** Returns the next 32-hex id of a sequence that restarts on reset. For created resources. */
export function generateId(state: ProviderState): string {
  state.generatedIdCount += 1;
  return deriveId('generated', state.generatedIdCount);
}

export function generateUuid(state: ProviderState): string {
  return formatUuid(generateId(state));
}

function formatUuid(hexId: string): string {
  return hexId.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-4$3-8$4-$5');
}
