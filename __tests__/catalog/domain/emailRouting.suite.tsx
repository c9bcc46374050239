import { screen } from '@testing-library/react-native';

import { ACCOUNT_IDS, ZONE_IDS } from '../../../dev/server/fixtureIds';
import { emailRules } from '../../../dev/server/routes/domain/emailRoutingFixtures';
import type { FakeProvider } from '../../../dev/server/startFakeProvider';
import { deriveId } from '../../../dev/server/state/ids';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { updateEmailRule } from '../../../src/services/provider/emailRouting';
import { createConnectionClient } from '../../../src/store/connections/connectionClient';
import { skipContractCheck } from '../../support/fakeProvider';
import { fill, press, select, waitForSheetToClose } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';
import { completeAction, completeForm } from '../account/submission';

const RULES_PATH = `/zones/${ZONE_IDS.exampleCom}/email/routing/rules`;
const FORWARD_ACTIONS = [{ type: 'forward', value: ['team@inbox.example'] }];

const getRulePath = localPart => `${RULES_PATH}/${deriveId('emailRule', localPart)}`;

export function describeEmailRouting(provider: FakeProvider) {
  const getRule = index => emailRules.get(provider.state, ZONE_IDS.exampleCom)[index];

  test('forwards a new address to a verified inbox only', async () => {
    await renderWorkspaceItem(provider, 'email-routing');

    await press('Add address');
    await fill('Address', 'Sales@example.com');
    await press('Next');
    await press(/^Inbox, /);
    expect(await screen.findByRole('radio', { name: 'press@inbox.example' })).toBeDisabled();
    await press('team@inbox.example', 'radio');
    await waitForSheetToClose();
    await completeForm('Save address', 'Address saved');

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: RULES_PATH,
        body: {
          enabled: true,
          matchers: [{ type: 'literal', field: 'to', value: 'sales@example.com' }],
          actions: FORWARD_ACTIONS,
        },
      },
    ]);
  });

  test('resends a Worker action when turning its rule off', async () => {
    const rule = getRule(4);
    await renderWorkspaceItem(provider, 'email-routing');

    await press(/support@example.com/);
    await press('Edit address');
    await press('Next');
    await press('Use this rule', 'switch');
    await completeForm('Save address', 'Address saved');

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: getRulePath('support'),
        body: { ...rule, id: undefined, enabled: false },
      },
    ]);
  });

  test('keeps unknown fields in an update', async () => {
    skipContractCheck();
    const { store, scope } = await createSession(provider);
    const { client } = store.dispatch(createConnectionClient(scope.connectionId));
    const rule = Object.assign(getRule(0), { future_field: 1 });

    await updateEmailRule(client, scope.zoneId, rule.id, () => ({ enabled: false }));

    expect(getRule(0)).toEqual({ ...rule, enabled: false });
  });

  test('edits the catch-all rule through its own operation', async () => {
    await renderWorkspaceItem(provider, 'email-routing');

    await press(/Every other address/);
    await press('Use this rule', 'switch');
    await press('Forward', 'radio');
    await select('Inbox', 'team@inbox.example');
    await completeForm('Save address', 'Address saved');

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: `${RULES_PATH}/catch_all`,
        body: { name: '', enabled: true, matchers: [{ type: 'all' }], actions: FORWARD_ACTIONS },
      },
    ]);
  });

  test('deletes an address', async () => {
    await renderWorkspaceItem(provider, 'email-routing');

    await press(/jobs@example.com/);
    await completeAction('Delete address', 'Address deleted');

    expect(getWriteRequests(provider)).toEqual([{ method: 'DELETE', path: getRulePath('jobs') }]);
  });

  test('sends a verification link to a new inbox', async () => {
    await renderWorkspaceItem(provider, 'email-routing');

    await press(/Inboxes/);
    await press('Add inbox');
    await fill('Email address', ' mailto:legal@inbox.example ');
    await completeForm('Send link', 'Verification link sent');

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: `/accounts/${ACCOUNT_IDS.studio}/email/routing/addresses`,
        body: { email: 'legal@inbox.example' },
      },
    ]);
  });

  test('warns of other mail providers before enabling routing', async () => {
    await renderWorkspaceItem(provider, 'email-routing', { zoneId: ZONE_IDS.exampleOrg });

    await press('Set up forwarding');
    await screen.findByText(/conflicts with any other mail provider/);
    await press('Set up forwarding');

    await screen.findByText('Forwarding turned on');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'POST', path: `/zones/${ZONE_IDS.exampleOrg}/email/routing/dns`, body: {} },
    ]);
  });
}
