import { setUpFakeProvider } from '../../support/fakeProvider';
import { describeIpLists } from './ipLists.suite';
import { describePrivateNetworks } from './privateNetworks.suite';
import { describeTunnelHostnames, describeTunnels } from './tunnels.suite';

const provider = setUpFakeProvider();

describeTunnels(provider);
describeTunnelHostnames(provider);
describePrivateNetworks(provider);
describeIpLists(provider);
