import { searchCatalog } from '../../../src/catalog/searchCatalog';

export function describeSearchKeywords() {
  test.each([
    ['ddos', 'under-attack-mode'],
    ['ray id', 'security-events'],
    ['bot fight mode', 'bot-protection'],
    ['always online', 'cache-settings'],
    ['origin shield', 'tiered-cache'],
    ['rocket loader', 'speed-settings'],
    ['lighthouse', 'speed-tests'],
    ['uptime', 'health-checks'],
    ['drain a server', 'load-balancer-pools'],
    ['ticket sale', 'waiting-rooms'],
    ['websockets', 'network-settings'],
  ])('searching for %j finds %s first', (searchText, expectedKey) => {
    expect(searchCatalog(searchText)[0].key).toBe(expectedKey);
  });
}
