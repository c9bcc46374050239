import { screen } from '@testing-library/react-native';

import { storedWorkers } from '../../../dev/server/routes/workers/workerFixtures';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { toFormValues } from '../../../src/catalog/workers/workers/formValues';
import { buildWorkerUpdate } from '../../../src/catalog/workers/workers/changes';
import { skipContractCheck } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { createSession } from '../../support/testStore';
import {
  confirmByTypingName,
  dispatchChange,
  getStudioItems,
  getWriteQueries,
  openItemPage,
  pressEach,
  STUDIO_PATH,
} from './support';

const WORKER_PATH = `${STUDIO_PATH}/workers/workers/booking-api`;

export function describeWorkers(provider) {
  const openWorker = (...names) => openItemPage(provider, 'workers', /booking-api/, ...names);
  const getStoredWorker = () => getStudioItems(provider, storedWorkers)[0].worker;

  test('opens a Worker from its row while its own read is unanswered', async () => {
    provider.injectFault({ type: 'serverError', pathPattern: 'booking-api' });

    await openWorker();

    expect(screen.getByText('It answers requests at book.example.com.')).toBeOnTheScreen();
  });

  test('shows a Worker whose optional fields are null', async () => {
    skipContractCheck();
    Object.assign(getStoredWorker(), {
      references: null,
      subdomain: null,
      observability: null,
      tags: null,
    });

    await openWorker();

    expect(screen.getByText(/^It has no address of its own/)).toBeOnTheScreen();
  });

  test.each([
    [/History and rollback/, 'Fix double bookings'],
    [/Schedules/, 'Every weekday at 09:00 UTC'],
    [/Secrets/, 'PAYMENTS_SECRET_KEY'],
  ])('links to %s', async (linkName, expectedText) => {
    await openWorker(linkName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('resends the fresh writable fields, unknown ones included', async () => {
    await openWorker('Change settings');
    const observability = { enabled: true, futureOption: 7 };
    Object.assign(getStoredWorker(), {
      observability,
      tags: ['remote'],
      tail_consumers: [{ name: 'tail' }],
    });

    await press('workers.dev address', 'switch');
    await pressEach('Next', 'Review', 'Save settings');

    await screen.findByText('Settings saved');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PATCH',
        path: WORKER_PATH,
        body: {
          name: 'booking-api',
          logpush: false,
          observability,
          subdomain: { enabled: true, previews_enabled: false },
          tags: ['remote'],
          tail_consumers: [{ name: 'tail' }],
        },
      },
    ]);
  });

  test('turns logs off at both levels and keeps their other options', async () => {
    const session = await createSession(provider);

    await dispatchChange(
      session,
      'workersScripts.edit',
      buildWorkerUpdate({ ...session.scope, workerName: 'booking-api' }, remoteValues => ({
        ...remoteValues,
        isLogging: false,
      })),
    );

    expect(getStoredWorker().observability).toEqual({
      enabled: false,
      head_sampling_rate: 1,
      logs: { enabled: false, head_sampling_rate: 1, invocation_logs: true },
    });
  });

  test('names the references of a Worker and deletes it without force', async () => {
    await openWorker('Delete Worker');

    expect(await screen.findByText('Still in use by book.example.com.')).toBeOnTheScreen();
    await confirmByTypingName('booking-api', 'Delete Worker');

    await screen.findByText('4 Workers');
    expect(getWriteRequests(provider)).toEqual([{ method: 'DELETE', path: WORKER_PATH }]);
    expect(getWriteQueries(provider)).toEqual([{}]);
  });

  test.each([
    [{ enabled: true, logs: { enabled: false } }, false],
    [{ enabled: false, logs: { enabled: true } }, true],
    [{ enabled: true }, true],
  ])('reads the observability %j as logging: %s', (observability, isLogging) => {
    expect(toFormValues({ observability }).isLogging).toBe(isLogging);
  });
}
