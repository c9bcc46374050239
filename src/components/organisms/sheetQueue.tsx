import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';

interface SheetQueue {
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const SheetQueueContext = createContext<SheetQueue | null>(null);

/** While `true`, no sheet is drawn: a native modal would stay above the Lock Screen. */
export const SheetSuppressionContext = createContext(false);

/** Lets one sheet present at a time, because iOS cannot present a modal while another is closing. */
export function SheetQueueProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const queue = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
}

function useSheetQueue(): SheetQueue {
  const queue = use(SheetQueueContext);
  if (queue === null) {
    throw new Error('Sheet requires a SheetQueueProvider ancestor');
  }
  return queue;
}

export function useHasOpenSheet(): boolean {
  return useSheetQueue().sheetIds.length > 0;
}

/** Enqueues the calling sheet while `isQueued`, and returns whether it is at the front. */
export function useIsFirstInSheetQueue(isQueued: boolean): boolean {
  const sheetId = useId();
  const { sheetIds, setSheetIds } = useSheetQueue();
  useEffect(() => {
    if (!isQueued) {
      return undefined;
    }
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [isQueued, setSheetIds, sheetId]);
  return sheetIds[0] === sheetId;
}
