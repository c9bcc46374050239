import type { ZoneScope } from '../../core/scope/providerScope';
import { useAppNavigation } from '../../hooks';

interface RequestMatch {
  field: 'asn' | 'country' | 'path';
  value: string;
}

/** Returns a function that opens the form of a new firewall rule for the requests of `match`. */
export function useOpenPrefilledFirewallRule(scope: ZoneScope): (match: RequestMatch) => void {
  const navigation = useAppNavigation();
  return match =>
    navigation.push('WorkspaceForm', { pageName: 'firewallRuleForm', props: { scope, match } });
}
