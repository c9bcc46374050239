import type { ProviderContext } from '../http/context';
import { requireItem } from '../http/errors';
import { defineAccountList, getAccountItems } from './accountList';
import type { Collection } from './providerState';
import { removeListItem } from './removeListItem';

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
    ...defineAccountList(createFixtures),
    list: context => getAccountItems(context, resources),
    require: context => requireItem(resources.list(context), context.req.param(idParameter) ?? ''),
    replace(context, replacement) {
      const list = resources.list(context);
      list[list.indexOf(resources.require(context))] = replacement;
      return replacement;
    },
    remove(context) {
      const resource = resources.require(context);
      removeListItem(resources.list(context), resource);
      return resource;
    },
  };
  return resources;
}
