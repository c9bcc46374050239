/** No ad network is integrated; see docs/release.md. */
export function AdSlot(): null {
  return null;
}
