import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { TUNNEL_IDS, tunnels } from '../../../dev/server/routes/networking/tunnelFixtures';
import { getWriteRequests, skipContractCheck } from '../../support/fakeProvider';
import { fill, press, select } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { ACCOUNT_PATH, findFixture } from '../../support/accountItems';
import { confirmAction, submitForm } from '../../support/changeInteractions';

const TUNNELS_PATH = `${ACCOUNT_PATH}/cfd_tunnel`;
const CONFIGURATION_PATH = `${TUNNELS_PATH}/${TUNNEL_IDS.office}/configurations`;
const DNS_PATH = `/zones/${ZONE_IDS.exampleCom}/dns_records`;

export function describeTunnels(provider) {
  async function openTunnel(name, options?) {
    const session = await renderWorkspaceItem(provider, 'tunnels', options);
    await press(new RegExp(`^${name}`));
    return session;
  }

  describe('tunnels', () => {
    test('explains a degraded tunnel from its connections, and links its hostnames', async () => {
      await openTunnel('office-gateway');

      expect(await screen.findByText(/only 2 of 4 connections are up/)).toBeOnTheScreen();
      expect(screen.getByText('FRA, AMS')).toBeOnTheScreen();
      expect(await screen.findByRole('button', { name: /^wiki\.example\.com/ })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Delete tunnel' })).toBeDisabled();
    });

    test('shows a tunnel with an unknown status and null values', async () => {
      skipContractCheck();
      Object.assign(findFixture(provider, tunnels, 'office-gateway'), {
        status: 'draining_slowly',
        created_at: null,
        connectors: [{ id: 'connector', conns: null }],
        configuration: { config: null },
      });

      await openTunnel('office-gateway');

      expect(await screen.findByText('0 of 4 up')).toBeOnTheScreen();
      expect(screen.getByText('Draining slowly')).toBeOnTheScreen();
    });

    test('creates a remotely managed tunnel, and explains the next steps', async () => {
      await renderWorkspaceItem(provider, 'tunnels');

      await press('Create tunnel');
      await fill('Name', ' branch ');
      await submitForm('Create tunnel');

      await screen.findByText('Install cloudflared on the server.');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'POST', path: TUNNELS_PATH, body: { name: 'branch', config_src: 'cloudflare' } },
      ]);
    });

    test('reads the token on request only, masks it and keeps it out of the store', async () => {
      const findTokenRequest = () => provider.requests.find(({ path }) => path.endsWith('/token'));
      const { store } = await openTunnel('staging');
      await screen.findByText(/^Add a hostname/);
      expect(findTokenRequest()).toBeUndefined();

      await press(/^Get the token/);
      await screen.findByText('Install command');

      const token = findTokenRequest().responseBody.result;
      expect(screen.queryByText(token)).toBeNull();
      expect(JSON.stringify(store.getState())).not.toContain(token);
      await press('Show Token');
      expect(screen.getByText(token)).toBeOnTheScreen();
    });

    test('does not offer the token to a read-only connection', async () => {
      await openTunnel('staging', { tokenName: 'readOnly' });

      expect(screen.getByRole('button', { name: /^Get the token/ })).toBeDisabled();
    });

    test('deletes a disconnected tunnel after its name is typed', async () => {
      await openTunnel('staging');

      await confirmAction('Delete tunnel', 'Delete staging?', 'staging');

      await screen.findByText('3 tunnels');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'DELETE', path: `${TUNNELS_PATH}/${TUNNEL_IDS.staging}` },
      ]);
    });
  });
}

export function describeTunnelHostnames(provider) {
  const renderItem = () => renderWorkspaceItem(provider, 'tunnel-public-hostnames');

  async function addHostname() {
    await press('Add hostname');
    await fill('Subdomain', 'git');
    await press('Next');
    await fill('Service address', 'localhost:3000');
    await submitForm('Save hostname');
  }

  describe('tunnel-public-hostnames', () => {
    test('adds a hostname before the catch-all, keeps an unknown option, and adds its record', async () => {
      await renderItem();
      await screen.findByText('2 hostnames');
      const { config } = findFixture(provider, tunnels, 'office-gateway').configuration;
      config.ingress[0].originRequest.futureOption = { level: 2 };

      await addHostname();

      await screen.findByText('3 hostnames');
      const ingress = [
        {
          hostname: 'wiki.example.com',
          service: 'http://localhost:8080',
          originRequest: { httpHostHeader: 'wiki.internal', futureOption: { level: 2 } },
        },
        { hostname: 'ssh.example.com', service: 'ssh://localhost:22' },
        { hostname: 'git.example.com', service: 'http://localhost:3000' },
        { service: 'http_status:404' },
      ];
      const content = `${TUNNEL_IDS.office}.cfargotunnel.com`;
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'PUT',
          path: CONFIGURATION_PATH,
          body: { config: { ingress, originRequest: { connectTimeout: 20 } } },
        },
        {
          method: 'POST',
          path: DNS_PATH,
          body: { type: 'CNAME', name: 'git.example.com', content, proxied: true, ttl: 1 },
        },
      ]);
    });

    test('retries only the DNS record after it fails', async () => {
      const { getActivityEntries } = await renderItem();
      provider.injectFault({
        type: 'serverError',
        method: 'POST',
        pathPattern: DNS_PATH,
        count: 1,
      });

      await addHostname();
      await press('Retry the rest');

      await screen.findByText('Hostname saved');
      expect(getWriteRequests(provider).map(({ path }) => path)).toEqual([
        CONFIGURATION_PATH,
        DNS_PATH,
        DNS_PATH,
      ]);
      expect(getActivityEntries().map(({ summary, result }) => [summary, result])).toEqual([
        ['Add CNAME git.example.com', 'success'],
        ['Add CNAME git.example.com', 'failure'],
        ['Add git.example.com to tunnel office-gateway', 'success'],
      ]);
    });

    test('reports a missing DNS record, and creates it', async () => {
      await renderItem();
      await press(/^ssh\.example\.com/);
      await screen.findByText('Open to everyone');

      await confirmAction('Create DNS record', 'Create a DNS record for ssh.example.com?');

      expect(await screen.findByText('Points to this tunnel')).toBeOnTheScreen();
    });

    test('stays on the hostname after its path is edited', async () => {
      await renderItem();
      await press(/^wiki\.example\.com/);

      await press('Edit hostname');
      await fill('Path', '^/docs');
      await submitForm('Save hostname');

      await screen.findByText('Hostname saved');
      expect(await screen.findByText('^/docs')).toBeOnTheScreen();
      expect(screen.getByText('Team wiki')).toBeOnTheScreen();
    });

    test('offers no change for a tunnel that is configured on its server', async () => {
      await renderItem();

      await select('Tunnel', 'warehouse-nas');

      expect(await screen.findByText('Configured on its server')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Add hostname' })).toBeNull();
    });
  });
}
