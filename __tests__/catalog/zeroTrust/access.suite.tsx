import { screen } from '@testing-library/react-native';

import {
  accessApplications,
  accessPolicies,
  POLICY_IDS,
  serviceTokens,
} from '../../../dev/server/routes/zeroTrust/accessFixtures';
import { getWriteRequests, skipContractCheck } from '../../support/fakeProvider';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { ACCOUNT_PATH, findFixture } from '../../support/accountItems';
import { confirmAction, submitForm } from '../../support/changeInteractions';

const ACCESS_PATH = `${ACCOUNT_PATH}/access`;

export function describeAccessPolicies(provider) {
  const renderItem = () => renderWorkspaceItem(provider, 'access-policies');

  describe('access-policies', () => {
    test('reads a policy as a sentence', async () => {
      await renderItem();

      expect(
        await screen.findByText(
          'Let in ops@example.com and anyone in example-studio on GitHub, but only in Germany and signed in with a second factor.',
        ),
      ).toBeOnTheScreen();
    });

    test('shows a policy with an unknown decision, an unknown rule and null groups', async () => {
      skipContractCheck();
      Object.assign(findFixture(provider, accessPolicies, 'Staff'), {
        decision: 'step_up',
        include: [{ passkey_holder: null }],
        exclude: null,
        require: null,
      });
      await renderItem();

      await press(/^Staff/);

      expect(screen.getByText('Step up')).toBeOnTheScreen();
      expect(screen.getByText('Anyone matching the rule “Passkey holder”')).toBeOnTheScreen();
    });

    test('creates a policy from pasted recipients, with an exception', async () => {
      await renderItem();

      await press('Add policy');
      await fill('Name', 'Finance');
      await press('Next');
      await fill('Emails', 'Billing <billing@Example.com>; @example.org');
      await press('Next');
      await press('Add: Excluded IP addresses');
      await fill('Excluded IP addresses', '203.0.113.7');
      await submitForm('Save policy');

      await screen.findByText('6 policies');
      const body = {
        name: 'Finance',
        decision: 'allow',
        include: [
          { email: { email: 'billing@example.com' } },
          { email_domain: { domain: 'example.org' } },
        ],
        require: [],
        exclude: [{ ip: { ip: '203.0.113.7/32' } }],
      };
      expect(getWriteRequests(provider)).toEqual([
        { method: 'POST', path: `${ACCESS_PATH}/policies`, body },
      ]);
    });

    test('names an invalid email instead of dropping it', async () => {
      await renderItem();
      await press(/^Staff/);
      await press('Edit policy');
      await press('Next');

      await fill('Emails', 'ops@example.com billing@example');

      expect(
        await screen.findByText(/^“billing@example” isn’t an email address/),
      ).toBeOnTheScreen();
    });

    test('deletes a policy that no app uses', async () => {
      await renderItem();
      await press(/^Former agency/);

      await confirmAction('Delete policy', 'Delete Former agency?');

      await screen.findByText('4 policies');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'DELETE', path: `${ACCESS_PATH}/policies/${POLICY_IDS.formerAgency}` },
      ]);
    });

    test('shows both versions when its people were edited elsewhere', async () => {
      await renderItem();
      await press(/^Staff/);
      await press('Edit policy');
      await press('Next');
      await fill('Emails', '@example.com accounts@example.net audit@example.net');
      await press('Next');
      findFixture(provider, accessPolicies, 'Staff').include.push({
        email: { email: 'legal@example.net' },
      });

      await submitForm('Save policy');

      await screen.findByText('Keep mine');
      expect(screen.getByText('legal@example.net')).toBeOnTheScreen();
      expect(screen.getByText('audit@example.net')).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual([]);
    });

    test('lists and keeps the rules and fields that the form cannot edit', async () => {
      const policy = findFixture(provider, accessPolicies, 'Administrators');
      await renderItem();
      await press(/^Administrators/);
      await press('Edit policy');
      await press('Next');
      await screen.findByText('Kept as they are');
      Object.assign(policy, { name: 'Renamed elsewhere', future_option: true });

      await fill('Emails', 'security@example.com');
      await press('Next');
      await submitForm('Save policy');

      await screen.findByText('Policy saved');
      const body = {
        name: 'Renamed elsewhere',
        decision: 'allow',
        include: [{ email: { email: 'security@example.com' } }, policy.include[1]],
        require: policy.require,
        exclude: [],
        session_duration: '30m',
        purpose_justification_required: true,
        future_option: true,
      };
      expect(getWriteRequests(provider)).toEqual([
        { method: 'PUT', path: `${ACCESS_PATH}/policies/${policy.id}`, body },
      ]);
    });
  });
}

