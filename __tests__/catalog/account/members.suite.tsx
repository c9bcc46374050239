import { screen } from '@testing-library/react-native';

import { ACCOUNT_IDS } from '../../../dev/server/fixtureIds';
import {
  accountMembers,
  getResourceGroups,
} from '../../../dev/server/routes/account/memberFixtures';
import type { FakeProvider } from '../../../dev/server/startFakeProvider';
import { deriveId } from '../../../dev/server/state/ids';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { skipContractCheck } from '../../support/fakeProvider';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { completeForm, toggleOption } from './submission';

const MEMBERS_PATH = `/accounts/${ACCOUNT_IDS.studio}/members`;

export function describeMembers(provider: FakeProvider) {
  const getMemberPath = email => `${MEMBERS_PATH}/${deriveId('member', email)}`;
  const createPolicy = (roleNames, groupIndex) => ({
    access: 'allow',
    permission_groups: roleNames.map(name => ({ id: deriveId('memberRole', name) })),
    resource_groups: [{ id: getResourceGroups(provider.state, ACCOUNT_IDS.studio)[groupIndex].id }],
  });

  test('invites a pasted address with a role for one domain', async () => {
    await renderWorkspaceItem(provider, 'members');

    await press('Invite member');
    await fill('Email address', 'Support <support@Example.com>');
    await press('Next');
    await toggleOption('Roles', 'DNS');
    await toggleOption('Applies to', 'example.com');
    await completeForm('Send invitation', 'Invitation sent');

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: MEMBERS_PATH,
        body: { email: 'support@example.com', policies: [createPolicy(['DNS'], 1)] },
      },
    ]);
  });

  test('edits one policy and keeps the others and unknown fields', async () => {
    skipContractCheck();
    Object.assign(accountMembers.get(provider.state, ACCOUNT_IDS.studio)[2].policies[1], {
      future_field: 1,
    });
    await renderWorkspaceItem(provider, 'members');

    await press(/contractor@example.net/);
    await press(/^DNS/);
    await toggleOption('Roles', 'Cache Purge');
    await completeForm('Save access', 'Access saved');

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: getMemberPath('contractor@example.net'),
        body: {
          policies: [
            { ...createPolicy(['DNS', 'Cache Purge'], 1), future_field: 1 },
            createPolicy(['Analytics'], 0),
          ],
        },
      },
    ]);
  });

  test('warns before a policy replaces deprecated roles', async () => {
    await renderWorkspaceItem(provider, 'members');

    await press(/billing@example.com/);
    await press('Change access');
    await toggleOption('Roles', 'Analytics');
    await toggleOption('Applies to', 'Example Studio');
    await press('Review');
    await screen.findByText(/older account-wide roles: Billing/);
    await press('Save access');

    await screen.findByText('Access saved');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: getMemberPath('billing@example.com'),
        body: { policies: [createPolicy(['Analytics'], 0)] },
      },
    ]);
  });

  test('states the lock-out risk before removing a member', async () => {
    await renderWorkspaceItem(provider, 'members');

    await press(/ops@example.com/);
    await press('Remove member');
    await screen.findByText(/token connected to Edgehelm/);
    await press('Remove member');

    await screen.findByText('Member removed');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'DELETE', path: getMemberPath('ops@example.com') },
    ]);
  });
}
