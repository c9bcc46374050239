import { screen, waitFor } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import type { FakeProvider } from '../../../dev/server/startFakeProvider';
import { zones } from '../../../dev/server/state/zones';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { selectZone } from '../../../src/store/zones/zoneSelectors';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { completeAction, completeForm } from '../account/submission';

const ZONE_PATH = `/zones/${ZONE_IDS.exampleCom}`;

export function describeZones(provider: FakeProvider) {
  test('guides a pasted URL through the scan and the activation check', async () => {
    const { store, scope } = await renderWorkspaceItem(provider, 'create-zone');

    await press('Add domain');
    await fill('Domain', 'https://www.Bücher.example/shop');
    await completeForm('Add domain', 'Domain added');
    await screen.findByText(/Add the records first/);
    await press('Scan for records');
    await press(/^CNAME/, 'switch');
    await press(/^TXT/, 'switch');
    await completeAction('Add 2 records', 'Records added');
    await press('Check name servers now');
    await screen.findByText(/Cloudflare is checking/);

    const name = 'xn--bcher-kva.example';
    const { id } = zones.get(provider.state, scope.accountId).at(-1);
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: '/zones',
        body: { name, account: { id: scope.accountId }, type: 'full' },
      },
      { method: 'POST', path: `/zones/${id}/dns_records/scan/trigger` },
      {
        method: 'POST',
        path: `/zones/${id}/dns_records/scan/review`,
        body: {
          accepts: [
            { type: 'A', name, content: '203.0.113.40', ttl: 1, proxied: true },
            { type: 'MX', name, content: 'mx.mail.example', priority: 10, ttl: 1, proxied: false },
          ],
          rejects: [{ id: expect.any(String) }, { id: expect.any(String) }],
        },
      },
      { method: 'PUT', path: `/zones/${id}/activation_check` },
    ]);
    expect(selectZone(store.getState(), scope.connectionId, id).displayName).toBe('bücher.example');
  });

  test('reports a domain of the account at the field', async () => {
    await renderWorkspaceItem(provider, 'create-zone');

    await press('Add domain');
    await fill('Domain', 'WWW.example.com');

    expect(await screen.findByText('This domain is already in the account')).toBeOnTheScreen();
  });

  test('pauses and resumes with only the paused property', async () => {
    await renderWorkspaceItem(provider, 'zone-lifecycle');

    await completeAction('Pause Cloudflare', 'Cloudflare paused');
    await completeAction('Resume Cloudflare', 'Cloudflare resumed');

    expect(getWriteRequests(provider)).toEqual(
      [true, false].map(paused => ({ method: 'PATCH', path: ZONE_PATH, body: { paused } })),
    );
  });

  test('removes a zone after its name is typed, and offers no other zone', async () => {
    const { store, scope } = await renderWorkspaceItem(provider, 'zone-lifecycle');

    await press('Remove example.com');
    await screen.findByText(/site and its mail go offline/);
    expect(screen.getAllByRole('button', { name: 'Remove example.com' }).at(-1)).toBeDisabled();
    await fill('Type example.com to confirm', 'example.com');
    await press('Remove example.com');

    await screen.findByText('example.com removed');
    await waitFor(() =>
      expect(selectZone(store.getState(), scope.connectionId, scope.zoneId)).toBeUndefined(),
    );
    expect(getWriteRequests(provider)).toEqual([{ method: 'DELETE', path: ZONE_PATH }]);
    expect(screen.queryAllByText(/example\.(net|org)/)).toEqual([]);
  });
}
