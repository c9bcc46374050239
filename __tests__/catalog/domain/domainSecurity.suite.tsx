import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { certificatePacks } from '../../../dev/server/routes/domain/certificates';
import { dnssecStatuses } from '../../../dev/server/routes/domain/dnssec';
import type { FakeProvider } from '../../../dev/server/startFakeProvider';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { skipContractCheck } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { completeAction } from '../account/submission';

const ZONE_PATH = `/zones/${ZONE_IDS.exampleCom}`;

export function describeDomainSecurity(provider: FakeProvider) {
  test('shows copyable registrar values after turning on DNSSEC', async () => {
    await renderWorkspaceItem(provider, 'dnssec');

    await completeAction('Turn on DNSSEC', 'The DS record is ready');

    expect(await screen.findByRole('button', { name: 'Copy Key tag, 2371' })).toBeOnTheScreen();
    expect(getWriteRequests(provider)).toEqual([
      { method: 'PATCH', path: `${ZONE_PATH}/dnssec`, body: { status: 'active' } },
    ]);
  });

  test('warns of an outage before turning off DNSSEC', async () => {
    dnssecStatuses.set(provider.state, ZONE_IDS.exampleCom, 'active');
    await renderWorkspaceItem(provider, 'dnssec');

    await press('Turn off DNSSEC');
    await screen.findByText(/become unreachable/);
    await press('Turn off DNSSEC');

    await screen.findByText('DNSSEC is turning off');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'PATCH', path: `${ZONE_PATH}/dnssec`, body: { status: 'disabled' } },
    ]);
  });

  test('shows the days left, and what a pending certificate needs', async () => {
    await renderWorkspaceItem(provider, 'edge-certificates');
    expect(await screen.findByRole('button', { name: /pay.example.com/ })).toHaveTextContent(
      /9 days left.*Expires soon/,
    );
    certificatePacks.get(provider.state, ZONE_IDS.exampleCom)[3].validation_errors = [
      { message: 'No TXT record found.' },
    ];

    await press(/eu.example.com/);

    expect(screen.getByText('_acme-challenge.eu.example.com')).toBeOnTheScreen();
    expect(await screen.findByText('No TXT record found.')).toBeOnTheScreen();
  });

  test('shows a certificate with an unknown status and null fields', async () => {
    skipContractCheck();
    Object.assign(certificatePacks.get(provider.state, ZONE_IDS.exampleCom)[0], {
      status: 'on_hold',
      hosts: null,
      certificates: null,
    });
    await renderWorkspaceItem(provider, 'edge-certificates');

    await press(/On hold/);

    expect(screen.getByText('Google Trust Services')).toBeOnTheScreen();
  });

  test('warns of broken HTTPS before turning off Universal SSL', async () => {
    await renderWorkspaceItem(provider, 'edge-certificates');

    await press(/^Universal SSL/);
    await screen.findByText(/HTTPS stops working/);
    await press('Turn off Universal SSL');

    await screen.findByText('Universal SSL turned off');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'PATCH', path: `${ZONE_PATH}/ssl/universal/settings`, body: { enabled: false } },
    ]);
  });

  test('warns of a lock-out and sends all five HSTS fields', async () => {
    await renderWorkspaceItem(provider, 'edge-certificates');

    await press(/^HSTS/);
    await press(/^HSTS/, 'switch');
    await press('6 months', 'radio');
    await press('Next');
    await press('Review');
    await screen.findByText(/locked out for up to 6 months/);
    await press('Save HSTS');

    await screen.findByText('HSTS saved');
    const hsts = {
      enabled: true,
      max_age: 15_552_000,
      include_subdomains: false,
      preload: false,
      nosniff: false,
    };
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PATCH',
        path: `${ZONE_PATH}/settings/security_header`,
        body: { value: { strict_transport_security: hsts } },
      },
    ]);
  });
}
