import { setUpFakeProvider } from '../support/fakeProvider';
import { describeAppLock } from './appLock.suite';
import { describeConnectivity } from './connectivity.suite';
import { describeLinkParser } from './linkParser.suite';
import { describeNotifications } from './notifications.suite';
import { describeStorage } from './storage.suite';

const provider = setUpFakeProvider();

describeAppLock(provider);
describeConnectivity(provider);
describeLinkParser();
describeNotifications(provider);
describeStorage(provider);
