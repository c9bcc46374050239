import type { Status } from '../../components';
import { formatOnOff, formatUnknownValue } from '../../i18n/format';
import type { Tone } from '../../theme';

export interface StatusDescription extends Status {
  /** What the status means and what to do. Absent for a status that the app does not know. */
  explanation?: string;
}

export type ExplainedStatus = Status & { explanation: string };

export function describeOnOffStatus(isOn: boolean | null | undefined): Status {
  return { label: formatOnOff(isOn), tone: isOn ? 'success' : 'neutral' };
}

/** Returns a function that describes a provider's status value, including one that `tones` lacks. */
export function defineStatuses<Key extends string>(
  tones: Record<Key, Tone>,
  getText: (key: Key, part: 'label' | 'explanation') => string,
): (value: string | null | undefined) => StatusDescription {
  const keys = Object.keys(tones) as Key[];
  return value => {
    const key = keys.find(knownKey => knownKey === value);
    return key === undefined
      ? { label: formatUnknownValue(value), tone: 'neutral' }
      : {
          label: getText(key, 'label'),
          tone: tones[key],
          explanation: getText(key, 'explanation'),
        };
  };
}
