import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { getTranslator } from '../../../i18n';
import type { AccountItem } from '../../shared';
import { WorkerPicker } from '../shared/WorkerPicker';
import { WORKER_ITEM_BASE } from '../shared/workerQueries';
import { workerScheduleUndo } from './changes';
import { scheduleDetailPage } from './ScheduleDetail';
import { scheduleFormPage } from './ScheduleForm';
import { scheduleListPage } from './ScheduleList';

const t = getTranslator('workerSchedules');

const tWorkers = getTranslator('workers');

export const workerSchedulesItem: AccountItem = {
  ...WORKER_ITEM_BASE,
  key: 'worker-cron-triggers',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: CalendarClock,
  Screen: ({ scope }) => (
    <WorkerPicker scope={scope} page={scheduleListPage} prompt={tWorkers('choose')} />
  ),
  pages: [scheduleListPage, scheduleDetailPage, scheduleFormPage],
  undoHandlers: [workerScheduleUndo],
};
