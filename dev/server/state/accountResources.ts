import { ACCOUNT_IDS } from '../fixtureIds';
import type { ProviderContext } from '../http/context';
import { requireItem } from '../http/errors';
import { defineCollection, type Collection } from './providerState';

interface AccountResources<Resource> extends Collection<Resource[]> {
  /** Returns the stored array of the request's account. */
  list: (context: ProviderContext) => Resource[];
  /** Returns the resource that the request's path identifies, or throws a 404. */
  require: (context: ProviderContext) => Resource;
  replace: (context: ProviderContext, replacement: Resource) => Resource;
  remove: (context: ProviderContext) => Resource;
}

/** Declares resources keyed by account id. The sandbox account starts without any. */
export function defineAccountResources<Resource extends { id: string }>(
  idParameter: string,
  createFixtures: () => Resource[],
): AccountResources<Resource> {
  const resources: AccountResources<Resource> = {
    ...defineCollection(accountId => (accountId === ACCOUNT_IDS.sandbox ? [] : createFixtures())),
    list: context => resources.get(context.var.state, context.var.account.id),
    require: context => requireItem(resources.list(context), context.req.param(idParameter) ?? ''),
    replace(context, replacement) {
      const list = resources.list(context);
      list[list.indexOf(resources.require(context))] = replacement;
      return replacement;
    },
    remove(context) {
      const resource = resources.require(context);
      resources.list(context).splice(resources.list(context).indexOf(resource), 1);
      return resource;
    },
  };
  return resources;
}
