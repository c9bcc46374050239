import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Route from 'lucide-react-native/icons/route';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareCheck from 'lucide-react-native/icons/square-check';

import type { LucideIcon, Option } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { Tone } from '../../../theme';

const t = getTranslator('ruleActions');

/** An action of a firewall or rate limiting rule. */
interface Mitigation {
  label: string;
  description: string;
  verb: string;
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES = [
  { action: 'managed_challenge', icon: ShieldCheck, tone: 'warning' },
  { action: 'block', icon: Ban, tone: 'danger' },
  { action: 'challenge', icon: SquareCheck, tone: 'warning' },
  { action: 'js_challenge', icon: Hourglass, tone: 'warning' },
  { action: 'log', icon: ScrollText, tone: 'neutral' },
  { action: 'skip', icon: Route, tone: 'accent' },
] as const;

export function findMitigation(action: string): Mitigation | undefined {
  const appearance = APPEARANCES.find(candidate => candidate.action === action);
  return (
    appearance && {
      ...appearance,
      ...t(`mitigations.${appearance.action}`, { returnObjects: true }),
    }
  );
}

/** `initialAction` stays selectable, also where a new rule is not offered it. */
export function getMitigationOptions(actions: readonly string[], initialAction: string): Option[] {
  return [...new Set([...actions, initialAction])].map(value => ({
    value,
    label: formatUnknownValue(value),
    ...findMitigation(value),
  }));
}
