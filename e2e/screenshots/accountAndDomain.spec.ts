import type { AppDriver } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

type Step = string | RegExp | ((app: AppDriver) => Promise<unknown>);

const waitForText = text => app => app.getText(text).waitFor();
const enterText = (label, text) => app => app.fill(label, text);
const toggleControl = (name, role) => app => app.press(name, role);

/** Opens the product `title`, then presses each named button and runs each function of `steps`. */
function defineStates(title: string) {
  return (...steps: Step[]) =>
    async (app: AppDriver) => {
      await app.launch();
      await app.openProduct(title);
      for (const step of steps) {
        await (typeof step === 'function' ? step(app) : app.press(step));
      }
    };
}

const openAudit = defineStates('Audit log');
const openMembers = defineStates('Team members');
const openAlerts = defineStates('Email and webhook alerts');
const openUserTokens = defineStates('My API tokens');
const openAccountTokens = defineStates('Account API tokens');
const openSubscriptions = defineStates('Plans and subscriptions');

const ROTATION_STEPS = [
  /^Deploy pipeline/,
  'Rotate secret',
  waitForText(/^The current secret/),
  'Rotate secret',
  waitForText('New secret'),
];

defineScreenshots('account-items', {
  'audit-list': openAudit(waitForText('7 events')),
  'audit-detail': openAudit(/tried to delete/),
  'member-list': openMembers(waitForText('5 members')),
  'member-detail': openMembers(/^contractor@/),
  'member-form': openMembers(/^ops@/, 'Change access', waitForText(/^Choose the least/)),
  'member-removal': openMembers(/^ops@/, 'Remove member'),
  'alert-list': openAlerts(waitForText('Universal SSL Alert')),
  'alert-detail': openAlerts(/^Server errors/, waitForText(/^4.2%/)),
  'alert-filters': openAlerts(/^Server errors/, 'Edit alert'),
  'alert-recipients': openAlerts(/^Server errors/, 'Edit alert', 'Next'),
  'alert-history': openAlerts(/^Sent alerts/, waitForText('2 sent')),
  'token-list': openUserTokens(waitForText('4 tokens')),
  'token-connected': openUserTokens(/This app/),
  'token-account-list': openAccountTokens(waitForText('2 tokens')),
  'token-secret': openAccountTokens(...ROTATION_STEPS),
  'token-secret-discard': openAccountTokens(
    ...ROTATION_STEPS,
    app => app.press(/back$/i, 'link'),
    waitForText(/^Leave without saving/),
  ),
  'subscription-list': openSubscriptions(waitForText('4 subscriptions')),
  'subscription-detail': openSubscriptions(/a year/),
});

const openCreateZone = defineStates('Add a domain');
const openEmail = defineStates('Email forwarding');
const openCertificates = defineStates('Certificates and HSTS');
const openDnssec = defineStates('DNSSEC');
const openRegistrations = defineStates('Domain renewals');
const openLifecycle = defineStates('Pause or remove a domain');

const ZONE_FORM_STEPS = ['Add domain', enterText('Domain', 'https://www.bücher.example/shop')];
const HSTS_FORM_STEPS = [
  waitForText('Browsers insist on HTTPS'),
  /^HSTS/,
  toggleControl(/^HSTS/, 'switch'),
  toggleControl('6 months', 'radio'),
];

defineScreenshots('domain-items', {
  'create-overview': openCreateZone(waitForText('Finish setting up')),
  'create-form': openCreateZone(...ZONE_FORM_STEPS),
  'create-result': openCreateZone(
    ...ZONE_FORM_STEPS,
    'Review',
    waitForText(/Visitors notice nothing/),
    'Add domain',
    waitForText(/^Add the records first/),
  ),
  'create-scan': openCreateZone(
    ...ZONE_FORM_STEPS,
    'Review',
    waitForText(/Visitors notice nothing/),
    'Add domain',
    'Scan for records',
    waitForText('Add 4 records'),
  ),
  'email-list': openEmail(waitForText('5 addresses')),
  'email-detail': openEmail(/^hello@/),
  'email-form-address': openEmail(/^hello@/, 'Edit address'),
  'email-form-action': openEmail(/^hello@/, 'Edit address', 'Next', waitForText('Check again')),
  'email-inboxes': openEmail(/^Inboxes/, waitForText('3 inboxes')),
  'certificate-list': openCertificates(waitForText('4 certificates')),
  'certificate-detail': openCertificates(/^pay\./),
  'certificate-pending': openCertificates(/Validating/),
  'hsts-form': openCertificates(...HSTS_FORM_STEPS),
  'hsts-review': openCertificates(...HSTS_FORM_STEPS, 'Next', 'Review'),
  'dnssec-off': openDnssec(waitForText('How it works')),
  'dnssec-pending': openDnssec(
    'Turn on DNSSEC',
    waitForText(/^Turn on DNSSEC for/),
    'Turn on DNSSEC',
    waitForText('The DS record is ready'),
  ),
  'registration-list': openRegistrations(waitForText('4 domains')),
  'registration-detail': openRegistrations(/^studio\.example/),
  lifecycle: openLifecycle(waitForText('While paused')),
  'lifecycle-pause': openLifecycle(/^Pause Cloudflare/, waitForText(/^Pause Cloudflare on/)),
  'lifecycle-removal': openLifecycle('Remove example.com'),
});
