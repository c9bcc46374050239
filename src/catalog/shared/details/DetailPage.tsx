import type { ReactElement, ReactNode } from 'react';

import type { ProviderScope } from '../../../core/scope/providerScope';
import { useScreenTitle, type QueryResult } from '../../../hooks';
import type { MainAction } from '../lists/ResourceList';
import { ResourceDetail } from './ResourceDetail';

interface DetailPageProps {
  title: string;
  scope: ProviderScope;
  /** The result of `useDetailQuery`. */
  query: QueryResult<object>;
  otherQueries?: readonly QueryResult[];
  mainAction?: MainAction;
  children: ReactNode;
}

/** The page of a resource that has a read operation of its own. */
export function DetailPage({
  title,
  query,
  mainAction,
  children,
  ...detailProps
}: DetailPageProps): ReactElement {
  useScreenTitle(title);
  const isDeleted = query.error?.kind === 'notFound';
  return (
    <ResourceDetail
      {...detailProps}
      query={isDeleted ? { ...query, error: undefined } : query}
      selectResource={resource => (isDeleted ? undefined : resource)}
      getMainAction={() => mainAction}
    >
      {() => children}
    </ResourceDetail>
  );
}
