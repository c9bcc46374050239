import { screen, waitFor } from '@testing-library/react-native';

import { setUpFakeProvider } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { describeDomainSecurity } from './domainSecurity.suite';
import { describeEmailRouting } from './emailRouting.suite';
import { describeZones } from './zones.suite';

const provider = setUpFakeProvider();

describe('zones', () => describeZones(provider));
describe('email routing', () => describeEmailRouting(provider));
describe('certificates and DNSSEC', () => describeDomainSecurity(provider));

test('shows the days left of a registration and warns of the renewal charge', async () => {
  await renderWorkspaceItem(provider, 'domain-registrations');
  expect(await screen.findByRole('button', { name: /studio.example/ })).toHaveTextContent(
    /18 days left/,
  );

  await press(/studio.example/);
  await press('Turn on auto-renew');

  expect(await screen.findByText(/authorizes Cloudflare to charge/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(provider.requests.find(({ path }) => path.endsWith('/studio.example'))?.status).toBe(
      200,
    ),
  );
});
