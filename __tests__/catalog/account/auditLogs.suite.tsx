import { screen } from '@testing-library/react-native';

import { auditEvents } from '../../../dev/server/routes/account/auditLogs';
import type { FakeProvider } from '../../../dev/server/startFakeProvider';
import { deriveId } from '../../../dev/server/state/ids';
import { accountItems } from '../../../src/catalog/account';
import { domainItems } from '../../../src/catalog/domain';
import { listAuditEvents } from '../../../src/services/provider/auditLogs';
import { createConnectionClient } from '../../../src/store/connections/connectionClient';
import { press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';

export function describeAuditLogs(provider: FakeProvider) {
  test('reads as sentences and opens an event without a request', async () => {
    await renderWorkspaceItem(provider, 'audit-logs');

    await press(/contractor@example.net tried to delete a DNS record/);

    expect(screen.getByText('198.51.100.77')).toBeOnTheScreen();
    expect(provider.requests.filter(({ path }) => path.endsWith('/audit'))).toHaveLength(1);
  });

  test('loads only the chosen period', async () => {
    await renderWorkspaceItem(provider, 'audit-logs');
    await screen.findByText('7 events');

    await press('24 hours', 'tab');

    expect(await screen.findByText('3 events')).toBeOnTheScreen();
  });

  test('follows every cursor with constant bounds and keeps no request body', async () => {
    const { store, scope } = await createSession(provider);
    const [event] = auditEvents.get(provider.state, scope.accountId);
    event.resource.request = { secret: 'hunter2' };
    auditEvents.set(
      provider.state,
      scope.accountId,
      Array.from({ length: 1001 }, (_, index) => ({ ...event, id: deriveId(index) })),
    );
    const { client } = store.dispatch(createConnectionClient(scope.connectionId));

    const events = await listAuditEvents(client, scope.accountId, 7, {});

    expect(events).toHaveLength(1001);
    expect(provider.requests[1].query).toEqual({
      ...provider.requests[0].query,
      cursor: expect.any(String),
    });
    expect(JSON.stringify(events)).not.toContain('hunter2');
  });

  test('probes each account and domain item with a valid request', async () => {
    const { store, scope } = await createSession(provider);
    const { client } = store.dispatch(createConnectionClient(scope.connectionId));
    const items = [...accountItems, ...domainItems];

    await Promise.all(items.map(item => client.get(item.getProbePath(scope))));

    expect(provider.requests.map(({ status }) => status)).toEqual(items.map(() => 200));
  });
}
