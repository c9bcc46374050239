import { useEffect, useReducer } from 'react';

import { useServices, type QueryResult } from '../../hooks';
import type { ZoneSetting } from '../../services/provider/zoneSettings';

const COUNTDOWN_INTERVAL_MS = 20_000;

interface SettingValue {
  value: string | undefined;
  /** Present while a setting that expires, such as development mode, is on. */
  remainingSeconds?: number;
}

/** Returns the current value of a setting. One that expires counts down, and then reads `off`. */
export function useSettingValue({ data, fetchedAt = 0 }: QueryResult<ZoneSetting>): SettingValue {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = typeof data?.value === 'string' ? data.value : undefined;
  const reportedSeconds = (value === 'on' && data?.time_remaining) || 0;
  const remainingSeconds = reportedSeconds - (clock.getTime() - fetchedAt) / 1000;
  const isCountingDown = reportedSeconds > 0 && remainingSeconds > 0;

  useEffect(() => {
    if (!isCountingDown) {
      return undefined;
    }
    const timer = setInterval(requestRender, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCountingDown]);

  if (isCountingDown) {
    return { value, remainingSeconds };
  }
  return { value: reportedSeconds === 0 ? value : 'off' };
}
