import { screen } from '@testing-library/react-native';

import { ACCOUNT_IDS, ZONE_IDS } from '../../../dev/server/fixtureIds';
import { alertPolicies } from '../../../dev/server/routes/account/alertFixtures';
import type { FakeProvider } from '../../../dev/server/startFakeProvider';
import { deriveId } from '../../../dev/server/state/ids';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { skipContractCheck } from '../../support/fakeProvider';
import { fill, press, select } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { completeAction, completeForm, toggleOption } from './submission';

const POLICIES_PATH = `/accounts/${ACCOUNT_IDS.studio}/alerting/v3/policies`;
const POLICY_PATH = `${POLICIES_PATH}/${deriveId('alertPolicy', 'Server errors')}`;
const POLICY_BODY = {
  name: 'Server errors',
  alert_type: 'http_alert_origin_error',
  enabled: true,
  filters: { zones: [ZONE_IDS.exampleCom], slo: ['99.9'] },
  mechanisms: { email: [{ id: 'ops@example.com' }], webhooks: [{ id: deriveId('webhook') }] },
};

export function describeAlerts(provider: FakeProvider) {
  test('creates an alert once its required filter is chosen', async () => {
    await renderWorkspaceItem(provider, 'notification-policies');

    await press('Add alert');
    await select('Event', 'Origin Error Rate Alert');
    await press('Next');
    await screen.findByText('When should it apply?');
    await press('Next');
    await screen.findByText('Choose at least one');
    await toggleOption('Domains', 'example.com');
    await press('Next');
    await fill('Email addresses', 'ops@example.com; Admin <admin@example.com>');
    await completeForm('Save alert', 'Alert saved');

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: POLICIES_PATH,
        body: {
          ...POLICY_BODY,
          name: 'Origin Error Rate Alert',
          filters: { zones: [ZONE_IDS.exampleCom] },
          mechanisms: { email: [{ id: 'ops@example.com' }, { id: 'admin@example.com' }] },
        },
      },
    ]);
  });

  test('fills a pool filter from the account', async () => {
    await renderWorkspaceItem(provider, 'notification-policies');

    await press('Add alert');
    await select('Event', 'Load Balancing Health Alert');
    await press('Next');
    await press(/^Pools, /);

    expect(await screen.findByRole('checkbox', { name: 'web-europe' })).toBeOnTheScreen();
  });

  test('keeps webhooks, filters and unknown fields in an edit', async () => {
    skipContractCheck();
    alertPolicies.get(provider.state, ACCOUNT_IDS.studio)[0].future_field = 1;
    await renderWorkspaceItem(provider, 'notification-policies');

    await press(/Server errors/);
    await press('Edit alert');
    await press('Next');
    await fill('Name', 'Origin errors');
    await completeForm('Save alert', 'Alert saved');

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: POLICY_PATH,
        body: { ...POLICY_BODY, name: 'Origin errors', future_field: 1 },
      },
    ]);
  });

  test.each([
    [
      'Turn off alert',
      'Alert turned off',
      { method: 'PUT', path: POLICY_PATH, body: { ...POLICY_BODY, enabled: false } },
    ],
    ['Send a test', 'Test sent', { method: 'POST', path: `${POLICY_PATH}/test`, body: {} }],
    ['Delete alert', 'Alert deleted', { method: 'DELETE', path: POLICY_PATH }],
  ])('sends the request of "%s"', async (label, successMessage, expectedRequest) => {
    await renderWorkspaceItem(provider, 'notification-policies');
    await press(/Server errors/);
    await screen.findByText(/4.2% of requests/);

    await completeAction(label, successMessage);

    expect(getWriteRequests(provider)).toEqual([expectedRequest]);
  });
}
