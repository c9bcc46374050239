import { setUpFakeProvider } from '../../support/fakeProvider';
import { describeAnalytics } from './analytics.suite';
import { describeHealth } from './health.suite';
import { describeZoneSettings } from './settings.suite';

const provider = setUpFakeProvider();

describeAnalytics(provider);
describeZoneSettings(provider);
describeHealth(provider);
