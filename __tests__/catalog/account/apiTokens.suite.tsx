import { screen } from '@testing-library/react-native';

import { ACCOUNT_IDS, USER_ID } from '../../../dev/server/fixtureIds';
import { apiTokens } from '../../../dev/server/routes/account/apiTokens';
import type { FakeProvider } from '../../../dev/server/startFakeProvider';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { setApiTokenStatus } from '../../../src/services/provider/apiTokens';
import { createConnectionClient } from '../../../src/store/connections/connectionClient';
import { skipContractCheck } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';
import { completeAction } from './submission';

const OWNERS = [
  { itemKey: 'user-api-tokens', ownerId: USER_ID, listPath: '/user/tokens', tokenName: 'default' },
  {
    itemKey: 'account-api-tokens',
    ownerId: ACCOUNT_IDS.studio,
    listPath: `/accounts/${ACCOUNT_IDS.studio}/tokens`,
    tokenName: 'accountOwned',
  },
] as const;

export function describeApiTokens(provider: FakeProvider) {
  describe.each(OWNERS)('$itemKey', ({ itemKey, ownerId, listPath, tokenName }) => {
    async function openToken() {
      const [token] = apiTokens.get(provider.state, ownerId);
      const session = await renderWorkspaceItem(provider, itemKey, { tokenName });
      await press(new RegExp(token.name));
      return { ...session, token, path: `${listPath}/${token.id}` };
    }

    test('resends every restriction when disabling', async () => {
      const { token, path } = await openToken();
      token.condition = { request_ip: { not_in: ['192.0.2.0/24'] } };

      await completeAction('Disable token', 'Token disabled');

      const { name, policies, condition, not_before, expires_on } = token;
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'PUT',
          path,
          body: { name, policies, condition, not_before, expires_on, status: 'disabled' },
        },
      ]);
    });

    test('shows a rotated secret masked and once, and never stores it', async () => {
      const { path, store } = await openToken();

      await completeAction('Rotate secret', 'Secret rotated');

      const secret = provider.requests.find(({ method }) => method === 'PUT').responseBody.result;
      expect(getWriteRequests(provider)).toEqual([{ method: 'PUT', path: `${path}/value` }]);
      expect(screen.queryByText(secret)).toBeNull();
      await press('Show New secret');
      expect(screen.getByText(secret)).toBeOnTheScreen();
      expect(JSON.stringify(store.getState())).not.toContain(secret);
      await press('I’ve saved it');
      expect(screen.queryByText('New secret')).toBeNull();
    });

    test('deletes a token', async () => {
      const { path } = await openToken();

      await completeAction('Delete token', 'Token deleted');

      expect(getWriteRequests(provider)).toEqual([{ method: 'DELETE', path }]);
    });

    test('protects the connected token', async () => {
      await renderWorkspaceItem(provider, itemKey, { tokenName });

      await press(/This app/);

      for (const name of ['Disable token', 'Rotate secret', 'Delete token']) {
        expect(screen.getByRole('button', { name })).toBeDisabled();
      }
    });
  });

  test('keeps unknown fields when enabling', async () => {
    skipContractCheck();
    const { store, scope } = await createSession(provider);
    const { client } = store.dispatch(createConnectionClient(scope.connectionId));
    const { id, name, policies } = Object.assign(apiTokens.get(provider.state, USER_ID)[1], {
      future_field: 1,
    });

    await setApiTokenStatus(client, { kind: 'user', accountId: scope.accountId }, id, 'active');

    expect(getWriteRequests(provider)[0].body).toEqual({
      name,
      policies,
      status: 'active',
      future_field: 1,
    });
  });
}
