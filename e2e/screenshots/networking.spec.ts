import { defineScreenshots } from '../support/screenshots';
import {
  chainSteps,
  chooseOption,
  fillField,
  launchProduct,
  scrollToText,
  waitForText,
} from '../support/steps';

const openTunnels = chainSteps(launchProduct('Tunnels'), waitForText('4 tunnels'));
const openOfficeTunnel = chainSteps(openTunnels, /^office-gateway/, waitForText('FRA, AMS'));
const nameTunnel = chainSteps(openTunnels, 'Create tunnel', fillField('Name', 'branch-office'));
const nameHostname = chainSteps(openOfficeTunnel, 'Add hostname', fillField('Subdomain', 'git'));
const enterService = chainSteps(
  nameHostname,
  'Next',
  chooseOption('HTTPS'),
  fillField('Service address', 'localhost:3000'),
);
const openHostnames = chainSteps(launchProduct('Tunnel hostnames'), waitForText('2 hostnames'));
const openRoutes = chainSteps(launchProduct('Private network routes'), waitForText('Connected'));
const enterRange = chainSteps(openRoutes, 'Add route', fillField('IP range', '10.20.0.0/22'));
const openNetworks = chainSteps(launchProduct('Virtual networks'), waitForText('No routes'));
const openLists = chainSteps(launchProduct('IP lists'), waitForText('2 lists'));
const openList = chainSteps(openLists, /^known_scrapers/, waitForText('203.0.113.45'));
const pasteAddresses = (text: string) =>
  chainSteps(openList, 'Add addresses', fillField('IP addresses and ranges', text), 'Review');

defineScreenshots('networking', {
  'tunnel-list': openTunnels,
  'tunnel-detail': openOfficeTunnel,
  'tunnel-actions': chainSteps(
    openTunnels,
    /^production-cluster/,
    /^Get the token/,
    waitForText('Install command'),
    scrollToText('Stop its connectors first'),
  ),
  'tunnel-down': chainSteps(openTunnels, /^warehouse-nas/, waitForText('No connector is running.')),
  'tunnel-form': nameTunnel,
  'tunnel-created': chainSteps(
    nameTunnel,
    'Review',
    waitForText(/^Create the tunnel/),
    'Create tunnel',
    waitForText('Run a connector'),
  ),
  'hostname-list': openHostnames,
  'hostname-detail': chainSteps(
    openHostnames,
    /^wiki/,
    waitForText('Team wiki'),
    waitForText('Missing'),
  ),
  'hostname-form-address': nameHostname,
  'hostname-form-service': enterService,
  'hostname-partial-failure': chainSteps(
    enterService,
    async app => app.provider.injectFault({ type: 'serverError', pathPattern: 'dns_records' }),
    'Review',
    'Save hostname',
    waitForText('Retry the rest'),
  ),
  'route-list': openRoutes,
  'route-detail': chainSteps(openRoutes, /^192\.168\.10\.0/),
  'route-form-range': enterRange,
  'route-form-tunnel': chainSteps(enterRange, 'Next', chooseOption('office-gateway')),
  'network-list': openNetworks,
  'network-detail': chainSteps(openNetworks, /^Staging/),
  'network-form': chainSteps(openNetworks, /^Staging/, 'Edit network'),
  'ip-list-list': openLists,
  'ip-list-detail': openList,
  'ip-list-form': chainSteps(openLists, 'Create list'),
  'ip-list-addresses': chainSteps(openList, 'Show all', chooseOption('203.0.113.46', 'checkbox')),
  'ip-list-removal': chainSteps(
    openList,
    'Show all',
    chooseOption('203.0.113.46', 'checkbox'),
    'Remove 1 address',
    waitForText('Remove 1 address from known_scrapers?'),
    async app => app.provider.injectFault({ type: 'timeout', pathPattern: 'bulk_operations' }),
    'Remove 1 address',
    waitForText('Waiting in Cloudflare’s queue'),
  ),
  'ip-list-problems': pasteAddresses(
    '# From the access log\n198.51.100.14, Login attempts\n198.51.100.300\n203.0.113.9/28',
  ),
  'ip-list-progress': chainSteps(
    pasteAddresses('198.51.100.14\n198.51.100.15\n203.0.113.0/28'),
    async app => app.provider.injectFault({ type: 'timeout', pathPattern: 'bulk_operations' }),
    'Add to list',
    waitForText('Waiting in Cloudflare’s queue'),
  ),
});
