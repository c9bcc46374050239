import type { ReactElement } from 'react';

import { Banner, ListSkeleton } from '../../../components';
import type { QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { describeError } from '../../../i18n/describeError';

const tCommon = getTranslator('common');

/** Takes the place of a page section while its read has no data. */
export function SectionFallback({ query }: { query: QueryResult }): ReactElement | null {
  if (query.data !== undefined) {
    return null;
  }
  return query.error ? (
    <Banner
      tone="warning"
      message={describeError(query.error, query.permission).title}
      action={{ label: tCommon('retry'), onPress: () => void query.refetch() }}
    />
  ) : (
    <ListSkeleton rowCount={2} />
  );
}
