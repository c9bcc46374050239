import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { loadActivity } from '../../src/store/activity/loadActivity';
import { openStore } from '../support/testStore';
import { activityPage, userData } from './storedDataVersion1.json';

/** Opens a store on the keys and the encoding of format version 1. */
async function openVersion1Data() {
  const services = createFakeServices('');
  services.billing.outcome.set('storeUnavailable');
  const encodedSlices = Object.entries(userData).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  await services.keyValueStorage.setItems({
    'persist:userData': '1',
    'chunk/0/persist:userData': JSON.stringify(Object.fromEntries(encodedSlices)),
    'activity/0': '1',
    'chunk/0/activity/0': JSON.stringify(activityPage),
  });
  return (await openStore(services)).store;
}

test('opens the user data of format version 1 whole', async () => {
  const store = await openVersion1Data();

  expect(store.getState()).toMatchObject(userData);
});

test('opens the activity log of format version 1 whole', async () => {
  const store = await openVersion1Data();

  await store.dispatch(loadActivity());

  expect(store.getState().activity.entries).toEqual(activityPage.entries);
});
