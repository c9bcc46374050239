const ROUND_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns a round maximum of at least `maxValue`, whose half is a whole number. */
export function getAxisMaximum(maxValue: number): number {
  const half = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const factor = ROUND_FACTORS.find(candidate => candidate * magnitude >= half) ?? 10;
  return 2 * Math.ceil(factor * magnitude);
}

/** Returns the evenly spaced points to label, including the first and the last. */
export function getTickIndexes(pointCount: number, intervalCount: number): number[] {
  const lastIndex = pointCount - 1;
  const step = Math.max(Math.round(lastIndex / intervalCount), 1);
  // A tick closer to the end than this would overlap the last label.
  const maxInnerIndex = lastIndex - 0.75 * step;
  return Array.from({ length: pointCount }, (_, index) => index).filter(
    index => index === lastIndex || (index % step === 0 && index <= maxInnerIndex),
  );
}
