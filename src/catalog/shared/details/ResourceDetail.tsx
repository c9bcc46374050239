import { useState, type ReactElement, type ReactNode } from 'react';

import { Banner, DetailSkeleton, Screen } from '../../../components';
import {
  ErrorState,
  MissingPermissionNotice,
  QueryFallback,
  ScopedChangeButton,
  StatusBanners,
} from '../../../containers';
import type { ProviderScope } from '../../../core/scope/providerScope';
import { useRefresh, type QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { MainAction } from '../lists/ResourceList';
import { ScopeBar, useIsFirstItemScreen } from '../ScopeBar';

const t = getTranslator('errors');

interface ResourceDetailProps<Data, Resource> {
  scope: ProviderScope;
  /** Usually the list's query, so that the page opens at once from the row's data. */
  query: QueryResult<Data>;
  selectResource: (data: Data) => Resource | undefined;
  /** Other reads of the page, which pull to refresh repeats too. */
  otherQueries?: readonly QueryResult[];
  getMainAction?: (resource: Resource) => MainAction | undefined;
  children: (resource: Resource) => ReactNode;
}

/** The page of one resource, or of one group of settings, with refresh and every loading state. */
export function ResourceDetail<Data, Resource>({
  scope,
  query,
  selectResource,
  otherQueries = [],
  getMainAction,
  children,
}: ResourceDetailProps<Data, Resource>): ReactElement {
  const { data, fetchedAt } = query;
  const isFirstItemScreen = useIsFirstItemScreen();
  const refresh = useRefresh(scope, [query, ...otherQueries]);
  const currentResource = data === undefined ? undefined : selectResource(data);

  // A deleted resource stays on screen while its page closes.
  const [lastKnown, setLastKnown] = useState({ resource: currentResource, fetchedAt });
  if (currentResource !== undefined && lastKnown.fetchedAt !== fetchedAt) {
    setLastKnown({ resource: currentResource, fetchedAt });
  }
  const isMissing = data !== undefined && currentResource === undefined && !query.isFetching;
  const resource = data === undefined ? undefined : (currentResource ?? lastKnown.resource);
  const mainAction = resource === undefined || isMissing ? undefined : getMainAction?.(resource);

  function renderContent(): ReactNode {
    if (resource !== undefined) {
      return children(resource);
    }
    return isMissing ? (
      <ErrorState error={{ kind: 'notFound' }} />
    ) : (
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    );
  }

  return (
    <Screen
      onRefresh={refresh}
      footer={mainAction && <ScopedChangeButton scope={scope} {...mainAction} />}
    >
      {isFirstItemScreen && <ScopeBar scope={scope} />}
      <StatusBanners query={query} />
      {isMissing && resource !== undefined && (
        <Banner tone="neutral" message={t('notFound.title')} />
      )}
      {renderContent()}
      {mainAction && <MissingPermissionNotice scope={scope} permission={mainAction.permission} />}
    </Screen>
  );
}
