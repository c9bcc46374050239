import { fireEventAsync, screen } from '@testing-library/react-native';

import { dnsRecordsQuery } from '../../src/store/dns/dnsRecordsQuery';
import {
  describeDnsForm,
  describeDnsList,
  renderRecordRoute,
} from '../screens/zoneDetail/dns.suite';
import { findStoredRecord } from '../screens/zoneDetail/helpers';
import { renderZone } from '../screens/zoneDetail/renderZone';
import { getWriteRequests, setUpFakeProvider } from '../support/fakeProvider';
import { fill, press, select, waitForSheetToClose } from '../support/interactions';
import { launchApp } from '../support/render';
import { createSession } from '../support/testStore';

const provider = setUpFakeProvider();

test('check 4: an A record with 300.1.1.1 shows "Invalid IPv4" at once, and Save is disabled', async () => {
  await renderRecordRoute(provider, 'DnsRecordForm');
  await press('A', 'radio');
  await fill('Name', 'staging');

  await fireEventAsync(screen.getByLabelText('IPv4 address'), 'focus');
  await fireEventAsync.changeText(screen.getByLabelText('IPv4 address'), '300.1.1.1');

  expect(screen.getByText('Invalid IPv4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('check 5: a proxied CNAME with TTL 300 is saved with TTL auto, and logged', async () => {
  const { getActivityEntries } = await renderZone(provider, 'Dns');
  await fill('Search 24 records', 'docs');
  await press('Add record');

  await press('CNAME', 'radio');
  await fill('Name', 'docs');
  await fill('Target', 'pages.hosting.example');
  await press('Proxied', 'switch');
  await select('TTL', '5 minutes');
  await press('Proxied', 'switch');
  await press('Save');

  expect(await screen.findByLabelText(/^CNAME docs/)).toHaveTextContent(/TTL auto/);
  expect(getWriteRequests(provider)).toMatchObject([{ body: { proxied: true, ttl: 1 } }]);
  expect(getActivityEntries()).toMatchObject([{ action: 'dns_create', result: 'success' }]);
});

test('check 6: cancelling a deletion keeps the record and writes no activity', async () => {
  const { getActivityEntries } = await renderZone(provider, 'Dns');
  await press(/^CNAME www/);

  await press('Delete record');
  expect(await screen.findByText('Delete www.example.com?')).toBeOnTheScreen();
  await press('Cancel');
  await waitForSheetToClose();

  expect(findStoredRecord(provider, 'www')).toBeDefined();
  expect(getActivityEntries()).toEqual([]);
});

test('check 8: reopened offline, cached zones and records show, and DNS Save is disabled', async () => {
  const { store, scope, services, close } = await createSession(provider);
  await store.dispatch(dnsRecordsQuery.refetch(scope));
  await close();
  services.networkStatus.isConnected.set(false);

  await launchApp(services);
  await press('Zones', 'tab');
  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();

  await press(/^example\.com/);
  await press('DNS', 'tab');
  expect(await screen.findByText('192.0.2.10')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();

  await press('Add record');
  await fill('Name', 'staging');
  await fill('IPv4 address', '192.0.2.7');
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

describeDnsList(provider);
describeDnsForm(provider);
