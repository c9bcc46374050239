import type { ConnectionScope } from '../../core/scope/providerScope';
import type { Inventory } from '../../core/zone/zone';
import { fetchInventory } from '../../services/provider/zones';
import { defineProviderQuery } from '../queries/defineProviderQuery';

export const inventoryQuery = defineProviderQuery<ConnectionScope, Inventory>({
  name: 'inventory',
  permission: null,
  isPersisted: true,
  staleAfterSeconds: 60,
  fetch: fetchInventory,
});
