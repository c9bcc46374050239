import { defineScreenshots } from '../support/screenshots';
import { chainSteps, chooseOption, fillField, launchProduct, waitForText } from '../support/steps';

const openPolicies = chainSteps(launchProduct('Access policies'), waitForText('Deploy pipeline'));
const openPolicy = chainSteps(openPolicies, /^Administrators/);
const editIncludeRules = chainSteps(
  openPolicy,
  'Edit policy',
  'Next',
  fillField('Emails', 'ops@example.com\nsecurity@example.com'),
);
const openApplications = chainSteps(launchProduct('Protected apps'), waitForText('5 apps'));
const nameApplication = chainSteps(
  openApplications,
  'Protect an app',
  fillField('Address', 'git.example.com'),
  fillField('Name', 'Code hosting'),
);
const choosePolicy = chainSteps(nameApplication, 'Next', chooseOption('Staff', 'checkbox'));
const openTokens = chainSteps(launchProduct('Service tokens'), waitForText('4 tokens'));
const nameToken = chainSteps(openTokens, 'Create token', fillField('Name', 'Status page'));
const openUsers = chainSteps(launchProduct('Users and sessions'), waitForText('4 users'));
const openUser = chainSteps(openUsers, /^support@/, waitForText('Front desk'));
const openRules = chainSteps(launchProduct('Web filtering'), waitForText('5 rules, run in order'));
const enterDomains = chainSteps(
  openRules,
  'Add rule',
  fillField('Domains', 'games.example\nbets.example'),
);
const openDevices = chainSteps(launchProduct('Enrolled devices'), waitForText('5 devices'));

defineScreenshots('zero-trust', {
  'not-enabled': chainSteps(
    launchProduct('Access policies', 'noZones'),
    waitForText('Check again'),
  ),
  'policy-list': openPolicies,
  'policy-detail': chainSteps(openPolicy, waitForText('Shop admin')),
  'policy-form-action': chainSteps(openPolicies, 'Add policy'),
  'policy-form-include': editIncludeRules,
  'policy-form-limits': chainSteps(editIncludeRules, 'Next'),
  'policy-review': chainSteps(editIncludeRules, 'Next', 'Review'),
  'app-list': openApplications,
  'app-detail': chainSteps(openApplications, /^Shop admin/, waitForText('Deploy pipeline')),
  'app-form-address': nameApplication,
  'app-form-policies': choosePolicy,
  'app-form-session': chainSteps(choosePolicy, 'Next'),
  'token-list': openTokens,
  'token-detail': chainSteps(openTokens, /^Uptime monitor/),
  'token-form': nameToken,
  'token-secret': chainSteps(
    nameToken,
    'Review',
    waitForText(/^Create the token/),
    'Create token',
    waitForText('Client secret'),
  ),
  'token-rotation': chainSteps(openTokens, /^Uptime monitor/, 'Replace secret'),
  'user-list': openUsers,
  'user-detail': openUser,
  'user-sign-out': chainSteps(openUser, 'Sign out user'),
  'gateway-list': openRules,
  'gateway-detail': chainSteps(openRules, /Streaming at work/),
  'gateway-form-domains': enterDomains,
  'gateway-form-action': chainSteps(openRules, /Streaming at work/, 'Edit rule', 'Next'),
  'gateway-review': chainSteps(enterDomains, 'Next', fillField('Name', 'Games'), 'Review'),
  'device-list': openDevices,
  'device-detail': chainSteps(openDevices, /^Studio tablet/),
  'device-removal': chainSteps(openDevices, /^Studio tablet/, 'Remove device'),
});
