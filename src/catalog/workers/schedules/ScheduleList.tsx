import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import { getNextRunTimes, parseCron } from '../../../core/workers/cronSchedule';
import { useProviderQuery, useScreenTitle, useServices } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { definePage, ListHeading, ResourceList, useOpenPage } from '../../shared';
import type { WorkerPageProps } from '../shared/workerQueries';
import { formatCron, formatTimeUntilRun } from './presentation';
import { workerSchedulesQuery } from './queries';
import { scheduleDetailPage } from './ScheduleDetail';
import { scheduleFormPage } from './ScheduleForm';

const t = getTranslator('workerSchedules');
const tWorkers = getTranslator('workers');

function formatNextRun(cron: string, currentTime: number): string {
  const schedule = parseCron(cron);
  const [runTime] = schedule ? getNextRunTimes(schedule, currentTime, 1) : [];
  return runTime === undefined
    ? t('sentences.unknown')
    : t('nextRun', { time: formatTimeUntilRun(runTime, currentTime) });
}

function ScheduleList({ scope, workerName }: WorkerPageProps): ReactElement {
  const openPage = useOpenPage();
  const { clock } = useServices();
  const query = useProviderQuery(workerSchedulesQuery, { ...scope, workerName });
  const knownCrons = (query.data ?? []).map(({ cron }) => cron);
  useScreenTitle(tWorkers('links.schedules'));
  return (
    <ResourceList
      scope={scope}
      header={<ListHeading>{workerName}</ListHeading>}
      query={query}
      getKey={({ cron }) => cron}
      getSummary={schedules => t('summary', { count: schedules.length })}
      getSearchText={({ cron }) => joinDetails(formatCron(cron), cron)}
      renderRow={({ cron }) => (
        <ListRow
          icon={CalendarClock}
          title={formatCron(cron)}
          subtitle={formatNextRun(cron, clock.getTime())}
          onPress={() =>
            openPage(scheduleDetailPage, { scope, workerName, initialCron: cron, knownCrons })
          }
        />
      )}
      emptyState={{ icon: CalendarClock, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'workersScripts.edit',
        onPress: () => openPage(scheduleFormPage, { scope, workerName }),
      }}
    />
  );
}

export const scheduleListPage = definePage('workerScheduleList', ScheduleList);
