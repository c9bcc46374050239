import type { ChangeAvailability } from '../core/change/changeAvailability';
import type { ProviderError } from '../core/errors/providerError';
import {
  getPermissionName,
  getPermissionPath,
  type Permission,
} from '../core/permissions/permission';
import { getTranslator } from '.';

const t = getTranslator('errors');
const tCommon = getTranslator('common');

export interface ErrorDescription {
  title: string;
  message: string;
  /** The provider's code, for support requests. */
  reference?: string;
}

export function formatNeededPermission(permission: Permission): string {
  return tCommon('change.needs', { permission: getPermissionName(permission) });
}

export function describeChangeBlocker({
  blocker,
  permission,
}: ChangeAvailability): string | undefined {
  if (blocker === null) {
    return undefined;
  }
  return blocker === 'denied' ? formatNeededPermission(permission) : tCommon(`change.${blocker}`);
}

function formatReference({ code, httpStatus }: ProviderError): string | undefined {
  if (code !== undefined) {
    return t('code', { code });
  }
  return httpStatus !== undefined && httpStatus >= 400
    ? t('httpStatus', { status: httpStatus })
    : undefined;
}

/** `permission` is the one that the failed request needed. */
export function describeError(
  error: ProviderError,
  permission?: Permission | null,
): ErrorDescription {
  const title = t(`${error.kind}.title`);
  const reference = formatReference(error);
  if (error.isOutcomeUnknown) {
    return {
      title: t('outcomeUnknown.title'),
      message: t('outcomeUnknown.message', { cause: title }),
      reference,
    };
  }
  if (error.kind === 'permissionDenied' && permission) {
    return {
      title: formatNeededPermission(permission),
      message: t('addPermission', { path: getPermissionPath(permission) }),
      reference,
    };
  }
  const providerMessage = error.kind === 'rejected' ? error.message : undefined;
  return { title, message: providerMessage ?? t(`${error.kind}.message`), reference };
}

/** Describes `error` in one line, for a field or a toast. */
export function formatError(error: ProviderError, permission?: Permission | null): string {
  const { title, message } = describeError(error, permission);
  return `${title}. ${message}`;
}
