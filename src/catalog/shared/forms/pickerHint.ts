import type { QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatError, formatNeededPermission } from '../../../i18n/describeError';

const t = getTranslator('common');

/** Explains why a picker that `query` fills has no options yet. */
export function getPickerHint({
  data,
  error,
  isFetching,
  permission,
}: QueryResult): string | undefined {
  if (data !== undefined) {
    return undefined;
  }
  if (error) {
    return formatError(error, permission);
  }
  // An optional query is skipped when its permission is denied.
  return !isFetching && permission !== null ? formatNeededPermission(permission) : t('loading');
}
