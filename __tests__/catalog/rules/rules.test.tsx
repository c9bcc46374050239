import { setUpFakeProvider } from '../../support/fakeProvider';
import { describeChanges } from './changes.suite';
import { describeConcurrentEdits } from './concurrentEdits.suite';
import { describeFirewallRules } from './firewall.suite';
import { describeFormValues } from './formValues.suite';
import { describeProductForms } from './productForms.suite';
import { describeSentences } from './sentences.suite';
import { describeWarnings } from './warnings.suite';

const provider = setUpFakeProvider();

describeSentences();
describeWarnings();
describeFormValues(provider);
describeConcurrentEdits(provider);
describeChanges(provider);
describeFirewallRules(provider);
describeProductForms(provider);
