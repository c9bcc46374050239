import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { waitingRooms } from '../../../dev/server/routes/traffic/waitingRoomFixtures';
import {
  buildQueueAllConfirmation,
  buildSuspensionConfirmation,
} from '../../../src/catalog/traffic/waitingRooms/changes';
import {
  createNewRoomValues,
  createRoomFormSchema,
} from '../../../src/catalog/traffic/waitingRooms/formValues';
import { executeChange } from '../../../src/store/changes/executeChange';
import { confirmAction } from '../../support/changeInteractions';
import { getWriteRequests } from '../../support/fakeProvider';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';

const ROOMS_PATH = `/zones/${ZONE_IDS.business}/waiting_rooms`;
const BUSINESS_SESSION = { tokenName: 'agency', zoneId: ZONE_IDS.business } as const;
const REQUIRED_FIELDS = {
  name: 'conference-tickets',
  host: 'docs.example',
  total_active_users: 1500,
  new_users_per_minute: 300,
};

export function describeWaitingRooms(provider) {
  const getTicketRoom = () => waitingRooms.get(provider.state, ZONE_IDS.business)[0];
  const renderItem = () => renderWorkspaceItem(provider, 'waiting-rooms', BUSINESS_SESSION);

  describe('waiting-rooms', () => {
    test('shows the queue and the occupancy of a busy room', async () => {
      await renderItem();

      await press(/conference-tickets/);

      expect(await screen.findByText('1,840')).toBeOnTheScreen();
      expect(screen.getByText('1,500 of 1,500')).toBeOnTheScreen();
      expect(screen.getByText('Queueing')).toBeOnTheScreen();
    });

    test('creates a room from a pasted URL', async () => {
      await renderItem();
      await press('Add room');
      await fill('Page', 'https://shop.docs.example/drop?utm_source=mail');
      await fill('Name', 'spring drop');
      await press('Next');
      await fill('Visitors at once', '2,000');
      await press('Review');

      await press('Save room');

      await screen.findByText('Waiting room saved');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: ROOMS_PATH,
          body: {
            name: 'spring-drop',
            host: 'shop.docs.example',
            path: '/drop',
            description: '',
            total_active_users: 2000,
            new_users_per_minute: 500,
            session_duration: 5,
          },
        },
      ]);
    });

    test('keeps a remote edit and unlisted fields when a limit changes', async () => {
      await renderItem();
      await press(/conference-tickets/);
      await press('Edit room');
      await press('Next');
      await fill('Visitors at once', '4000');
      await press('Review');
      getTicketRoom().description = 'Edited elsewhere';

      await press('Save room');

      await screen.findByText('No queue');
      expect(getTicketRoom().default_template_language).toBe('de-DE');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'PATCH',
          path: `${ROOMS_PATH}/${getTicketRoom().id}`,
          body: {
            ...REQUIRED_FIELDS,
            path: '/tickets',
            description: 'Edited elsewhere',
            total_active_users: 4000,
            session_duration: 10,
          },
        },
      ]);
    });

    test.each([
      ['queue_all', true, buildQueueAllConfirmation],
      ['queue_all', false, buildQueueAllConfirmation],
      ['suspended', true, buildSuspensionConfirmation],
      ['suspended', false, buildSuspensionConfirmation],
    ])('sets %s to %j with the required fields', async (flagName, value, buildConfirmation) => {
      const { store, scope } = await createSession(provider, BUSINESS_SESSION);
      const room = Object.assign(getTicketRoom(), { [flagName]: !value });

      await store.dispatch(executeChange(buildConfirmation(scope, room).change));

      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'PATCH',
          path: `${ROOMS_PATH}/${room.id}`,
          body: { ...REQUIRED_FIELDS, [flagName]: value },
        },
      ]);
    });

    test('deletes a room after naming it', async () => {
      const { id } = getTicketRoom();
      await renderItem();
      await press(/conference-tickets/);

      await confirmAction('Delete room', 'Delete conference-tickets?');

      await screen.findByText('3 rooms');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'DELETE', path: `${ROOMS_PATH}/${id}` },
      ]);
    });

    test.each([
      ['maxActiveCount', '199', /from 200/],
      ['admissionsPerMinute', '1001', /can’t be more than/],
      ['sessionMinutes', '31', /from 1 to 30/],
      ['address', 'docs.example/shop/*', /without \*/],
    ])('rejects the %s %j', (fieldName, text, messagePattern) => {
      const values = { ...createNewRoomValues('docs.example'), name: 'sale', [fieldName]: text };

      const { error } = createRoomFormSchema('docs.example').safeParse(values);

      expect(error.issues[0]).toMatchObject({
        path: [fieldName],
        message: expect.stringMatching(messagePattern),
      });
    });
  });
}
