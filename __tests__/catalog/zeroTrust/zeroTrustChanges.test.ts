import {
  accessApplications,
  accessPolicies,
  POLICY_IDS,
  serviceTokens,
} from '../../../dev/server/routes/zeroTrust/accessFixtures';
import { gatewayRules } from '../../../dev/server/routes/zeroTrust/gatewayRuleFixtures';
import * as applicationChanges from '../../../src/catalog/zeroTrust/accessApplications/changes';
import { describeApplicationEffect } from '../../../src/catalog/zeroTrust/accessApplications/describeEffect';
import { accessApplicationsQuery } from '../../../src/catalog/zeroTrust/accessApplications/queries';
import * as policyChanges from '../../../src/catalog/zeroTrust/accessPolicies/changes';
import {
  policyFormSchema,
  toFormValues,
} from '../../../src/catalog/zeroTrust/accessPolicies/formValues';
import { describePolicyEffect } from '../../../src/catalog/zeroTrust/accessPolicies/presentation';
import { gatewayRulesQuery } from '../../../src/catalog/zeroTrust/gatewayRules/queries';
import * as tokenChanges from '../../../src/catalog/zeroTrust/serviceTokens/changes';
import { mergeEdits } from '../../../src/core/change/mergeEdits';
import { getWriteRequests, setUpFakeProvider } from '../../support/fakeProvider';
import { createSession } from '../../support/testStore';
import { ACCOUNT_PATH, applyEdits, findFixture, sendChange } from '../../support/accountItems';
import { describeGatewayRuleChanges } from './gatewayRuleChanges.suite';

const provider = setUpFakeProvider();

test('keeps SCIM credentials and header values out of the store', async () => {
  findFixture(provider, accessApplications, 'Team wiki').scim_config = {
    idp_uid: 'identity-provider',
    remote_uri: 'https://wiki.example.com/scim',
    authentication: { scheme: 'oauthbearertoken', token: 'confidential-value' },
  };
  findFixture(provider, gatewayRules, 'Partner tools').rule_settings = {
    add_headers: { Authorization: ['confidential-value'] },
  };
  const { store, scope } = await createSession(provider);

  await store.dispatch(accessApplicationsQuery.refetch(scope));
  await store.dispatch(gatewayRulesQuery.refetch(scope));

  const serializedState = JSON.stringify(store.getState());
  expect(serializedState).toMatch(/Team wiki.*Partner tools/);
  expect(serializedState).not.toContain('confidential-value');
});

describe('policies', () => {
  const getPolicy = () => findFixture(provider, accessPolicies, 'Staff');
  const blockStaff = () =>
    sendChange(provider, 'accessPolicies.edit', scope =>
      policyChanges.buildUpdateChange(
        scope,
        getPolicy(),
        applyEdits(toFormValues({ ...getPolicy(), decision: 'deny' })),
      ),
    );

  test('undo restores an edited policy', async () => {
    const { undoChange } = await blockStaff();

    await undoChange(policyChanges.policyUpdateUndo);

    const [edit, undo] = getWriteRequests(provider);
    expect(undo).toEqual({ ...edit, body: { ...edit.body, decision: 'allow' } });
  });

  test('undo refuses after a remote change', async () => {
    const { undoChange } = await blockStaff();
    getPolicy().exclude = [];

    expect((await undoChange(policyChanges.policyUpdateUndo)).error.kind).toBe('conflict');
  });

  test.each([
    ['no include rule', { include: [] }, 'include.identities'],
    ['an email without a sign-in', { decision: 'bypass' }, 'include.identities'],
    [
      'two required countries',
      { require: ['DE', 'FR'].map(code => ({ geo: { country_code: code } })) },
      'require.countryCodes',
    ],
  ])('rejects %s', (_description, overrides, expectedPath) => {
    const { error } = policyFormSchema.safeParse(toFormValues({ ...getPolicy(), ...overrides }));

    expect(error.issues[0].path.join('.')).toBe(`access.${expectedPath}`);
  });

  test.each([
    [
      { geo: { country_code: 'DE' } },
      'Let in a@example.com, b@example.com, 2 more and anyone in Germany.',
    ],
    [{ everyone: {} }, 'Let in everyone.'],
  ])('does not hide %j behind a list of addresses', (rule, expected) => {
    const addressRules = ['a', 'b', 'c', 'd'].map(name => ({
      email: { email: `${name}@example.com` },
    }));
    const policy = { name: 'Staff', decision: 'allow', include: [...addressRules, rule] };

    expect(describePolicyEffect(policy, []).sentence).toBe(expected);
  });

  test('a changed decision conflicts with remotely widened rules', () => {
    const blockPolicy = { ...getPolicy(), decision: 'deny' };

    const { hasConflict } = mergeEdits(
      toFormValues(blockPolicy),
      toFormValues({ ...blockPolicy, decision: 'allow' }),
      toFormValues({ ...blockPolicy, include: [{ everyone: {} }] }),
    );

    expect(hasConflict).toBe(true);
  });
});

