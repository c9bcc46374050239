import Braces from 'lucide-react-native/icons/braces';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import { useCopyToClipboard, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import type { CursorPage } from '../../../services/provider/cursorPage';
import type { KvKey } from '../../../services/provider/kvKeys';
import {
  definePage,
  DeleteResourceRow,
  DetailPage,
  useDetailQuery,
  useOpenPage,
} from '../../shared';
import { kvKeyListPage } from '../kvKeys/KvKeyList';
import { formatKeyCount } from '../kvKeys/presentation';
import { kvKeysQuery } from '../kvKeys/queries';
import { formatJurisdiction } from '../shared/placement';
import { buildNamespaceDeletion } from './changes';
import { kvNamespaceFormPage } from './KvNamespaceForm';
import type { KvNamespacePageProps } from './KvNamespacePicker';
import { kvNamespaceQuery } from './queries';

const t = getTranslator('kvNamespaces');
const tCommon = getTranslator('common');
const tStorage = getTranslator('storage');

function formatKeyTotal(firstPage: CursorPage<KvKey> | undefined): string {
  if (firstPage === undefined) {
    return t('keysHint');
  }
  const { items, nextCursor } = firstPage;
  return nextCursor === undefined
    ? formatKeyCount(items.length)
    : t('manyKeys', { keyCount: formatNumber(items.length) });
}

function KvNamespaceDetail({ scope, namespace: row }: KvNamespacePageProps): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const target = { ...scope, namespaceId: row.id };
  const query = useDetailQuery(kvNamespaceQuery, target, row);
  const keys = useProviderQuery(kvKeysQuery, { ...target, prefix: '' });
  const namespace = query.data;
  const name = namespace.title;
  return (
    <DetailPage
      title={t('detailTitle')}
      scope={scope}
      query={query}
      otherQueries={[keys]}
      mainAction={{
        label: t('rename'),
        permission: 'workersKv.edit',
        onPress: () => openPage(kvNamespaceFormPage, { scope, namespace }),
      }}
    >
      <ResourceHeading icon={Library} title={name} explanation={t('explanation')} />
      <RowGroup>
        <ListRow
          icon={Braces}
          title={t('keys')}
          subtitle={formatKeyTotal(keys.data)}
          onPress={() => openPage(kvKeyListPage, { scope, namespace })}
        />
      </RowGroup>
      <Section title={tCommon('details')}>
        <RowGroup>
          <ValueRow label={t('id')} value={namespace.id} isMonospace onCopy={copyToClipboard} />
          <ValueRow
            label={tStorage('jurisdiction')}
            value={formatJurisdiction(namespace.jurisdiction)}
          />
        </RowGroup>
      </Section>
      <ChangeSection>
        <DeleteResourceRow
          confirmLabel={t('remove.action')}
          title={t('remove.title', { name })}
          message={t('remove.message')}
          typedName={name}
          change={buildNamespaceDeletion(scope, namespace)}
          successMessage={t('remove.done')}
        />
      </ChangeSection>
    </DetailPage>
  );
}

export const kvNamespaceDetailPage = definePage('kvNamespaceDetail', KvNamespaceDetail);
