import { useMemo, useState } from 'react';

import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  useAppDispatch,
  useExclusiveTask,
  useProviderQuery,
  useToast,
  type QueryResult,
} from '../../../hooks';
import { formatError } from '../../../i18n/describeError';
import type { SecurityEvent, SecurityEventPage } from '../../../services/provider/securityEvents';
import { securityEventsQuery } from './queries';

export type KeyedEvent = SecurityEvent & { key: string };

interface SecurityEvents {
  query: QueryResult<KeyedEvent[]>;
  isLoadingOlder: boolean;
  /** Absent once the whole range has loaded. */
  loadOlderEvents?: () => void;
}

/** Drops the events that overlapping pages repeat. An event has no id, so its content is its key. */
function mergePages(pages: readonly SecurityEventPage[]): KeyedEvent[] {
  const events = pages.flatMap(page => page.events);
  const eventsByKey = new Map(events.map(event => [JSON.stringify(event), event]));
  return [...eventsByKey].map(([key, event]) => ({ ...event, key }));
}

export function useSecurityEvents(scope: ZoneScope, rangeSeconds: number): SecurityEvents {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const { data: firstPage, ...query } = useProviderQuery(securityEventsQuery, {
    ...scope,
    rangeSeconds,
  });
  const [loadedPages, setLoadedPages] = useState<SecurityEventPage[]>([]);

  // Older pages continue one particular first page, so a refresh or another range discards them.
  const pages = useMemo(
    () => firstPage && (loadedPages[0] === firstPage ? loadedPages : [firstPage]),
    [firstPage, loadedPages],
  );
  const events = useMemo(() => pages && mergePages(pages), [pages]);
  const endTime = pages?.at(-1)?.nextEndTime;

  async function appendOlderPage(): Promise<void> {
    const { data, error } = await dispatch(
      securityEventsQuery.refetch({ ...scope, rangeSeconds, endTime }),
    );
    if (error) {
      showToast(formatError(error, query.permission), 'failure');
    } else if (pages && data) {
      setLoadedPages([...pages, data]);
    }
  }

  return {
    query: { ...query, data: events },
    isLoadingOlder: isRunning,
    loadOlderEvents: endTime === undefined ? undefined : () => void runTask(appendOlderPage),
  };
}
