import { use } from 'react';

import { ItemKeyContext } from '../context/ItemKeyContext';
import type { Change, ChangeOutcome } from '../store/changes/change';
import { executeChange } from '../store/changes/executeChange';
import { useExclusiveTask } from './useExclusiveTask';
import { useAppDispatch } from './useStore';

interface ChangeSender {
  isSending: boolean;
  /** Resolves `null`, and sends nothing, while an earlier change of this hook is in flight. */
  sendChange: <Result>(change: Change<Result>) => Promise<ChangeOutcome<Result> | null>;
}

export function useChange(): ChangeSender {
  const dispatch = useAppDispatch();
  const itemKey = use(ItemKeyContext);
  const { isRunning, runTask } = useExclusiveTask();
  return {
    isSending: isRunning,
    sendChange: change => runTask(() => dispatch(executeChange({ itemKey, ...change }))),
  };
}
