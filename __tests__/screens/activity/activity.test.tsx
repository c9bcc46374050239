import { setUpFakeProvider } from '../../support/fakeProvider';
import { describeActivityEntry } from './activityEntry.suite';
import { describeActivityLog } from './activityLog.suite';

const provider = setUpFakeProvider();

describeActivityLog(provider);
describeActivityEntry(provider);
