import { useCallback, useEffect, useState } from 'react';

// A scroll reveals rows one at a time. Waiting for it to settle lets them share one request.
const DEBOUNCE_MS = 200;

interface VisibleIndexes {
  visibleIndexes: readonly number[];
  onViewableItemsChanged: (event: { viewableItems: { index: number | null }[] }) => void;
}

/** Tracks the rows inside the viewport by index: FlashList reports no new item at the same index. */
export function useVisibleIndexes(): VisibleIndexes {
  const [reportedIndexes, setReportedIndexes] = useState<readonly number[]>([]);
  const [visibleIndexes, setVisibleIndexes] = useState(reportedIndexes);
  useEffect(() => {
    const timer = setTimeout(() => setVisibleIndexes(reportedIndexes), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [reportedIndexes]);
  return {
    visibleIndexes,
    onViewableItemsChanged: useCallback(
      ({ viewableItems }) => setReportedIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
      [],
    ),
  };
}
