import type { ProviderContext } from '../../http/context';
import { sendPage } from '../../http/pagination';
import type { SoftDeletable } from './tunnelFixtures';

export function isLive(resource: SoftDeletable): boolean {
  return resource.deleted_at === undefined;
}

/** Without the `is_deleted` parameter, the page includes deleted resources. */
export function sendFilteredPage(context: ProviderContext, resources: SoftDeletable[]): Response {
  const filter = context.req.query('is_deleted');
  const matches = resources.filter(
    resource => filter === undefined || isLive(resource) === (filter === 'false'),
  );
  return sendPage(context, matches, { maxPageSize: 1000, hasTotalPages: false });
}
