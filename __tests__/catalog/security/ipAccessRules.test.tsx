import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { ipAccessRules } from '../../../dev/server/routes/security/ipAccessRuleFixtures';
import { getWriteRequests, setUpFakeProvider, skipContractCheck } from '../../support/fakeProvider';
import { fill, press, select } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';

const RULES_PATH = `/zones/${ZONE_IDS.exampleCom}/firewall/access_rules/rules`;

const provider = setUpFakeProvider();

const renderItem = options => renderWorkspaceItem(provider, 'ip-access-rules', options);
const getFirstRule = () => ipAccessRules.get(provider.state, ZONE_IDS.exampleCom)[0];

async function saveRule() {
  await press('Review');
  await press('Save rule');
}

async function blockAddress(address) {
  await press('Add rule');
  await fill('IP address or range', address);
  await press('Next');
  await press('Block', 'radio');
  await saveRule();
}

test('lists a rule with its note and its action in words', async () => {
  await renderItem();

  expect(await screen.findByRole('button', { name: /192\.0\.2\.0\/24/ })).toHaveTextContent(
    /Office network.*Allow/,
  );
});

test('explains the effect of a rule on its detail page', async () => {
  await renderItem();

  await press(/198\.51\.100\.23/);

  expect(screen.getByText('Block every request from 198.51.100.23.')).toBeOnTheScreen();
});

test('shows a rule with an unknown mode and no note', async () => {
  skipContractCheck();
  Object.assign(getFirstRule(), { mode: 'slow_down', notes: null, created_on: null });
  await renderItem();

  await press(/198\.51\.100\.23/);

  expect(screen.getByText('Slow down')).toBeOnTheScreen();
});

test.each([
  [' 203.0.113.7 ', { target: 'ip', value: '203.0.113.7' }],
  ['203.0.113.7/32', { target: 'ip', value: '203.0.113.7' }],
  ['2001:DB8:1::5/48', { target: 'ip_range', value: '2001:db8:1::/48' }],
])('blocks %j', async (address, configuration) => {
  await renderItem();

  await blockAddress(address);

  await screen.findByText('Rule saved');
  expect(getWriteRequests(provider)).toEqual([
    { method: 'POST', path: RULES_PATH, body: { mode: 'block', notes: '', configuration } },
  ]);
});

test('does not offer to block a country below Enterprise', async () => {
  await renderItem();

  await press('Add rule');
  await press('Country', 'radio');
  await select('Country', 'Albania');
  await press('Next');

  expect(await screen.findByRole('radio', { name: 'Block' })).toBeDisabled();
});

test('reports a duplicate at the address field', async () => {
  await renderItem();

  await blockAddress('198.51.100.23');

  expect(await screen.findByText('There is already a rule for this')).toBeOnTheScreen();
  expect(screen.getByLabelText('IP address or range')).toHaveDisplayValue('198.51.100.23');
});

test('keeps a remote note when only the action is edited', async () => {
  await renderItem();
  await press(/198\.51\.100\.23/);
  await press('Edit rule');
  await press('Managed challenge', 'radio');
  getFirstRule().notes = 'Edited elsewhere';

  await saveRule();

  await screen.findByText('Rule saved');
  expect(getWriteRequests(provider)).toEqual([
    {
      method: 'PATCH',
      path: `${RULES_PATH}/${getFirstRule().id}`,
      body: { mode: 'managed_challenge', notes: 'Edited elsewhere' },
    },
  ]);
});

test('deletes a rule without cascading to other zones', async () => {
  const ruleId = getFirstRule().id;
  await renderItem();
  await press(/198\.51\.100\.23/);

  await press('Delete rule');
  await screen.findByText('Delete the rule for 198.51.100.23?');
  await press('Delete rule');

  await screen.findByText('4 rules');
  expect(getWriteRequests(provider)).toEqual([
    { method: 'DELETE', path: `${RULES_PATH}/${ruleId}`, body: { cascade: 'none' } },
  ]);
});
