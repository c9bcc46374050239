import { secondsInDay, secondsInHour } from 'date-fns/constants';
import Timer from 'lucide-react-native/icons/timer';

import { getTranslator } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import {
  createZoneSettingChanges,
  type SettingDefinition,
  type SettingGroup,
} from '../../shared/settings';

const t = getTranslator('cacheSettings');
const sections = t('sections', { returnObjects: true });
const settings = t('settings', { returnObjects: true });

const LONG_TTL_SECONDS = 8 * secondsInDay;
const OFFERED_TTLS = [
  ...[0.5, 1, 4, 12].map(hourCount => hourCount * secondsInHour),
  ...[1, 8, 31, 365].map(dayCount => dayCount * secondsInDay),
];

const browserCacheTtl: SettingDefinition = {
  id: 'browser_cache_ttl',
  ...settings.browser_cache_ttl,
  options: [
    { value: 0, label: t('originHeaders') },
    ...OFFERED_TTLS.map(value => ({ value, label: formatDuration(value) })),
  ],
  formatOtherValue: value => (typeof value === 'number' ? formatDuration(value) : undefined),
  getWarning: value =>
    Number(value) >= LONG_TTL_SECONDS &&
    t('warnings.longDuration', { duration: formatDuration(Number(value)) }),
};

const cacheLevel: SettingDefinition = {
  id: 'cache_level',
  ...settings.cache_level,
  options: Object.entries(t('cacheLevels', { returnObjects: true })).map(([value, texts]) => ({
    value,
    ...texts,
  })),
  getWarning: value => value === 'simplified' && t('warnings.ignoreQueryString'),
};

const alwaysOnline: SettingDefinition = {
  id: 'always_online',
  ...settings.always_online,
  getWarning: value => value === 'on' && t('warnings.alwaysOnline'),
};

export const cacheSettingGroup: SettingGroup = {
  title: t('title'),
  icon: Timer,
  editPermission: 'zoneSettings.edit',
  sections: [
    { ...sections.browser, settings: [browserCacheTtl] },
    { ...sections.edge, settings: [cacheLevel] },
    { ...sections.outage, settings: [alwaysOnline] },
  ],
  summarizeValues: ({ browser_cache_ttl: ttl }) =>
    typeof ttl === 'number' && ttl > 0
      ? {
          headline: t('summary.duration', { duration: formatDuration(ttl) }),
          explanation: t('summary.durationExplanation'),
        }
      : {
          headline: t('summary.originHeaders'),
          explanation: t('summary.originHeadersExplanation'),
        },
  createChanges: createZoneSettingChanges,
};
