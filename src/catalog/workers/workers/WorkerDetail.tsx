import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Code from 'lucide-react-native/icons/code';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import { useAppSelector, useCopyToClipboard, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate, formatList } from '../../../i18n/format';
import {
  definePage,
  DeleteResourceRow,
  DetailPage,
  useDetailQuery,
  useOpenPage,
  WebLinkRow,
} from '../../shared';
import { workerDeploymentListPage } from '../deployments/WorkerDeploymentList';
import { workerSchedulesQuery } from '../schedules/queries';
import { scheduleListPage } from '../schedules/ScheduleList';
import { workerSecretsQuery } from '../secrets/queries';
import { secretListPage } from '../secrets/SecretList';
import { formatDeploymentTime, getWorkerStatus } from '../shared/WorkerPicker';
import { workerQuery, workersQuery, type WorkerPageProps } from '../shared/workerQueries';
import { buildWorkerDeletion } from './changes';
import { describeSettings, toFormValues } from './formValues';
import { explainWorkerStatus, getWorkerAddresses, getWorkerDependents } from './presentation';
import { workerFormPage } from './WorkerForm';

const t = getTranslator('workers');
const tCommon = getTranslator('common');

const tSchedules = getTranslator('workerSchedules');
const tSecrets = getTranslator('workerSecrets');

function WorkerDetail({ scope, workerName }: WorkerPageProps): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const target = { ...scope, workerName };
  const row = useAppSelector(state =>
    workersQuery.selectSnapshot(state, scope)?.data.find(({ name }) => name === workerName),
  );
  const query = useDetailQuery(workerQuery, target, row ?? { id: '', name: workerName });
  const schedules = useProviderQuery(workerSchedulesQuery, target);
  const secrets = useProviderQuery(workerSecretsQuery, target);
  const worker = query.data;
  const addresses = getWorkerAddresses(worker);
  const dependents = getWorkerDependents(worker);
  const hostnames = (worker.references?.domains ?? []).map(({ hostname }) => hostname);
  const referenceNames = [...new Set([...hostnames, ...dependents.map(({ name }) => name)])];

  return (
    <DetailPage
      title={t('detailTitle')}
      scope={scope}
      query={query}
      otherQueries={[schedules, secrets]}
      mainAction={{
        label: t('edit'),
        permission: 'workersScripts.edit',
        onPress: () => openPage(workerFormPage, { scope, worker }),
      }}
    >
      <ResourceHeading
        icon={Code}
        title={workerName}
        status={getWorkerStatus(worker)}
        caption={formatDeploymentTime(worker)}
        explanation={explainWorkerStatus(worker)}
      />
      <RowGroup>
        <ListRow
          icon={History}
          title={t('links.deployments')}
          subtitle={t('links.deploymentsHint')}
          onPress={() => openPage(workerDeploymentListPage, { scope, workerName })}
        />
        <ListRow
          icon={CalendarClock}
          title={t('links.schedules')}
          subtitle={
            schedules.data?.length
              ? tSchedules('summary', { count: schedules.data.length })
              : tSchedules('description')
          }
          onPress={() => openPage(scheduleListPage, { scope, workerName })}
        />
        <ListRow
          icon={KeyRound}
          title={t('links.secrets')}
          subtitle={
            secrets.data?.length
              ? tSecrets('summary', { count: secrets.data.length })
              : tSecrets('description')
          }
          onPress={() => openPage(secretListPage, { scope, workerName })}
        />
      </RowGroup>
      {addresses.length > 0 && (
        <Section title={t('addresses')}>
          <RowGroup>
            {addresses.map(({ name, description }) => (
              <WebLinkRow key={name} address={name} subtitle={description} />
            ))}
          </RowGroup>
        </Section>
      )}
      {dependents.length > 0 && (
        <Section title={t('usedBy')}>
          <RowGroup>
            {dependents.map(({ name, description }, index) => (
              <ListRow key={index} title={name} subtitle={description} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('settings')}>
        <RowGroup>
          {describeSettings(toFormValues(worker)).map(({ label, value }) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </RowGroup>
      </Section>
      <Section title={tCommon('details')}>
        <RowGroup>
          <ValueRow label={t('fields.tags')} value={worker.tags?.join(', ')} />
          <ValueRow label={tCommon('created')} value={formatDate(worker.created_on)} />
          <ValueRow label={t('fields.id')} value={worker.id} isMonospace onCopy={copyToClipboard} />
        </RowGroup>
      </Section>
      <ChangeSection>
        <DeleteResourceRow
          confirmLabel={t('remove.action')}
          title={t('remove.title', { name: workerName })}
          message={t('remove.message')}
          warning={
            referenceNames.length > 0
              ? t('remove.references', { names: formatList(referenceNames) })
              : undefined
          }
          typedName={workerName}
          change={buildWorkerDeletion(scope, workerName)}
          successMessage={t('remove.done')}
        />
      </ChangeSection>
    </DetailPage>
  );
}

export const workerDetailPage = definePage('workerDetail', WorkerDetail);
