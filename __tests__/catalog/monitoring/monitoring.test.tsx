import { setUpFakeProvider } from '../../support/fakeProvider';
import { describeHealthChecks } from './healthChecks.suite';
import { describeLoadBalancerPools } from './loadBalancerPools.suite';
import { describeSearchKeywords } from './searchKeywords.suite';
import { describeSecurityEvents } from './securityEvents.suite';
import { describeSpeedTests } from './speedTests.suite';
import { describeWaitingRooms } from './waitingRooms.suite';

const provider = setUpFakeProvider();

describeSecurityEvents(provider);
describeSpeedTests(provider);
describeHealthChecks(provider);
describeLoadBalancerPools(provider);
describeWaitingRooms(provider);
describeSearchKeywords();
