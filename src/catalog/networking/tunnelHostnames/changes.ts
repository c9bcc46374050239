import type { FormChange, MergeRemoteValues } from '../../../containers';
import { diffFieldValues } from '../../../core/change/fieldChanges';
import { hasErrorKind, requireResource } from '../../../core/errors/providerError';
import { formatHostname } from '../../../core/network/hostname';
import type { AccountScope, ZoneScope } from '../../../core/scope/providerScope';
import {
  findIngressRule,
  hasSameMatcher,
  insertIngressRule,
  type IngressEntry,
  type IngressRule,
} from '../../../core/tunnel/ingress';
import { getTunnelDnsStatus, getTunnelDnsTarget } from '../../../core/tunnel/tunnelDns';
import { getTranslator } from '../../../i18n';
import { createDnsRecord, listDnsRecords } from '../../../services/provider/dnsRecords';
import { updateTunnelIngress, type Tunnel } from '../../../services/provider/tunnels';
import type { Change } from '../../../store/changes/change';
import { assertUnchanged } from '../../../store/changes/undoHandler';
import { dnsRecordsQuery } from '../../../store/dns/dnsRecordsQuery';
import { applyFormValues, toFormValues, type HostnameFormValues } from './formValues';
import { describeRule, formatRuleName } from './presentation';
import { tunnelHostnamesQuery } from './queries';

const t = getTranslator('tunnelHostnames');

const invalidates = [tunnelHostnamesQuery];

function requireRule(
  rules: readonly IngressRule[],
  version: number | undefined,
  entry: IngressEntry,
): IngressRule {
  return requireResource(findIngressRule(rules, version, entry));
}

export function buildAddChange(
  { accountId }: AccountScope,
  tunnel: Tunnel,
  newRule: IngressRule,
): FormChange {
  return {
    summary: t('activity.add', { hostname: formatRuleName(newRule), tunnelName: tunnel.name }),
    fieldChanges: diffFieldValues([], describeRule(newRule)),
    invalidates,
    sendRequest: client =>
      updateTunnelIngress(client, accountId, tunnel.id, rules => {
        const existingRule = rules.find(rule => hasSameMatcher(rule, newRule));
        if (existingRule === undefined) {
          return insertIngressRule(rules, newRule);
        }
        // An earlier attempt whose outcome was unknown may have added it.
        assertUnchanged(toFormValues(newRule), toFormValues(existingRule));
        return rules;
      }),
  };
}

export function buildDnsRecordChange(scope: ZoneScope, tunnelId: string, hostname: string): Change {
  const content = getTunnelDnsTarget(tunnelId);
  return {
    scope,
    permission: 'dns.edit',
    summary: t('activity.createDnsRecord', { hostname: formatHostname(hostname) }),
    fieldChanges: [{ label: t('dns.target'), after: content }],
    invalidates: [dnsRecordsQuery],
    async sendRequest(client) {
      try {
        await createDnsRecord(client, scope.zoneId, {
          type: 'CNAME',
          name: hostname,
          content,
          proxied: true,
          ttl: 1,
        });
      } catch (error) {
        // Removing a hostname keeps its record, which the API then rejects as a duplicate.
        const records = hasErrorKind(error, 'rejected')
          ? await listDnsRecords(client, scope.zoneId, { 'name.exact': hostname })
          : [];
        if (getTunnelDnsStatus(records, hostname, tunnelId) !== 'linked') {
          throw error;
        }
      }
    },
  };
}

export function buildUpdateChange(
  { accountId }: AccountScope,
  tunnel: Tunnel,
  entry: IngressEntry,
  mergeRemoteValues: MergeRemoteValues<HostnameFormValues>,
): FormChange {
  return {
    summary: t('activity.update', {
      hostname: formatRuleName(entry.rule),
      tunnelName: tunnel.name,
    }),
    invalidates,
    sendRequest: client =>
      updateTunnelIngress(client, accountId, tunnel.id, (rules, version) => {
        const current = requireRule(rules, version, entry);
        const edited = applyFormValues(current, mergeRemoteValues(toFormValues(current)));
        const otherRules = rules.filter(rule => rule !== current);
        // A rule that loses its path must not stay ahead of the same hostname's other paths.
        return current.path && !edited.path
          ? insertIngressRule(otherRules, edited)
          : rules.map(rule => (rule === current ? edited : rule));
      }),
  };
}

export function buildRemoveChange(
  scope: AccountScope,
  tunnel: Tunnel,
  entry: IngressEntry,
): Change {
  return {
    scope,
    permission: 'tunnel.edit',
    summary: t('activity.remove', {
      hostname: formatRuleName(entry.rule),
      tunnelName: tunnel.name,
    }),
    fieldChanges: diffFieldValues(describeRule(entry.rule), []),
    invalidates,
    sendRequest: client =>
      updateTunnelIngress(client, scope.accountId, tunnel.id, (rules, version) => {
        const current = requireRule(rules, version, entry);
        assertUnchanged(entry.rule, current);
        return rules.filter(rule => rule !== current);
      }),
  };
}
