import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';

import type { ChangeConfirmation, FormChange } from '../../../containers';
import { ProviderRequestError, toProviderError } from '../../../core/errors/providerError';
import { toAccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { formatOnOff } from '../../../i18n/format';
import {
  createR2Bucket,
  DEFAULT_JURISDICTION,
  deleteR2Bucket,
  setR2PublicAccess,
  type R2BucketInput,
  type R2Domain,
  type R2JurisdictionTarget,
} from '../../../services/provider/r2Buckets';
import type { Change } from '../../../store/changes/change';
import { formatEnabledDomains } from './presentation';
import {
  r2BucketQuery,
  r2BucketsQuery,
  r2CustomDomainsQuery,
  r2ManagedDomainQuery,
  r2RestrictedBucketsQuery,
  type BucketScope,
} from './queries';

const t = getTranslator('r2Buckets');

const LIST_QUERIES = [r2BucketsQuery, r2RestrictedBucketsQuery];

// An account can be refused a jurisdiction, which says nothing about the token's permission.
function rethrowCreationError(caughtError: unknown, jurisdiction: string): never {
  const error = toProviderError(caughtError);
  throw new ProviderRequestError(
    error.kind === 'permissionDenied' && jurisdiction !== DEFAULT_JURISDICTION
      ? { ...error, kind: 'rejected', message: t('form.jurisdictionRefused') }
      : error,
  );
}

export function buildBucketCreation(
  target: R2JurisdictionTarget,
  input: R2BucketInput,
  onCreated: () => void,
): FormChange {
  return {
    summary: t('activity.create', { name: input.name }),
    // These reads are keyed by name, which a deleted bucket can have had.
    invalidates: [...LIST_QUERIES, r2BucketQuery, r2ManagedDomainQuery, r2CustomDomainsQuery],
    sendRequest: client =>
      createR2Bucket(client, target, input).then(onCreated, (error: unknown) =>
        rethrowCreationError(error, target.jurisdiction),
      ),
  };
}

export function buildBucketDeletion(target: BucketScope): Change {
  return {
    scope: toAccountScope(target),
    permission: 'workersR2.edit',
    summary: t('activity.delete', { name: target.bucketName }),
    invalidates: LIST_QUERIES,
    sendRequest: client => deleteR2Bucket(client, target),
  };
}

/** Confirms turning the r2.dev address on when it is off, and off when it is on. */
export function buildPublicAccessConfirmation(
  target: BucketScope,
  { enabled }: R2Domain,
  customDomains: readonly R2Domain[] = [],
): ChangeConfirmation {
  const name = target.bucketName;
  const operation = enabled ? 'disable' : 'enable';
  const domains = formatEnabledDomains(customDomains);
  return {
    title: t(`${operation}.title`, { name }),
    message: t(`${operation}.message`),
    warning: enabled && domains !== '' ? t('disable.warning', { domains }) : undefined,
    confirmLabel: t(`${operation}.confirm`),
    icon: enabled ? Lock : Globe,
    isDestructive: true,
    typedName: enabled ? undefined : name,
    successMessage: t(`${operation}.done`),
    change: {
      scope: toAccountScope(target),
      permission: 'workersR2.edit',
      summary: t(`activity.${operation}`, { name }),
      fieldChanges: [
        {
          label: t('access.managedDomain'),
          before: formatOnOff(enabled),
          after: formatOnOff(!enabled),
        },
      ],
      invalidates: [r2ManagedDomainQuery],
      sendRequest: client => setR2PublicAccess(client, target, !enabled),
    },
  };
}
