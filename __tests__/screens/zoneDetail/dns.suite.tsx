import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { addDnsRecords, capDnsPageSize } from '../../../dev/server/routes/dns/dnsRecordFixtures';
import { getWriteRequests } from '../../support/fakeProvider';
import { fill, press, select } from '../../support/interactions';
import { renderRoute, renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';
import { findStoredRecord } from './helpers';

const getRows = () => screen.queryAllByLabelText(/, TTL /);

export async function renderRecordRoute(provider, routeName, relativeName) {
  const session = await createSession(provider);
  const recordId = findStoredRecord(provider, relativeName)?.id;
  renderRoute(session, routeName, { scope: session.scope, recordId });
  return session;
}

export function describeDnsList(provider) {
  const renderList = options => renderWorkspaceItem(provider, 'dns-records', options);

  describe('DNS list', () => {
    test('filters by type', async () => {
      await renderList();

      await press('SRV', 'radio');

      expect(getRows()).toHaveLength(1);
      expect(getRows()[0]).toHaveTextContent('SRV_sip._tcp10 5 5060 sip.example.comTTL auto');
    });

    test('finds the last of 205 records when the server caps a page at 100', async () => {
      addDnsRecords(provider.state, ZONE_IDS.exampleCom, 181);
      capDnsPageSize(provider.state, 100);
      await renderList();

      await fill('Search 205 records', 'host-00205');

      expect(await screen.findByText('host-00205')).toBeOnTheScreen();
    });

    test('mounts a bounded number of rows', async () => {
      addDnsRecords(provider.state, ZONE_IDS.exampleCom, 976);
      await renderList();

      await screen.findByText('192.0.2.10');

      expect(getRows().length).toBeLessThan(30);
    });

    test('names the missing permission in place of Add record', async () => {
      await renderList({ tokenName: 'readOnly' });

      expect(await screen.findByRole('button', { name: 'Needs: DNS Edit' })).toBeDisabled();
    });

    test.each([
      ['inbox', /Email Routing manages this record/],
      ['media', /shows HTTPS records but doesn’t edit them/],
    ])('explains why the record %s is read-only', async (relativeName, explanation) => {
      await renderRecordRoute(provider, 'DnsRecordDetail', relativeName);

      expect(await screen.findByText(explanation)).toBeOnTheScreen();
      expect(screen.queryByLabelText(/^(Edit|Delete) record$/)).toBeNull();
    });
  });
}

export function describeDnsForm(provider) {
  const renderForm = relativeName => renderRecordRoute(provider, 'DnsRecordForm', relativeName);

  async function reviewNewAddress() {
    await renderForm('api');
    await fill('IPv4 address', '192.0.2.21');
    await press('Save');
  }

  describe('DNS form', () => {
    test('withholds the error of an incomplete address until the field is left', async () => {
      await renderForm();
      const input = await screen.findByLabelText('IPv4 address');

      await fireEventAsync(input, 'focus');
      await fireEventAsync.changeText(input, '192.0.');
      expect(screen.queryByText('Invalid IPv4')).toBeNull();

      await fireEventAsync(input, 'blur');
      expect(screen.getByText('Invalid IPv4')).toBeOnTheScreen();
    });

    test('previews the full name', async () => {
      await renderForm();

      await fill('Name', ' Café ');

      expect(screen.getByText('Full name: café.example.com')).toBeOnTheScreen();
    });

    test('moves a pasted SRV value into its fields', async () => {
      await renderForm();

      await press('SRV', 'radio');
      await fill('Target', '0 1 993 mail.example.com');

      expect(screen.getByLabelText('Port')).toHaveDisplayValue('993');
      expect(screen.getByLabelText('Target')).toHaveDisplayValue('mail.example.com');
    });

    test('flags a duplicate before sending', async () => {
      await renderForm();

      await fill('Name', 'api');
      await fill('IPv4 address', '192.0.2.20');

      expect(await screen.findByText('An identical record already exists')).toBeOnTheScreen();
      expect(screen.getByLabelText('Save')).toBeDisabled();
    });

    test('keeps the input when the provider rejects the record', async () => {
      await renderForm();

      await fill('Name', 'printer');
      await fill('IPv4 address', '10.0.0.8');
      await press('Save');

      expect(await screen.findByText(/not allowed for a proxied record/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('printer');
    });

    test('reviews an edit with a warning when the proxy is turned off', async () => {
      await renderForm('api');

      await press('Proxied', 'switch');
      await select('TTL', 'Custom');
      await fill('Custom TTL', '900');
      await press('Save');

      expect(screen.getByText(/server’s address becomes public/)).toBeOnTheScreen();
      expect(screen.getByLabelText('TTL: was Auto, now 15 minutes')).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual([]);
    });

    test('keeps a remote change to another field', async () => {
      await reviewNewAddress();
      findStoredRecord(provider, 'api').comment = 'Changed elsewhere';

      await press('Save record');

      await screen.findByText('Record saved');
      expect(findStoredRecord(provider, 'api')).toMatchObject({
        content: '192.0.2.21',
        comment: 'Changed elsewhere',
      });
    });

    test('asks before overwriting a remote change to the same field', async () => {
      await reviewNewAddress();
      findStoredRecord(provider, 'api').content = '192.0.2.99';

      await press('Save record');
      expect(await screen.findByText('192.0.2.99')).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual([]);

      await press('Keep mine');
      await press('Save record');
      await waitFor(() => expect(findStoredRecord(provider, 'api').content).toBe('192.0.2.21'));
    });

    test('asks before discarding typed text', async () => {
      await renderForm();

      await fill('Name', 'staging');
      await press('Cancel');

      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
  });
}
