import { screen } from '@testing-library/react-native';

import { storedQueues } from '../../../dev/server/routes/storage/queueFixtures';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { buildQueueConfirmation } from '../../../src/catalog/storage/queues/changes';
import { executeChange } from '../../../src/store/changes/executeChange';
import { fill, press } from '../../support/interactions';
import { createSession } from '../../support/testStore';
import {
  confirmByTypingName,
  getStudioItems,
  openItemPage,
  pressEach,
  STUDIO_PATH,
} from '../workers/support';

export function describeQueues(provider) {
  const openQueues = (...names) => openItemPage(provider, 'queues', ...names);
  const getStored = index => getStudioItems(provider, storedQueues)[index].queue;
  const getPath = queue => `${STUDIO_PATH}/queues/${queue.queue_id}`;

  test('shows the backlog of a paused queue, and resumes it', async () => {
    await openQueues(/thumbnail-jobs/);
    expect(await screen.findByText('4.8K')).toBeOnTheScreen();

    await press('Resume delivery');
    await screen.findByText('Resume thumbnail-jobs?');
    await press('Resume delivery');

    await screen.findByText('Delivering');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PATCH',
        path: getPath(getStored(1)),
        body: { settings: { delivery_paused: false } },
      },
    ]);
  });

  test('creates a queue', async () => {
    await openQueues('Create queue');

    await fill('Name', 'invoices');
    await pressEach('Next', 'Review', 'Save queue');

    await screen.findByText('4 queues');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: `${STUDIO_PATH}/queues`,
        body: {
          queue_name: 'invoices',
          settings: { delivery_delay: 0, message_retention_period: 86_400 },
        },
      },
    ]);
  });

  test('keeps a remote pause and unknown settings when the delay is edited', async () => {
    await openQueues(/booking-emails/, 'Change timing');
    Object.assign(getStored(0).settings, { delivery_paused: true, futureOption: 1 });

    await press('5 minutes', 'radio');
    await pressEach('Review', 'Save queue');

    await screen.findByText('Queue saved');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PATCH',
        path: getPath(getStored(0)),
        body: {
          settings: {
            delivery_delay: 300,
            delivery_paused: true,
            message_retention_period: 345_600,
            futureOption: 1,
          },
        },
      },
    ]);
  });

  test('purges once the name is typed, and shows the purge as running', async () => {
    await openQueues(/thumbnail-jobs/, 'Empty queue');

    await confirmByTypingName('thumbnail-jobs', 'Empty queue');

    expect(await screen.findByText(/^The queue is being emptied/)).toBeOnTheScreen();
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: `${getPath(getStored(1))}/purge`,
        body: { delete_messages_permanently: true },
      },
    ]);
  });

  test.each([
    ['pause', { method: 'PATCH', body: { settings: { delivery_paused: true } } }],
    ['remove', { method: 'DELETE' }],
  ])('sends the request of %s', async (operationName, expectedRequest) => {
    const { store, scope } = await createSession(provider);
    const queue = getStored(2);

    await store.dispatch(executeChange(buildQueueConfirmation(scope, queue, operationName).change));

    expect(getWriteRequests(provider)).toEqual([{ ...expectedRequest, path: getPath(queue) }]);
  });
}
