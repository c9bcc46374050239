import type { ReactElement } from 'react';

import { RowGroup } from '../../../components';
import {
  FormChips,
  FormSwitchRow,
  GuidedForm,
  type FormChange,
  type FormStep,
} from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useScopeNames } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatOnOff } from '../../../i18n/format';
import { getZoneSetting, updateZoneSetting } from '../../../services/provider/zoneSettings';
import { zoneSettingQuery } from '../../../store/zoneSettings/zoneSettingQuery';
import { defineFormPage } from '../../shared';
import {
  describeHstsEffect,
  formatMaxAge,
  getMaxAgeOptions,
  HSTS_SETTING_ID,
  hstsSchema,
  toHstsValues,
  type HstsValues,
  type SecurityHeader,
} from './hstsValues';

const t = getTranslator('edgeCertificates');

function createSteps(initialMaxAge: number): FormStep<HstsValues>[] {
  return [
    {
      question: t('hsts.question'),
      fieldNames: ['enabled', 'max_age', 'nosniff'],
      render: ({ control }, { enabled }) => (
        <>
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="enabled"
              title={t('hsts.title')}
              subtitle={t('hsts.enabledHint')}
            />
          </RowGroup>
          {enabled && (
            <FormChips
              control={control}
              name="max_age"
              label={t('hsts.maxAge')}
              hint={t('hsts.maxAgeHint')}
              options={getMaxAgeOptions(initialMaxAge)}
            />
          )}
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="nosniff"
              title={t('hsts.nosniff')}
              subtitle={t('hsts.nosniffHint')}
            />
          </RowGroup>
        </>
      ),
    },
    {
      question: t('hsts.reachQuestion'),
      fieldNames: ['include_subdomains', 'preload'],
      isRelevant: ({ enabled }) => enabled,
      render: ({ control }) => (
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="include_subdomains"
            title={t('hsts.subdomains')}
            subtitle={t('hsts.subdomainsHint')}
          />
          <FormSwitchRow
            control={control}
            name="preload"
            title={t('hsts.preload')}
            subtitle={t('hsts.preloadHint')}
          />
        </RowGroup>
      ),
    },
  ];
}

function HstsForm({
  scope,
  initialValues,
}: {
  scope: ZoneScope;
  initialValues: HstsValues;
}): ReactElement {
  const { zoneName } = useScopeNames(scope);
  return (
    <GuidedForm
      title={t('hsts.title')}
      scope={scope}
      permission="zoneSettings.edit"
      isEdit
      schema={hstsSchema}
      initialValues={initialValues}
      steps={createSteps(initialValues.max_age)}
      independentFieldNames={[]}
      describeValues={values => [
        { label: t('hsts.title'), value: formatOnOff(values.enabled) },
        { label: t('hsts.maxAge'), value: formatMaxAge(values.max_age) },
        { label: t('hsts.subdomains'), value: formatOnOff(values.include_subdomains) },
        { label: t('hsts.preload'), value: formatOnOff(values.preload) },
        { label: t('hsts.nosniff'), value: formatOnOff(values.nosniff) },
      ]}
      describeEffect={values => describeHstsEffect(initialValues, values, zoneName)}
      createChanges={(_values, mergeRemoteValues): FormChange[] => [
        {
          summary: t('hsts.activity', { zoneName }),
          invalidates: [zoneSettingQuery],
          async sendRequest(client) {
            const { value } = await getZoneSetting<SecurityHeader | null>(
              client,
              scope.zoneId,
              HSTS_SETTING_ID,
            );
            return updateZoneSetting(client, scope.zoneId, HSTS_SETTING_ID, {
              ...value,
              strict_transport_security: {
                ...value?.strict_transport_security,
                ...mergeRemoteValues(toHstsValues(value)),
              },
            });
          },
        },
      ]}
      submitLabel={t('hsts.submit')}
      successMessage={t('hsts.saved')}
    />
  );
}

export const hstsFormPage = defineFormPage('hstsForm', HstsForm);
