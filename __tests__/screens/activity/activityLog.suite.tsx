import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { simulateResume } from '../../../dev/controls/devSwitches';
import { ACCOUNT_IDS } from '../../../dev/server/fixtureIds';
import { createAgencySession, loadSampleActivity, parseReport } from '../../support/activity';
import { fill, press, select, waitForSheetToClose } from '../../support/interactions';
import { renderRoute } from '../../support/render';
import { createSession } from '../../support/testStore';

export function describeActivityLog(provider) {
  async function renderLog(entryCount, openSession = createSession) {
    const session = await openSession(provider);
    session.services.clock.advance(new Date().setHours(3, 0) - Date.now());
    await loadSampleActivity(session, entryCount);
    renderRoute(session, 'ActivityLog');
    return session;
  }

  describe('the activity log', () => {
    test('groups entries by day and states how many it keeps', async () => {
      await renderLog(4);
      await screen.findByText('Today');

      expect(
        screen.getAllByText(/^(Today|Yesterday|Add CNAME|Undo:)/).map(text => text.props.children),
      ).toEqual(['Today', 'Add CNAME www', 'Yesterday', 'Undo: Turn on development mode']);
      expect(screen.getByText(/keeps the newest 10,000 changes/)).toBeOnTheScreen();
    });

    test('renames the days after a resume on the next day', async () => {
      const { services } = await renderLog(1);
      await screen.findByText('Today');
      simulateResume(services, millisecondsInDay);

      expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
    });

    test('shows only failures after one tap', async () => {
      await renderLog(3);
      await press('Failed', 'radio');

      expect(screen.getByText('Add CNAME www')).toBeOnTheScreen();
      expect(screen.queryByText('Purge 3 URLs')).toBeNull();
    });

    test('finds a purge by one of its URLs', async () => {
      await renderLog(3);
      await fill('Search activity', '/pricing');

      await waitFor(() => expect(screen.queryByText('Add CNAME www')).toBeNull());
      expect(screen.getByText('Purge 3 URLs')).toBeOnTheScreen();
    });

    test('mounts only the visible rows of 10,000 entries', async () => {
      await renderLog(10_000);

      expect((await screen.findAllByText(/^example\.com/)).length).toBeLessThan(40);
    });

    test('offers a retry when the storage is unreadable', async () => {
      const session = await createSession(provider);
      await session.close();
      session.services.keyValueStorage.fault.set('read');
      renderRoute(session, 'ActivityLog');
      await screen.findByText('Couldn’t read your activity');
      session.services.keyValueStorage.fault.set('none');
      await press('Retry');

      expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
    });
  });

  describe('export', () => {
    test('holds only the chosen account', async () => {
      const { services } = await renderLog(45, createAgencySession);
      await press('Export');
      await select('Account', 'Example Retail');
      await press('Share CSV');
      await screen.findByText('Report exported');

      expect(
        parseReport(services.fileSharing.sharedFiles.get()[0]).map(row => row['Account ID']),
      ).toEqual(Array(6).fill(ACCOUNT_IDS.retail));
    });

    test('starts from the connection that the log is filtered by', async () => {
      await renderLog(45, createAgencySession);
      await press('Filter');
      await press(/^Connection, /);
      await press('Production', 'radio');
      await press('Show 3 changes');
      await waitForSheetToClose();
      await press('Export');

      expect(await screen.findByLabelText('Connection, Production')).toBeOnTheScreen();
    });

    test('is disabled when nothing matches', async () => {
      await renderLog(0);
      await press('Export');

      expect(await screen.findByRole('button', { name: 'Share CSV' })).toBeDisabled();
    });

    test('can be repeated on the free plan after a failure', async () => {
      const { services } = await renderLog(1);
      services.fileSharing.outcome.set('failed');
      await press('Export');
      await press('Share CSV');
      await screen.findByText('Couldn’t share the report');
      services.fileSharing.outcome.set('shared');
      await press('Share CSV');

      expect(await screen.findByText('Report exported')).toBeOnTheScreen();
    });
  });
}
