import { screen } from '@testing-library/react-native';

import { ruleLists } from '../../../dev/server/routes/networking/ruleListFixtures';
import { deriveId } from '../../../dev/server/state/ids';
import { getWriteRequests } from '../../support/fakeProvider';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { ACCOUNT_PATH, findFixture } from '../../support/accountItems';
import { confirmAction, submitForm } from '../../support/changeInteractions';

const LISTS_PATH = `${ACCOUNT_PATH}/rules/lists`;

export function describeIpLists(provider) {
  const getList = () => findFixture(provider, ruleLists, 'known_scrapers');

  async function openList() {
    const session = await renderWorkspaceItem(provider, 'ip-lists');
    await press(/^known_scrapers/);
    return session;
  }

  describe('ip-lists', () => {
    test('creates a list whose name rules can use, and shows only IP lists', async () => {
      await renderWorkspaceItem(provider, 'ip-lists');

      await press('Create list');
      await fill('Name', 'Payment Partners');
      await submitForm('Save list');

      await screen.findByText('3 lists');
      expect(screen.queryByText('old_shop_urls')).toBeNull();
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: LISTS_PATH,
          body: { kind: 'ip', name: 'payment_partners', description: '' },
        },
      ]);
    });

    test('names the line of a pasted entry that is invalid', async () => {
      const { services } = await openList();
      services.clipboard.setText('192.0.2.1\r\n\r\n192.0.2.300');

      await press('Add addresses');
      await press('Paste');

      expect(
        await screen.findByText('Line 3: “192.0.2.300” isn’t an IP address or range'),
      ).toBeOnTheScreen();
    });

    test('shows the progress of an addition, and logs it once it completes', async () => {
      const { services, getActivityEntries } = await openList();
      await screen.findByText('203.0.113.45');

      await press('Add addresses');
      await fill('IP addresses and ranges', '192.0.2.1, Crawler\n192.0.2.2 203.0.113.45');
      await submitForm('Add to list');

      await screen.findByText('Cloudflare is updating the list');
      expect(getActivityEntries()[0].result).toBe('pending');
      services.clock.advance(1000);
      await screen.findByText('7 addresses');
      expect(getActivityEntries()[0].result).toBe('success');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: `${LISTS_PATH}/${getList().id}/items`,
          body: [
            { ip: '192.0.2.1', comment: 'Crawler' },
            { ip: '192.0.2.2' },
            { ip: '203.0.113.45', comment: 'Price scraper' },
          ],
        },
      ]);
    });

    test('removes the selected address, and shows the progress', async () => {
      const { id } = getList().items[1];
      const { services } = await openList();

      await press('Remove addresses');
      await press('203.0.113.46', 'checkbox');
      await confirmAction('Remove 1 address', 'Remove 1 address from known_scrapers?');

      await screen.findByText('Cloudflare is updating the list');
      services.clock.advance(1000);
      await screen.findByText('4 addresses');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'DELETE',
          path: `${LISTS_PATH}/${getList().id}/items`,
          body: { items: [{ id }] },
        },
      ]);
    });

    test('follows the cursor of a long list, and mounts a bounded number of rows', async () => {
      const [template] = getList().items;
      getList().items = Array.from({ length: 1200 }, (_, index) => ({
        ...template,
        id: deriveId(index),
        ip: `2001:db8:${index}::/48`,
      }));
      await openList();

      await press('Show all');

      await screen.findByText('1,200 addresses');
      expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
    });
  });
}
