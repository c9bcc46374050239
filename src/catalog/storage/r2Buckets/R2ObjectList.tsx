import FileIcon from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';

import { ListRow, MessageState } from '../../../components';
import { toAccountScope } from '../../../core/scope/providerScope';
import { useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatBytes, formatNumber, formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { R2Object } from '../../../services/provider/r2Buckets';
import {
  definePage,
  PagedList,
  useOpenPage,
  usePagedQuery,
  type WorkspacePage,
} from '../../shared';
import { usePrefixSearch } from '../shared/usePrefixSearch';
import { r2ObjectsQuery, type BucketScope } from './queries';
import { getObjectBaseName, r2ObjectDetailPage } from './R2ObjectDetail';

const t = getTranslator('r2Buckets');

interface R2ObjectListProps {
  scope: BucketScope;
  /** Empty for the bucket's root, and otherwise ending in a slash. */
  parentPrefix: string;
}

const getObjectKey = (object: R2Object): string => object.key;

function R2ObjectList({ scope, parentPrefix }: R2ObjectListProps): ReactElement {
  const openPage = useOpenPage();
  const { prefix, searchField, noMatchState } = usePrefixSearch();
  useScreenTitle(getObjectBaseName(parentPrefix) || scope.bucketName);

  function renderRow(object: R2Object): ReactElement {
    const title = getObjectBaseName(object.key);
    return object.isPrefix ? (
      <ListRow
        icon={Folder}
        title={title}
        maxLineCount={2}
        onPress={() => openPage(r2ObjectListPage, { scope, parentPrefix: object.key })}
      />
    ) : (
      <ListRow
        icon={FileIcon}
        iconTone="neutral"
        title={title}
        subtitle={joinDetails(
          formatBytes(object.size ?? 0),
          formatRelativeTime(object.last_modified),
        )}
        maxLineCount={2}
        onPress={() => openPage(r2ObjectDetailPage, { scope, object })}
      />
    );
  }

  return (
    <PagedList
      scope={toAccountScope(scope)}
      query={usePagedQuery(
        r2ObjectsQuery,
        { ...scope, prefix: parentPrefix + prefix },
        getObjectKey,
      )}
      getSummary={count => t('files.summary', { count, itemCount: formatNumber(count) })}
      filter={searchField}
      renderRow={renderRow}
      emptyState={
        noMatchState ?? (
          <MessageState
            icon={Folder}
            title={t('files.emptyTitle')}
            message={t('files.emptyMessage')}
          />
        )
      }
    />
  );
}

export const r2ObjectListPage: WorkspacePage<R2ObjectListProps> = definePage(
  'r2ObjectList',
  R2ObjectList,
);
