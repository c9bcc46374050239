import { screen } from '@testing-library/react-native';

import { storedWorkers } from '../../../dev/server/routes/workers/workerFixtures';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import {
  buildScheduleChange,
  workerScheduleUndo,
} from '../../../src/catalog/workers/schedules/changes';
import { formatCron } from '../../../src/catalog/workers/schedules/presentation';
import { executeChange } from '../../../src/store/changes/executeChange';
import { press } from '../../support/interactions';
import { createSession } from '../../support/testStore';
import { dispatchChange, getStudioItems, openItemPage, pressEach, STUDIO_PATH } from './support';

const SCHEDULES_PATH = `${STUDIO_PATH}/workers/scripts/mail-sender/schedules`;
const LAST_FRIDAY_CRON = '0 18 * * 6L';

export function describeWorkerSchedules(provider) {
  const openSchedules = (...names) =>
    openItemPage(provider, 'worker-cron-triggers', /mail-sender/, ...names);
  const getStoredWorker = () => getStudioItems(provider, storedWorkers)[2];
  const sendEdit = (session, edit) =>
    session.store.dispatch(
      executeChange(buildScheduleChange(session.scope, { workerName: 'mail-sender', ...edit })),
    );

  test.each([
    ['0 9 * * 2-6', 'Every weekday at 09:00 UTC'],
    ['0 9 * * mon-fri', 'Every weekday at 09:00 UTC'],
    ['5 17 * * 1', 'Every Sunday at 17:05 UTC'],
    ['* * * * *', 'Every minute'],
    ['15 */6 * * *', 'Every 6 hours from 00:15 UTC'],
    ['30 2 1 * *', 'Day 1 of every month at 02:30 UTC'],
    [LAST_FRIDAY_CRON, 'At 18:00, on the last Friday of the month (UTC)'],
    ['not cron', 'Custom schedule'],
  ])('reads %s as "%s"', (cron, expectedText) => {
    expect(formatCron(cron)).toBe(expectedText);
  });

  test('adds a weekday schedule to the fresh list without typing cron', async () => {
    await openSchedules('Add schedule', 'Next');
    getStoredWorker().schedules.push({ cron: '0 0 * * *', futureOption: true });

    await press('Weekdays', 'radio');
    await pressEach('Review', 'Save schedule');

    await screen.findByText('3 schedules');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: SCHEDULES_PATH,
        body: [
          { cron: LAST_FRIDAY_CRON },
          { cron: '0 0 * * *', futureOption: true },
          { cron: '0 9 * * 2-6' },
        ],
      },
    ]);
  });

  test('keeps showing a schedule after its expression is edited', async () => {
    await openSchedules(/last Friday/, 'Change schedule');

    await press('Monthly', 'radio');
    await pressEach('Next', 'Review', 'Save schedule');

    expect(
      await screen.findByRole('heading', { name: 'Day 1 of every month at 09:00 UTC' }),
    ).toBeOnTheScreen();
    expect(getWriteRequests(provider)).toEqual([
      { method: 'PUT', path: SCHEDULES_PATH, body: [{ cron: '0 9 1 * *' }] },
    ]);
  });

  test('deletes the last schedule with an empty list, and undoes that', async () => {
    const session = await createSession(provider);

    await sendEdit(session, { before: LAST_FRIDAY_CRON });
    await dispatchChange(session, 'workersScripts.edit', {
      summary: 'Undo',
      ...workerScheduleUndo.createRequest(
        session.getActivityEntries()[0].undo.payload,
        session.scope,
      ),
    });

    expect(getWriteRequests(provider).map(request => request.body)).toEqual([
      [],
      [{ cron: LAST_FRIDAY_CRON }],
    ]);
  });

  test.each([
    ['a duplicate', { after: '0 18 * * 6l' }, 'rejected'],
    [
      'an edit of a remotely removed schedule',
      { before: '1 1 * * *', after: '2 2 * * *' },
      'conflict',
    ],
  ])('sends nothing for %s', async (_description, edit, expectedKind) => {
    const outcome = await sendEdit(await createSession(provider), edit);

    expect(outcome.error.kind).toBe(expectedKind);
    expect(getWriteRequests(provider)).toEqual([]);
  });
}
