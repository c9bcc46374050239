import { setUpFakeProvider } from '../../support/fakeProvider';
import { describeD1Databases } from './d1Databases.suite';
import { describeHyperdriveConfigs } from './hyperdrive.suite';
import { describeKvKeys } from './kvKeys.suite';
import { describeKvNamespaces } from './kvNamespaces.suite';
import { describeQueues } from './queues.suite';
import { describeR2Buckets } from './r2Buckets.suite';

const provider = setUpFakeProvider();

describe('kv-namespaces', () => describeKvNamespaces(provider));
describe('kv-keys', () => describeKvKeys(provider));
describe('r2-buckets', () => describeR2Buckets(provider));
describe('d1-databases', () => describeD1Databases(provider));
describe('queues', () => describeQueues(provider));
describe('hyperdrive-configs', () => describeHyperdriveConfigs(provider));
