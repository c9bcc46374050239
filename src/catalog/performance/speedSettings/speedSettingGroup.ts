import Zap from 'lucide-react-native/icons/zap';

import { getTranslator } from '../../../i18n';
import {
  createZoneSettingChanges,
  isSettingOn,
  type SettingGroup,
  type SettingValues,
} from '../../shared/settings';

const t = getTranslator('speedSettings');
const sections = t('sections', { returnObjects: true });
const settings = t('settings', { returnObjects: true });

function getRecommendation(values: SettingValues): string {
  if (!isSettingOn(values.http3)) {
    return t('summary.http3Off');
  }
  if (!isSettingOn(values.early_hints)) {
    return t('summary.earlyHintsOff');
  }
  return t(isSettingOn(values.rocket_loader) ? 'summary.rocketLoaderOn' : 'summary.complete');
}

export const speedSettingGroup: SettingGroup = {
  title: t('title'),
  icon: Zap,
  editPermission: 'zoneSettings.edit',
  sections: [
    {
      ...sections.connections,
      settings: [
        {
          id: 'http2',
          ...settings.http2,
          getWarning: value => value === 'off' && t('warnings.http2'),
        },
        { id: 'http3', ...settings.http3 },
        { id: '0rtt', ...settings['0rtt'] },
      ],
    },
    {
      ...sections.loading,
      settings: [
        { id: 'early_hints', ...settings.early_hints },
        { id: 'speed_brain', ...settings.speed_brain },
        {
          id: 'rocket_loader',
          ...settings.rocket_loader,
          getWarning: value => value === 'on' && t('warnings.rocketLoader'),
        },
      ],
    },
  ],
  summarizeValues: values => ({
    headline: t('summary.headline', {
      enabledCount: Object.values(values).filter(isSettingOn).length,
      totalCount: Object.keys(values).length,
    }),
    explanation: getRecommendation(values),
  }),
  createChanges: createZoneSettingChanges,
};
