import type { Permission } from '../../../core/permissions/permission';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { useOpenPrefilledFirewallRule } from '../../rules/useOpenPrefilledFirewallRule';
import { useOpenPage } from '../../shared';
import { ipAccessRuleFormPage } from '../ipAccessRules/IpAccessRuleForm';
import type { Dimension } from './presentation';

const t = getTranslator('securityEvents');

export function getBlockPermission(dimension: Dimension): Permission {
  return dimension === 'address' ? 'firewallServices.edit' : 'zoneWaf.edit';
}

/** An address gets an IP access rule, which leaves the plan's few firewall rules free. */
export function useOpenBlockForm(scope: ZoneScope): (dimension: Dimension, value: string) => void {
  const openPage = useOpenPage();
  const openFirewallRule = useOpenPrefilledFirewallRule(scope);
  return (dimension, value) => {
    if (dimension === 'address') {
      const prefill = { address: value, mode: 'block', notes: t('block.note') };
      openPage(ipAccessRuleFormPage, { scope, prefill });
    } else {
      openFirewallRule({ field: dimension, value });
    }
  };
}
