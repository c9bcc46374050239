import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';

import { useServices } from '../../hooks';

/** Returns the last local midnight, and renders again when the date changes. */
export function useStartOfToday(): number {
  const { appLifecycle, clock } = useServices();
  const [dayStart, setDayStart] = useState(() => startOfDay(clock.getTime()).getTime());

  useEffect(() => {
    const updateDayStart = (): void => setDayStart(startOfDay(clock.getTime()).getTime());
    // The extra second keeps a timer that fires early from reading the old date.
    const timer = setTimeout(updateDayStart, endOfDay(dayStart).getTime() - clock.getTime() + 1000);
    const unsubscribe = appLifecycle.subscribe(updateDayStart);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, dayStart]);

  return dayStart;
}
