import { createRouteApp } from '../../http/context';
import { sendPage } from '../../http/pagination';
import { requirePermission } from '../../middleware/authorization';
import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { hasPlan, zones } from '../../state/zones';

const FIXTURES = [
  { name: 'Workers Paid', price: 5, frequency: 'monthly', state: 'Paid' },
  { name: 'Load Balancing', price: 15, frequency: 'monthly', state: 'AwaitingPayment' },
  { name: 'Argo Smart Routing', price: 5, frequency: 'monthly', state: 'Cancelled' },
];

const subscriptions = defineCollection((accountId, state) => {
  const zonePlans = zones
    .get(state, accountId)
    .filter(zone => hasPlan(zone, 'pro'))
    .map(zone => ({
      name: zone.plan.name,
      price: hasPlan(zone, 'business') ? 2400 : 240,
      frequency: 'yearly',
      state: 'Paid',
      zone: { id: zone.id, name: zone.name },
      component_values: [{ name: 'page_rules', value: zone.meta.page_rule_quota }],
    }));
  return (zonePlans.length === 0 ? [] : [...zonePlans, ...FIXTURES]).map(
    ({ name, ...fields }, index) => ({
      ...fields,
      id: deriveId('subscription', accountId, index),
      currency: 'USD',
      rate_plan: { public_name: name, currency: 'USD', is_contract: false },
      current_period_start: getTimestamp({ days: -12 }),
      current_period_end: getTimestamp({ days: fields.frequency === 'yearly' ? 353 : 18 }),
    }),
  );
});

export const subscriptionRoutes = createRouteApp();

subscriptionRoutes.get(
  '/accounts/:accountId/subscriptions',
  requirePermission('Billing Read'),
  context =>
    sendPage(context, subscriptions.get(context.var.state, context.var.account.id), {
      maxPageSize: 50,
      hasTotalPages: false,
    }),
);
