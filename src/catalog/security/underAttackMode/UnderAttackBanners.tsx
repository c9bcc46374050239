import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { Banner } from '../../../components';
import type { AccountScope, ZoneScope } from '../../../core/scope/providerScope';
import { useAppSelector, useOptionalProviderQuery, useScopeNames } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { zoneSettingQuery } from '../../../store/zoneSettings/zoneSettingQuery';
import { SECURITY_LEVEL_ID, UNDER_ATTACK_LEVEL } from './securityLevel';
import { selectMonitoredZoneIds } from './selectMonitoredZoneIds';
import { useUnderAttackActions } from './useUnderAttackActions';

const t = getTranslator('underAttackMode');

/** Renders nothing unless the mode is known to be on. */
export function ZoneUnderAttackBanner({
  scope,
  hasZoneName = false,
}: {
  scope: ZoneScope;
  hasZoneName?: boolean;
}): ReactElement | null {
  const { zoneName } = useScopeNames(scope);
  const { confirmTurnOff } = useUnderAttackActions(scope);
  const { data } = useOptionalProviderQuery(zoneSettingQuery, {
    ...scope,
    settingId: SECURITY_LEVEL_ID,
  });
  if (data?.value !== UNDER_ATTACK_LEVEL) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={ShieldAlert}
      message={hasZoneName ? t('banner.account', { zoneName }) : t('banner.zone')}
      action={{
        label: t('turnOff.action'),
        accessibilityLabel: t('turnOff.actionForZone', { zoneName }),
        onPress: confirmTurnOff,
      }}
    />
  );
}

export function AccountUnderAttackBanners({ scope }: { scope: AccountScope }): ReactElement {
  const zoneIds = useAppSelector(state => selectMonitoredZoneIds(state, scope), shallowEqual);
  return (
    <>
      {zoneIds.map(zoneId => (
        <ZoneUnderAttackBanner key={zoneId} scope={{ ...scope, zoneId }} hasZoneName />
      ))}
    </>
  );
}
