import { ZONE_IDS } from '../../dev/server/fixtureIds';
import {
  ipAccessRules,
  type IpAccessRule,
} from '../../dev/server/routes/security/ipAccessRuleFixtures';
import { setUpFakeProvider } from '../support/fakeProvider';
import { sendRequest } from './sendRequest';

const RULES_PATH = `/zones/${ZONE_IDS.exampleCom}/firewall/access_rules/rules`;

const provider = setUpFakeProvider();

function getRules(): IpAccessRule[] {
  return ipAccessRules.get(provider.state, ZONE_IDS.exampleCom);
}

test("keeps a rule's notes when its mode changes", async () => {
  const [rule] = getRules();

  await sendRequest(provider, `${RULES_PATH}/${rule?.id}`, {
    method: 'PATCH',
    body: { mode: 'challenge' },
  });

  expect(getRules()[0]).toMatchObject({ mode: 'challenge', notes: 'Repeated login attempts' });
});

test('deletes only the requested rule', async () => {
  const [rule, ...otherRules] = getRules();

  await sendRequest(provider, `${RULES_PATH}/${rule?.id}`, {
    method: 'DELETE',
    body: { cascade: 'none' },
  });

  expect(getRules()).toEqual(otherRules);
});
