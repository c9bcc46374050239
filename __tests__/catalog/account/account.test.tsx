import { screen } from '@testing-library/react-native';

import { setUpFakeProvider } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { describeAlerts } from './alerts.suite';
import { describeApiTokens } from './apiTokens.suite';
import { describeAuditLogs } from './auditLogs.suite';
import { describeMembers } from './members.suite';

const provider = setUpFakeProvider();

describe('audit log', () => describeAuditLogs(provider));
describe('members', () => describeMembers(provider));
describe('alerts', () => describeAlerts(provider));
describe('API tokens', () => describeApiTokens(provider));

test('totals the billed subscriptions and explains an unpaid one', async () => {
  await renderWorkspaceItem(provider, 'subscriptions');
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();

  await press(/Load Balancing/);

  expect(screen.getByText(/Pay the open invoice/)).toBeOnTheScreen();
});