describe('the effect of an application', () => {
  const VALUES = {
    name: 'Wiki',
    address: 'wiki.example.com',
    policyIds: [],
    sessionDuration: '24h',
  };
  const STAFF = {
    name: 'Staff',
    decision: 'allow',
    include: [{ email_domain: { domain: 'example.com' } }],
  };
  const LEAVERS = {
    name: 'Leavers',
    decision: 'deny',
    include: [{ email: { email: 'temp@example.com' } }],
  };

  test('names every destination', () => {
    const current = {
      domain: VALUES.address,
      destinations: [{ uri: VALUES.address }, { uri: 'payroll.example.com' }],
    };

    expect(describeApplicationEffect(VALUES, [STAFF], current).sentence).toBe(
      'Protect wiki.example.com and payroll.example.com with Staff.',
    );
  });

  test.each([
    ['Block before Allow', [LEAVERS, STAFF], []],
    [
      'Block after Allow',
      [STAFF, LEAVERS],
      [expect.stringContaining('“Leavers” doesn’t keep out')],
    ],
    [
      'Allow everyone',
      [{ ...STAFF, include: [{ everyone: {} }] }],
      [expect.stringContaining('anyone on the internet')],
    ],
  ])('lists the warnings for %s', (_description, policies, expected) => {
    expect(describeApplicationEffect(VALUES, policies, undefined).warnings.filter(Boolean)).toEqual(
      expected,
    );
  });
});

describe('applications', () => {
  const getApplication = () => findFixture(provider, accessApplications, 'Team wiki');
  const getPath = () => `${ACCOUNT_PATH}/access/apps/${getApplication().id}`;

  test('an edit keeps other destinations, precedences and unknown fields', async () => {
    const privateDestination = { type: 'private', cidr: '10.0.0.0/24' };
    getApplication().destinations.push(privateDestination);
    Object.assign(getApplication(), {
      future_option: 1,
      policies: [{ id: POLICY_IDS.staff, precedence: 40 }],
    });

    await sendChange(provider, 'accessApps.edit', scope =>
      applicationChanges.buildUpdateChange(
        scope,
        getApplication(),
        applyEdits({ address: 'docs.example.com' }),
      ),
    );

    const body = {
      type: 'self_hosted',
      name: 'Team wiki',
      domain: 'docs.example.com',
      destinations: [{ type: 'public', uri: 'docs.example.com' }, privateDestination],
      session_duration: '24h',
      policies: [{ id: POLICY_IDS.staff, precedence: 40 }],
      app_launcher_visible: true,
      http_only_cookie_attribute: true,
      future_option: 1,
    };
    expect(getWriteRequests(provider)).toEqual([{ method: 'PUT', path: getPath(), body }]);
  });

  test('revokes every session', async () => {
    await sendChange(provider, 'accessApps.edit', scope =>
      applicationChanges.buildRevokeChange(scope, getApplication()),
    );

    expect(getWriteRequests(provider)).toEqual([
      { method: 'POST', path: `${getPath()}/revoke_tokens` },
    ]);
  });
});

describe('service tokens', () => {
  const FIELDS = {
    name: 'Uptime monitor',
    duration: '8760h',
    enabled: true,
    tags: { team: 'platform' },
  };
  const clock = { getTime: () => Date.parse('2027-01-01T09:00:00Z') };

  test.each([
    [
      'a rename keeps the tags',
      (scope, token) =>
        tokenChanges.buildUpdateChange(scope, token, applyEdits({ name: 'Monitor' })),
      'PUT',
      '',
      { ...FIELDS, name: 'Monitor' },
    ],
    [
      'turning off keeps the other fields',
      (scope, token) => tokenChanges.buildToggleChange(scope, token, false),
      'PUT',
      '',
      { ...FIELDS, enabled: false },
    ],
    [
      'a rotation sets the end of the grace period',
      (scope, token) => tokenChanges.buildRotateChange(scope, token, 24, clock),
      'POST',
      '/rotate',
      { previous_client_secret_expires_at: '2027-01-02T09:00:00.000Z' },
    ],
    ['a deletion has no body', tokenChanges.buildDeleteChange, 'DELETE', '', undefined],
  ])('%s', async (_description, buildChange, method, pathSuffix, body) => {
    const token = findFixture(provider, serviceTokens, 'Uptime monitor');

    await sendChange(provider, 'accessServiceTokens.edit', scope => buildChange(scope, token));

    expect(getWriteRequests(provider)).toEqual([
      { method, path: `${ACCOUNT_PATH}/access/service_tokens/${token.id}${pathSuffix}`, body },
    ]);
  });
});

describeGatewayRuleChanges(provider);
