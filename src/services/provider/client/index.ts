export { encodePath } from './encodePath';
export { listAllByCursor, listAllPages, type ListOptions } from './pagination';
export { createProviderClient, type ProviderClient } from './providerClient';
