/** Returns an unused precedence directly before `target`, or `null` when there is none. */
export function findPrecedenceBefore(
  usedPrecedences: readonly number[],
  target: number,
): number | null {
  const lowerBound = Math.max(0, ...usedPrecedences.filter(precedence => precedence < target));
  const midpoint = Math.floor((lowerBound + target) / 2);
  return midpoint > lowerBound ? midpoint : null;
}
