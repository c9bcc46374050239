import { screen } from '@testing-library/react-native';

import { searchCatalog } from '../../../src/catalog/searchCatalog';
import { zeroTrustItems } from '../../../src/catalog/zeroTrust';
import { setUpFakeProvider } from '../../support/fakeProvider';
import { renderWorkspaceItem } from '../../support/render';
import {
  describeAccessApplications,
  describeAccessPolicies,
  describeServiceTokens,
} from './access.suite';
import { describeGatewayRules } from './gatewayRules.suite';
import { describeUsersAndDevices } from './usersAndDevices.suite';

const provider = setUpFakeProvider();

describeAccessPolicies(provider);
describeAccessApplications(provider);
describeServiceTokens(provider);
describeUsersAndDevices(provider);
describeGatewayRules(provider);

test.each(zeroTrustItems.map(({ key }) => key))(
  '%s is not enabled on an account without Zero Trust',
  async itemKey => {
    await renderWorkspaceItem(provider, itemKey, { tokenName: 'noZones' });

    expect(await screen.findByText('Not enabled')).toBeOnTheScreen();
  },
);

test.each([
  ['who can sign in', 'access-policies'],
  ['block a website', 'gateway-rules'],
  ['lost laptop', 'devices'],
  ['expose localhost', 'tunnel-public-hostnames'],
])('a search for %j finds %s first', (searchText, expectedKey) => {
  expect(searchCatalog(searchText)[0].key).toBe(expectedKey);
});
