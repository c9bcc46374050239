import { normalizeHostname } from '../network/hostname';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';

function normalizeName(name: string): string {
  return (
    normalizeHostname(name) ?? removeInvisibleCharacters(name).trim().normalize().toLowerCase()
  );
}

/** Ignores letter case and surrounding spaces, and accepts either spelling of an IDN. */
export function matchesTypedName(typedText: string, expectedName: string): boolean {
  return normalizeName(typedText) === normalizeName(expectedName);
}
