import { z } from 'zod';

import { ACCOUNT_IDS } from '../../fixtureIds';
import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { getCursorPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { generateId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { removeListItem } from '../../state/removeListItem';
import { getTimestamp } from '../../state/timestamps';
import { ruleLists, type RuleList, type RuleListItem } from './ruleListFixtures';

const LISTS_PATH = '/accounts/:accountId/rules/lists';
const LIST_PATH = `${LISTS_PATH}/:listId`;
const ITEMS_PATH = `${LIST_PATH}/items`;

interface BulkOperation {
  id: string;
  status: 'pending' | 'running' | 'completed' | 'failed';
  completed?: string;
  error?: string;
}

/** Keyed by account id. Each status request advances an operation by one state. */
const bulkOperations = defineCollection(
  (): (BulkOperation & { list: RuleList; nextItems: RuleListItem[] })[] => [],
);

/** Keyed by account id: the maximum number of items across its lists. */
export const ruleListItemQuotas = defineCollection(() => 10_000);

const descriptionSchema = z.object({ description: z.string().max(500).optional() });
const createSchema = descriptionSchema.extend({
  name: z.string().max(50).regex(/^\w+$/),
  kind: z.enum(['ip', 'redirect', 'hostname', 'asn']),
});
const getPrefixLength = (cidr: string): number => Number(cidr.split('/')[1]);
const ipSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4().refine(cidr => getPrefixLength(cidr) >= 8),
  z.cidrv6().refine(cidr => getPrefixLength(cidr) >= 12),
]);
const addItemsSchema = z.array(z.object({ ip: ipSchema, comment: z.string().max(500).optional() }));
const deleteItemsSchema = z.object({ items: z.array(z.object({ id: z.string() })).min(1) });

const requireRead = requirePermission('Account Filter Lists Read', 'Account Filter Lists Edit');
const requireWrite = requirePermission('Account Filter Lists Edit');

function getLists(context: ProviderContext): RuleList[] {
  return ruleLists.get(context.var.state, context.var.account.id);
}

function requireList(context: ProviderContext): RuleList {
  return requireItem(getLists(context), context.req.param('listId') ?? '');
}

function serializeList({ items, ...list }: RuleList): object {
  return { ...list, num_items: items.length };
}

function startOperation(context: ProviderContext, nextItems: RuleListItem[]): Response {
  const { state, account } = context.var;
  const operations = bulkOperations.get(state, account.id);
  if (operations.some(operation => operation.completed === undefined)) {
    throw new ApiError(409, { code: 10040, message: 'Another bulk operation is in progress' });
  }
  const id = generateId(state);
  operations.push({ id, status: 'pending', list: requireList(context), nextItems });
  return sendResult(context, { operation_id: id });
}

export const ruleListRoutes = createRouteApp();

ruleListRoutes.get(`${LISTS_PATH}/bulk_operations/:operationId`, requireRead, context => {
  const { state, account } = context.var;
  const operation = requireItem(
    bulkOperations.get(state, account.id),
    context.req.param('operationId'),
  );
  if (operation.status === 'pending') {
    operation.status = 'running';
  } else if (operation.status === 'running') {
    const allItems = getLists(context).flatMap(list =>
      list === operation.list ? operation.nextItems : list.items,
    );
    operation.completed = getTimestamp();
    if (allItems.length > ruleListItemQuotas.get(state, account.id)) {
      operation.status = 'failed';
      operation.error = 'This list is at the maximum number of items';
    } else {
      operation.status = 'completed';
      Object.assign(operation.list, { items: operation.nextItems, modified_on: getTimestamp() });
    }
  }
  const { id, status, completed, error } = operation;
  return sendResult(context, { id, status, completed, error });
});

ruleListRoutes.get(LISTS_PATH, requireRead, context =>
  sendResult(context, getLists(context).map(serializeList)),
);

ruleListRoutes.get(LIST_PATH, requireRead, context =>
  sendResult(context, serializeList(requireList(context))),
);

ruleListRoutes.post(LISTS_PATH, requireWrite, async context => {
  const fields = await parseBody(context, createSchema);
  const lists = getLists(context);
  if (lists.some(({ name }) => name === fields.name)) {
    throw new ApiError(400, {
      code: 10021,
      message: 'A list with this name already exists',
      source: { pointer: '/name' },
    });
  }
  // The sandbox account is the only one without a paid zone.
  if (lists.length >= (context.var.account.id === ACCOUNT_IDS.sandbox ? 1 : 10)) {
    throw new ApiError(400, {
      code: 10019,
      message: 'This account is at the maximum number of lists',
    });
  }
  const list = {
    id: generateId(context.var.state),
    ...fields,
    num_referencing_filters: 0,
    created_on: getTimestamp(),
    modified_on: getTimestamp(),
    items: [],
  };
  lists.push(list);
  return sendResult(context, serializeList(list));
});

ruleListRoutes.put(LIST_PATH, requireWrite, async context => {
  const { description } = await parseBody(context, descriptionSchema);
  const list = Object.assign(requireList(context), { description, modified_on: getTimestamp() });
  return sendResult(context, serializeList(list));
});

ruleListRoutes.delete(LIST_PATH, requireWrite, context => {
  const list = requireList(context);
  if (list.num_referencing_filters > 0) {
    throw new ApiError(400, { code: 10030, message: 'This list is referenced by a rule' });
  }
  removeListItem(getLists(context), list);
  return sendResult(context, { id: list.id });
});

ruleListRoutes.get(ITEMS_PATH, requireRead, context => {
  const { items, resultInfo } = getCursorPage(context, requireList(context).items, {
    defaultPageSize: 25,
    maxPageSize: 500,
  });
  return sendResult(context, items, {
    resultInfo: { cursors: { after: resultInfo.cursor || undefined } },
  });
});

// An item whose address is already listed replaces the existing one.
ruleListRoutes.post(ITEMS_PATH, requireWrite, async context => {
  const addedItems = (await parseBody(context, addItemsSchema)).map(item => ({
    id: generateId(context.var.state),
    ...item,
    created_on: getTimestamp(),
    modified_on: getTimestamp(),
  }));
  const itemsByIp = new Map(
    [...requireList(context).items, ...addedItems].map(item => [item.ip, item]),
  );
  return startOperation(context, [...itemsByIp.values()]);
});

ruleListRoutes.delete(ITEMS_PATH, requireWrite, async context => {
  const deletedIds = (await parseBody(context, deleteItemsSchema)).items.map(({ id }) => id);
  return startOperation(
    context,
    requireList(context).items.filter(({ id }) => !deletedIds.includes(id)),
  );
});
