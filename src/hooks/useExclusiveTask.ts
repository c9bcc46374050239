import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Resolves `null`, without calling `task`, while an earlier task is running. */
  runTask: <Result>(task: () => Promise<Result>) => Promise<Result | null>;
}

/** Runs one asynchronous task at a time, so that a double tap acts once. */
export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // A double tap delivers its second press before `isRunning` has rendered.
  const isLocked = useRef(false);

  return {
    isRunning,
    async runTask(task) {
      if (isLocked.current) {
        return null;
      }
      isLocked.current = true;
      setIsRunning(true);
      try {
        return await task();
      } finally {
        isLocked.current = false;
        setIsRunning(false);
      }
    },
  };
}