export function describeAccessApplications(provider) {
  const renderItem = () => renderWorkspaceItem(provider, 'access-applications');

  describe('access-applications', () => {
    test('says that an app without a policy turns everyone away', async () => {
      await renderItem();

      await press(/^Client previews/);

      expect(screen.getByText(/everyone is turned away/)).toBeOnTheScreen();
    });

    test('offers no edit for an app that is not self-hosted', async () => {
      await renderItem();

      await press(/^Help desk/);

      expect(screen.getByText(/edited in the Cloudflare dashboard/)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Edit app' })).toBeNull();
    });

    test('protects a pasted URL with policies in the order of their selection', async () => {
      await renderItem();

      await press('Protect an app');
      await fill('Address', 'https://Example.com/billing?tab=1');
      await fill('Name', 'Billing');
      await press('Next');
      await press('Former agency', 'checkbox');
      await press('Staff', 'checkbox');
      await press('Next');
      await submitForm('Save app');

      await screen.findByText('6 apps');
      const body = {
        type: 'self_hosted',
        name: 'Billing',
        domain: 'example.com/billing',
        destinations: [{ type: 'public', uri: 'example.com/billing' }],
        session_duration: '24h',
        policies: [
          { id: POLICY_IDS.formerAgency, precedence: 1 },
          { id: POLICY_IDS.staff, precedence: 2 },
        ],
      };
      expect(getWriteRequests(provider)).toEqual([
        { method: 'POST', path: `${ACCESS_PATH}/apps`, body },
      ]);
    });

    test('warns that a deletion leaves the hostname unprotected', async () => {
      const { id } = findFixture(provider, accessApplications, 'Team wiki');
      await renderItem();
      await press(/^Team wiki/);

      await confirmAction(
        'Delete app',
        'wiki.example.com stays online with no sign-in, open to everyone.',
        'Team wiki',
      );

      await screen.findByText('4 apps');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'DELETE', path: `${ACCESS_PATH}/apps/${id}` },
      ]);
    });
  });
}

export function describeServiceTokens(provider) {
  const renderItem = () => renderWorkspaceItem(provider, 'access-service-tokens');

  describe('access-service-tokens', () => {
    test('shows a new secret masked, and keeps it out of the store', async () => {
      const { store, services } = await renderItem();

      await press('Create token');
      await fill('Name', 'Status page');
      await submitForm('Create token');
      await press('Copy Client secret');

      const secret = provider.requests.find(({ method }) => method === 'POST').responseBody.result
        .client_secret;
      expect(await services.clipboard.getText()).toBe(secret);
      expect(screen.queryByText(secret)).toBeNull();
      expect(JSON.stringify(store.getState())).not.toContain(secret);
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: `${ACCESS_PATH}/service_tokens`,
          body: { name: 'Status page', duration: '8760h' },
        },
      ]);
    });

    test('renews an expired token', async () => {
      const { id } = findFixture(provider, serviceTokens, 'Nightly backup');
      await renderItem();
      await press(/^Nightly backup/);
      expect(screen.getByText('Expired 20 days ago')).toBeOnTheScreen();

      await confirmAction('Renew token', 'Renew Nightly backup?');

      await screen.findByText('Active');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'POST', path: `${ACCESS_PATH}/service_tokens/${id}/refresh` },
      ]);
    });

    test('replaces a leaked secret at once, before the token can be turned on', async () => {
      const { id } = findFixture(provider, serviceTokens, 'Partner import');
      await renderItem();
      await press(/^Partner import/);
      expect(screen.getByRole('button', { name: 'Turn on' })).toBeDisabled();

      await press('Replace secret');
      expect(screen.getByRole('radio', { name: 'In 1 day' })).toBeDisabled();
      await submitForm('Replace secret');

      await screen.findByText('Client secret');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'POST', path: `${ACCESS_PATH}/service_tokens/${id}/rotate`, body: {} },
      ]);
    });
  });
}
