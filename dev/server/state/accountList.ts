import { ACCOUNT_IDS } from '../fixtureIds';
import type { ProviderContext } from '../http/context';
import { defineCollection, type Collection } from './providerState';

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
