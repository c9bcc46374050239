import { searchCatalog } from '../../../src/catalog/searchCatalog';
import { setUpFakeProvider } from '../../support/fakeProvider';
import { describeWorkerDeployments } from './deployments.suite';
import { describePagesProjects } from './pages.suite';
import { describeWorkerRoutes } from './routes.suite';
import { describeWorkerSchedules } from './schedules.suite';
import { describeWorkerSecrets } from './secrets.suite';
import { describeWorkers } from './workers.suite';

const provider = setUpFakeProvider();

describe('workers', () => describeWorkers(provider));
describe('worker-deployments', () => describeWorkerDeployments(provider));
describe('worker-cron-triggers', () => describeWorkerSchedules(provider));
describe('worker-secrets', () => describeWorkerSecrets(provider));
describe('worker-routes', () => describeWorkerRoutes(provider));
describe('pages-projects', () => describePagesProjects(provider));

test.each([
  ['rollback', 'worker-deployments'],
  ['cron', 'worker-cron-triggers'],
  ['failed build', 'pages-projects'],
  ['environment variable', 'worker-secrets'],
  ['feature flag', 'kv-keys'],
  ['make a bucket public', 'r2-buckets'],
  ['restore a database', 'd1-databases'],
  ['pause a queue', 'queues'],
  ['postgres', 'hyperdrive-configs'],
])('a search for "%s" finds %s first', (searchText, expectedKey) => {
  expect(searchCatalog(searchText)[0].key).toBe(expectedKey);
});
