import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';

import { Banner, RowGroup, Section, SwitchRow } from '../../components';
import { useAppDispatch, useAppSelector, useServices, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { useDeviceSetting } from './useDeviceSetting';

const t = getTranslator('device');

const TOGGLES = [
  { preferenceKey: 'notifyOnFailure', icon: CircleAlert },
  { preferenceKey: 'notifyZoneStatus', icon: Globe },
] as const;

type PreferenceKey = (typeof TOGGLES)[number]['preferenceKey'];

export function NotificationSection(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { links, notifications } = useServices();
  const preferences = useAppSelector(state => state.preferences);
  const [permission, setPermission] = useDeviceSetting(() => notifications.getPermission());
  const [hasRequested, setHasRequested] = useState(false);
  // Android 13 reports `denied` before the first request, when there is nothing to explain yet.
  const isDenied =
    permission === 'denied' &&
    (hasRequested || TOGGLES.some(({ preferenceKey }) => preferences[preferenceKey]));

  async function enableNotification(preferenceKey: PreferenceKey): Promise<void> {
    const result = await notifications.requestPermission().catch(() => 'denied' as const);
    setPermission(result);
    setHasRequested(true);
    dispatch(preferencesChanged({ [preferenceKey]: result === 'granted' }));
  }

  function openSystemSettings(): void {
    links
      .openSystemSettings()
      .catch(() => showToast(t('settings.systemSettingsUnavailable'), 'failure'));
  }

  return (
    <Section title={t('settings.notifications')} footnote={t('settings.notificationsNote')}>
      <RowGroup>
        {TOGGLES.map(({ preferenceKey, icon }) => (
          <SwitchRow
            key={preferenceKey}
            icon={icon}
            title={t(`settings.${preferenceKey}`)}
            subtitle={t(`settings.${preferenceKey}Hint`)}
            isOn={preferences[preferenceKey]}
            onChange={isOn =>
              isOn
                ? void enableNotification(preferenceKey)
                : dispatch(preferencesChanged({ [preferenceKey]: false }))
            }
          />
        ))}
      </RowGroup>
      {isDenied && (
        <Banner
          isAlert
          tone="warning"
          icon={BellOff}
          title={t('settings.notificationsDenied')}
          message={t('settings.notificationsDeniedHint')}
          action={{ label: t('settings.openSystemSettings'), onPress: openSystemSettings }}
        />
      )}
    </Section>
  );
}
