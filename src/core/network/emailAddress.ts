import { normalizeIdentity, parsePastedValues } from '../access/pastedValues';

/** Accepts one address as typed or as copied from a mail client, and returns `null` otherwise. */
export function normalizeEmailAddress(text: string): string | null {
  const { values, invalidTokens } = parsePastedValues(text, normalizeIdentity);
  const [address] = values;
  const isSingleValue = address !== undefined && values.length === 1 && invalidTokens.length === 0;
  return isSingleValue && !address.startsWith('@') ? address : null;
}

/** Returns the local part of `text`, which may be a complete address in the zone `zoneName`. */
export function parseLocalPart(text: string, zoneName: string): string | null {
  const address = normalizeEmailAddress(text.includes('@') ? text : `${text.trim()}@${zoneName}`);
  const [localPart = null, domain] = address?.toLowerCase().split('@') ?? [];
  return domain === zoneName ? localPart : null;
}
