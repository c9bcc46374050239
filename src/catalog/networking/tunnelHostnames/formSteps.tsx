import { RowGroup } from '../../../components';
import {
  FormChips,
  FormSelect,
  FormSwitchRow,
  FormTextField,
  type FormStep,
} from '../../../containers';
import { buildService, SERVICE_PROTOCOLS } from '../../../core/tunnel/originService';
import type { Zone } from '../../../core/zone/zone';
import { getTranslator } from '../../../i18n';
import type { HostnameFormValues } from './formValues';

const t = getTranslator('tunnelHostnames');

const PATH_FIELD = {
  name: 'path',
  variant: 'code',
  label: t('fields.path'),
  placeholder: t('allPaths'),
  hint: t('form.pathHint'),
} as const;

/** Without `zones`, which a token limited to tunnels cannot list, the whole hostname is typed. */
export function createAddressStep(zones: readonly Zone[]): FormStep<HostnameFormValues> {
  const hasZones = zones.length > 0;
  return {
    question: t('form.addressQuestion'),
    fieldNames: ['subdomain', 'path'],
    render: ({ control }) => (
      <>
        <FormTextField
          control={control}
          name="subdomain"
          variant="code"
          keyboardType="email-address"
          label={t(hasZones ? 'form.subdomain' : 'fields.hostname')}
          hint={t(hasZones ? 'form.subdomainHint' : 'form.hostnameHint')}
        />
        {hasZones && (
          <FormSelect
            control={control}
            name="zoneName"
            label={t('form.domain')}
            options={zones.map(zone => ({ value: zone.name, label: zone.displayName }))}
          />
        )}
        <FormTextField control={control} {...PATH_FIELD} />
        {hasZones && (
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="createsDnsRecord"
              title={t('form.createsDnsRecord')}
              subtitle={t('form.createsDnsRecordHint')}
            />
          </RowGroup>
        )}
      </>
    ),
  };
}

/** An edit has no address step, so it shows the path here. */
export function createServiceStep(isEdit: boolean): FormStep<HostnameFormValues> {
  return {
    question: t('form.serviceQuestion'),
    fieldNames: isEdit ? ['address', 'path'] : ['address'],
    render: ({ control }, values) => (
      <>
        <FormChips
          control={control}
          name="protocol"
          label={t('form.protocol')}
          options={SERVICE_PROTOCOLS.map(value => ({ value, label: t(`form.protocols.${value}`) }))}
        />
        <FormTextField
          control={control}
          name="address"
          variant="code"
          keyboardType="url"
          label={t('form.address')}
          hint={t(values.protocol === 'other' ? 'form.otherAddressHint' : 'form.addressHint')}
        />
        {(values.skipsTlsVerification ||
          (buildService(values) ?? values.protocol).startsWith('https')) && (
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="skipsTlsVerification"
              title={t('form.skipsTlsVerification')}
              subtitle={t('form.skipsTlsVerificationHint')}
            />
          </RowGroup>
        )}
        {isEdit && <FormTextField control={control} {...PATH_FIELD} />}
      </>
    ),
  };
}
