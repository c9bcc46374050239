import { ACCOUNT_IDS } from '../../fixtureIds';
import type { ProviderContext } from '../../http/context';
import { ApiError, type ApiMessage } from '../../http/errors';
import { defineCollection, type Collection } from '../../state/providerState';

/** A list per account id. The sandbox account starts empty, and every other one with the fixtures. */
export function defineAccountList<Item>(
  createFixtures: (accountId: string) => Item[],
): Collection<Item[]> {
  return defineCollection(accountId =>
    accountId === ACCOUNT_IDS.sandbox ? [] : createFixtures(accountId),
  );
}

export function getAccountItems<Item>(
  context: ProviderContext,
  collection: Collection<Item[]>,
): Item[] {
  return collection.get(context.var.state, context.var.account.id);
}

/** Returns `item`, or throws a 404 with `notFoundError` when it is undefined. */
export function requireFound<Item>(item: Item | undefined, notFoundError: ApiMessage): Item {
  if (item === undefined) {
    throw new ApiError(404, notFoundError);
  }
  return item;
}

export function removeListItem<Item>(items: Item[], item: Item): void {
  items.splice(items.indexOf(item), 1);
}
