import type { ReactElement } from 'react';
import { z } from 'zod';

import {
  createNormalizedTextSchema,
  FormSelect,
  FormTextField,
  GuidedForm,
} from '../../../containers';
import { isHostnameInZone } from '../../../core/network/hostname';
import { normalizePageAddress, parsePageAddress } from '../../../core/network/pageAddress';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import {
  DEFAULT_TEST_REGION,
  type SpeedTestAvailability,
  type TestRegion,
  type TestTarget,
} from '../../../services/provider/speedTests';
import { defineFormPage, locateErrorByPointer } from '../../shared';
import { buildRunChange } from './changes';
import { formatRegion } from './presentation';
import { testAvailabilityQuery } from './queries';

const t = getTranslator('speedTests');

function createSchema(zoneName: string): z.ZodType<TestTarget, TestTarget> {
  return z.object({
    url: createNormalizedTextSchema(
      text => normalizePageAddress(text, zoneName),
      t('form.invalidUrl', { zoneName }),
    ).refine(
      url => isHostnameInZone(parsePageAddress(url)?.hostname ?? zoneName, zoneName),
      t('form.foreignUrl', { zoneName }),
    ),
    region: z.string(),
  });
}

function getPlanRegions({
  quota,
  regions,
  regionsPerPlan,
}: SpeedTestAvailability = {}): TestRegion[] {
  return regionsPerPlan?.[quota?.plan ?? ''] ?? regions ?? [{ value: DEFAULT_TEST_REGION }];
}

function SpeedTestForm({ scope }: { scope: ZoneScope }): ReactElement {
  const zoneName = useZone(scope)?.name ?? '';
  const regions = getPlanRegions(useProviderQuery(testAvailabilityQuery, scope).data);
  const getRegionLabel = (value: string): string =>
    formatRegion(regions.find(region => region.value === value) ?? { value });
  return (
    <GuidedForm
      title={t('add')}
      scope={scope}
      permission="zoneSettings.edit"
      schema={createSchema(zoneName)}
      initialValues={{ url: `${zoneName}/`, region: DEFAULT_TEST_REGION }}
      steps={[
        {
          question: t('form.question'),
          fieldNames: ['url', 'region'],
          render: ({ control }) => (
            <>
              <FormTextField
                control={control}
                name="url"
                variant="code"
                keyboardType="url"
                label={t('fields.url')}
                hint={t('form.urlHint')}
              />
              <FormSelect
                control={control}
                name="region"
                label={t('fields.region')}
                options={regions.map(region => ({
                  value: region.value,
                  label: formatRegion(region),
                }))}
              />
            </>
          ),
        },
      ]}
      describeValues={({ url, region }) => [
        { label: t('fields.url'), value: url },
        { label: t('fields.region'), value: getRegionLabel(region) },
      ]}
      describeEffect={({ url, region }) => ({
        sentence: t('run.effect', { url, region: getRegionLabel(region) }),
        emphasis: [url, getRegionLabel(region)],
      })}
      createChanges={target => [buildRunChange(scope, target)]}
      locateError={error => locateErrorByPointer(error, { '/region': 'region' })}
      submitLabel={t('run.action')}
      successMessage={t('run.done')}
    />
  );
}

export const speedTestFormPage = defineFormPage('speedTestForm', SpeedTestForm);
