import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatDuration, formatList, formatUnknownValue } from '../../../i18n/format';
import type { HealthCheck } from '../../../services/provider/healthChecks';
import { defineStatuses, findOptionLabel, type StatusDescription } from '../../shared';
import { getDefaultPort, type CheckFormValues } from './formValues';

const t = getTranslator('healthChecks');
const tCommon = getTranslator('common');

const describeStatusValue = defineStatuses(
  { healthy: 'success', unhealthy: 'danger', suspended: 'neutral', unknown: 'accent' },
  (key, part) => t(`statuses.${key}.${part}`),
);

export const REGION_OPTIONS = Object.entries(t('regions', { returnObjects: true })).map(
  ([value, label]) => ({ value, label }),
);

export function describeStatus(check: HealthCheck): StatusDescription {
  // `suspended` decides, because `status` can lag behind a pause or a resume.
  const reportedName = check.status === 'suspended' ? 'unknown' : (check.status ?? 'unknown');
  const name = check.suspended ? 'suspended' : reportedName;
  const status = describeStatusValue(name);
  const reason = name === 'unhealthy' && check.failure_reason?.replace(/\.$/, '');
  return reason
    ? {
        ...status,
        explanation: t('failure', { reason, advice: t('statuses.unhealthy.explanation') }),
      }
    : status;
}

function formatRegions(regions: string[]): string {
  const labels = regions.map(
    region => findOptionLabel(REGION_OPTIONS, region) ?? formatUnknownValue(region),
  );
  return formatList(labels) || t('automaticRegion');
}

export function describeProtocol({
  type,
  port,
  path,
  expectedCodes,
}: CheckFormValues): FieldValue[] {
  const httpFields = [
    { label: t('fields.path'), value: path },
    { label: t('fields.expectedCodes'), value: expectedCodes },
  ];
  return [
    { label: t('fields.type'), value: type },
    { label: t('fields.port'), value: port || getDefaultPort(type) },
    ...(type === 'TCP' ? [] : httpFields),
  ];
}

export function describeSchedule({
  interval,
  failureCount,
  regions,
}: CheckFormValues): FieldValue[] {
  return [
    { label: t('fields.interval'), value: formatDuration(interval) },
    { label: t('fields.failureCount'), value: t('failureCount', { count: failureCount }) },
    { label: t('fields.regions'), value: formatRegions(regions) },
  ];
}

export function describeCheck(values: CheckFormValues): FieldValue[] {
  return [
    { label: tCommon('name'), value: values.name },
    { label: t('fields.address'), value: values.address },
    ...describeProtocol(values),
    ...describeSchedule(values),
    { label: t('fields.description'), value: values.description },
  ];
}
