import type { ReactElement } from 'react';

import {
  GuidedForm,
  type FormChange,
  type FormEffect,
  type MergeRemoteValues,
} from '../../../containers';
import type { FieldValue } from '../../../core/change/fieldChanges';
import type { AccountScope } from '../../../core/scope/providerScope';
import { hasSameMatcher, type IngressEntry, type IngressRule } from '../../../core/tunnel/ingress';
import { getTunnelDnsTarget } from '../../../core/tunnel/tunnelDns';
import { findZoneForHostname, type Zone } from '../../../core/zone/zone';
import { useAccountZones, useCatalogScope, useProviderQuery, useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { Tunnel } from '../../../services/provider/tunnels';
import { defineFormPage } from '../../shared';
import { buildAddChange, buildDnsRecordChange, buildUpdateChange } from './changes';
import { createAddressStep, createServiceStep } from './formSteps';
import {
  applyFormValues,
  createHostnameFormSchema,
  toFormValues,
  toNewRule,
  type HostnameFormValues,
} from './formValues';
import { describeRule, formatRuleName } from './presentation';
import { tunnelHostnamesQuery } from './queries';

const t = getTranslator('tunnelHostnames');

interface HostnameFormProps {
  scope: AccountScope;
  tunnel: Tunnel;
  /** The entry to edit. */
  entry?: IngressEntry;
}

function HostnameForm({ scope, tunnel, entry }: HostnameFormProps): ReactElement {
  const zones = useAccountZones(scope);
  const defaultZoneName = useZone(useCatalogScope())?.name ?? '';
  const { data: entries = [] } = useProviderQuery(tunnelHostnamesQuery, {
    ...scope,
    tunnelId: tunnel.id,
  });
  const otherRules = entries
    .map(({ rule }) => rule)
    .filter(rule => !entry || !hasSameMatcher(rule, entry.rule));
  const zoneNames = zones.map(zone => zone.name);
  const isEdit = entry !== undefined;

  function buildRule(values: HostnameFormValues): IngressRule {
    return entry ? applyFormValues(entry.rule, values) : toNewRule(values, zoneNames);
  }

  function findDnsZone(values: HostnameFormValues): Zone | undefined {
    return values.createsDnsRecord
      ? findZoneForHostname(zones, buildRule(values).hostname ?? '')
      : undefined;
  }

  function describeValues(values: HostnameFormValues): FieldValue[] {
    const zoneName = findDnsZone(values)?.displayName;
    return [
      ...describeRule(buildRule(values)),
      {
        label: t('fields.dnsRecord'),
        value: zoneName ? t('form.dnsRecordValue', { zoneName }) : '',
      },
    ];
  }

  function describeEffect(values: HostnameFormValues): FormEffect {
    const rule = buildRule(values);
    const names = {
      hostname: formatRuleName(rule),
      tunnelName: tunnel.name,
      service: rule.service,
    };
    const dnsWarning = t('form.dnsWarning', { target: getTunnelDnsTarget(tunnel.id) });
    return {
      sentence: t('form.effect', names),
      emphasis: Object.values(names),
      warnings: isEdit ? [] : [t('form.publicWarning'), !findDnsZone(values) && dnsWarning],
    };
  }

  function createChanges(
    values: HostnameFormValues,
    mergeRemoteValues: MergeRemoteValues<HostnameFormValues>,
  ): FormChange[] {
    if (entry) {
      return [buildUpdateChange(scope, tunnel, entry, mergeRemoteValues)];
    }
    const rule = buildRule(values);
    const zone = findDnsZone(values);
    const addChange = buildAddChange(scope, tunnel, rule);
    return zone && rule.hostname
      ? [addChange, buildDnsRecordChange({ ...scope, zoneId: zone.id }, tunnel.id, rule.hostname)]
      : [addChange];
  }

  return (
    <GuidedForm
      title={t(isEdit ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="tunnel.edit"
      isEdit={isEdit}
      schema={createHostnameFormSchema({ buildRule, otherRules, isEdit })}
      initialValues={
        entry
          ? toFormValues(entry.rule)
          : {
              ...toFormValues({ service: 'http://' }),
              zoneName: defaultZoneName,
              createsDnsRecord: true,
            }
      }
      steps={
        isEdit ? [createServiceStep(true)] : [createAddressStep(zones), createServiceStep(false)]
      }
      describeValues={describeValues}
      describeEffect={describeEffect}
      createChanges={createChanges}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const hostnameFormPage = defineFormPage('tunnelHostnameForm', HostnameForm);
