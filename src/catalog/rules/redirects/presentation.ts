import CornerUpRight from 'lucide-react-native/icons/corner-up-right';

import type { Option } from '../../../components';
import type { RedirectTarget } from '../../../core/rules/redirectTarget';
import { getTranslator } from '../../../i18n';
import { capitalizeText } from '../../../i18n/format';
import { formatValueSource } from '../shared/presentation';
import type { ActionDescription } from '../shared/ruleProduct';

const t = getTranslator('ruleActions');

export const STATUS_CODES = [302, 301, 307, 308, 303] as const;
/** The provider's default for a rule without a status code. */
export const DEFAULT_STATUS_CODE = 301;

export function describeStatusCode(value: number): Option<number> {
  const statusCode = STATUS_CODES.find(knownCode => knownCode === value);
  return {
    value,
    label: t('redirect.verb'),
    ...(statusCode && t(`redirect.statuses.${statusCode}`, { returnObjects: true })),
  };
}

function isPermanent(statusCode: number): boolean {
  return statusCode === 301 || statusCode === 308;
}

function formatTarget({ mode, text }: RedirectTarget): string {
  if (mode === 'url') {
    return text;
  }
  return mode === 'samePath'
    ? t('redirect.samePath', { site: text })
    : formatValueSource({ expression: text });
}

export function describeRedirect(
  redirectTarget: RedirectTarget,
  statusCode = DEFAULT_STATUS_CODE,
): ActionDescription {
  const target = formatTarget(redirectTarget);
  return {
    label: t(isPermanent(statusCode) ? 'redirect.permanentLabel' : 'redirect.temporaryLabel', {
      statusCode,
    }),
    description: describeStatusCode(statusCode).description,
    icon: CornerUpRight,
    tone: 'accent',
    detail: t('redirect.detail', { target }),
    fields: [
      {
        label: t('redirect.target'),
        value: redirectTarget.mode === 'url' ? target : capitalizeText(target),
        copyText: redirectTarget.text,
      },
    ],
    emphasis: [t('redirect.verb'), redirectTarget.text],
    formatEffect: requests => t('redirect.effect', { requests, target }),
  };
}

export function getRedirectWarnings(
  isLoop: boolean,
  statusCode = DEFAULT_STATUS_CODE,
): (string | false)[] {
  return [
    isLoop && t('redirect.loopWarning'),
    isPermanent(statusCode) && t('redirect.permanentWarning'),
  ];
}
