import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import { toAccountScope, type ZoneScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useOptionalProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { WorkerRoute } from '../../../services/provider/workerRoutes';
import {
  definePage,
  DeleteResourceRow,
  DetailPage,
  useDetailQuery,
  useOpenPage,
} from '../../shared';
import { workersQuery } from '../shared/workerQueries';
import { workerDetailPage } from '../workers/WorkerDetail';
import { buildWorkerRouteDeletion } from './changes';
import { formatRouteEffect, getRouteStatus } from './presentation';
import { workerRouteQuery } from './queries';
import { workerRouteFormPage } from './WorkerRouteForm';

const t = getTranslator('workerRoutes');
const tCommon = getTranslator('common');

function WorkerRouteDetail({ scope, row }: { scope: ZoneScope; row: WorkerRoute }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const accountScope = toAccountScope(scope);
  const query = useDetailQuery(workerRouteQuery, { ...scope, routeId: row.id }, row);
  const route = query.data;
  const worker = useOptionalProviderQuery(workersQuery, accountScope).data?.find(
    ({ name }) => name === route.script,
  );
  return (
    <DetailPage
      title={t('detailTitle')}
      scope={scope}
      query={query}
      mainAction={{
        label: t('edit'),
        permission: 'workersRoutes.edit',
        onPress: () => openPage(workerRouteFormPage, { scope, route }),
      }}
    >
      <ResourceHeading
        icon={RouteIcon}
        title={route.pattern}
        status={getRouteStatus(route)}
        explanation={formatRouteEffect(route)}
        explanationTone="accent"
      />
      <Section title={tCommon('details')} footnote={t('dnsNote')}>
        <RowGroup>
          <ValueRow
            label={t('fields.worker')}
            value={route.script || t('noWorker')}
            onPress={
              worker &&
              (() => openPage(workerDetailPage, { scope: accountScope, workerName: worker.name }))
            }
          />
          <ValueRow
            label={t('fields.pattern')}
            value={route.pattern}
            isMonospace
            onCopy={copyToClipboard}
          />
          <ValueRow label={t('fields.id')} value={route.id} isMonospace onCopy={copyToClipboard} />
        </RowGroup>
      </Section>
      <ChangeSection>
        <DeleteResourceRow
          confirmLabel={t('remove.action')}
          title={t('remove.title', { pattern: route.pattern })}
          message={t('remove.message')}
          change={buildWorkerRouteDeletion(scope, route)}
          successMessage={t('remove.done')}
        />
      </ChangeSection>
    </DetailPage>
  );
}

export const workerRouteDetailPage = definePage('workerRouteDetail', WorkerRouteDetail);
