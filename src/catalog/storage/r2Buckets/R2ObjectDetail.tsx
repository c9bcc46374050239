import FileIcon from 'lucide-react-native/icons/file';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Screen, Section, ValueRow } from '../../../components';
import { useCopyToClipboard, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatBytes, formatDateTime, joinDetails } from '../../../i18n/format';
import type { R2Object } from '../../../services/provider/r2Buckets';
import { definePage } from '../../shared';
import { formatStorageClass } from './presentation';
import type { BucketScope } from './queries';

const t = getTranslator('r2Buckets');
const tCommon = getTranslator('common');

/** Returns the last segment of `key`, without the slash that ends a prefix. */
export function getObjectBaseName(key: string): string {
  return /([^/]+)\/?$/.exec(key)?.[1] ?? key;
}

function R2ObjectDetail({ scope, object }: { scope: BucketScope; object: R2Object }): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  useScreenTitle(t('files.detailTitle'));
  return (
    <Screen>
      <ResourceHeading
        icon={FileIcon}
        title={getObjectBaseName(object.key)}
        caption={joinDetails(formatBytes(object.size ?? 0), scope.bucketName)}
      />
      <Section title={tCommon('details')}>
        <RowGroup>
          <ValueRow
            label={t('files.key')}
            value={object.key}
            isMonospace
            onCopy={copyToClipboard}
          />
          <ValueRow label={tCommon('lastChanged')} value={formatDateTime(object.last_modified)} />
          <ValueRow label={t('storageClass')} value={formatStorageClass(object.storage_class)} />
          <ValueRow
            label={t('files.contentType')}
            value={object.http_metadata?.contentType}
            isMonospace
          />
          <ValueRow
            label={t('files.cacheControl')}
            value={object.http_metadata?.cacheControl}
            isMonospace
          />
          <ValueRow
            label={t('files.etag')}
            value={object.etag}
            isMonospace
            onCopy={copyToClipboard}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

export const r2ObjectDetailPage = definePage('r2ObjectDetail', R2ObjectDetail);
