import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/format';
import { definePage, DeleteResourceRow, ResourceDetail, useOpenPage } from '../../shared';
import type { WorkerPageProps } from '../shared/workerQueries';
import { buildScheduleChange } from './changes';
import { NextRuns } from './NextRuns';
import { formatCron } from './presentation';
import { workerSchedulesQuery } from './queries';
import { scheduleFormPage } from './ScheduleForm';

const t = getTranslator('workerSchedules');
const tCommon = getTranslator('common');

interface ScheduleDetailProps extends WorkerPageProps {
  initialCron: string;
  /** A schedule has no id. After an edit, it is the one whose expression is not among these. */
  knownCrons: string[];
}

function ScheduleDetail({
  scope,
  workerName,
  initialCron,
  knownCrons,
}: ScheduleDetailProps): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  useScreenTitle(t('detailTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(workerSchedulesQuery, { ...scope, workerName })}
      selectResource={schedules =>
        schedules.find(({ cron }) => cron === initialCron) ??
        schedules.find(({ cron }) => !knownCrons.includes(cron))
      }
      getMainAction={({ cron }) => ({
        label: t('edit'),
        permission: 'workersScripts.edit',
        onPress: () => openPage(scheduleFormPage, { scope, workerName, cron }),
      })}
    >
      {({ cron, modified_on }) => (
        <>
          <ResourceHeading
            icon={CalendarClock}
            title={formatCron(cron)}
            status={{ label: t('active'), tone: 'success' }}
            caption={workerName}
          />
          <NextRuns cron={cron} />
          <Section title={tCommon('details')} footnote={t('wranglerNote')}>
            <RowGroup>
              <ValueRow
                label={t('fields.expression')}
                value={cron}
                isMonospace
                onCopy={copyToClipboard}
              />
              <ValueRow label={tCommon('lastChanged')} value={formatRelativeTime(modified_on)} />
            </RowGroup>
          </Section>
          <ChangeSection>
            <DeleteResourceRow
              confirmLabel={t('remove.action')}
              title={t('remove.title', { workerName })}
              message={t('remove.message', { schedule: formatCron(cron) })}
              change={buildScheduleChange(scope, { workerName, before: cron })}
              successMessage={t('remove.done')}
            />
          </ChangeSection>
        </>
      )}
    </ResourceDetail>
  );
}

export const scheduleDetailPage = definePage('workerScheduleDetail', ScheduleDetail);
