import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner, RowGroup, Section, SwitchRow } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { getTranslator } from '../../i18n';
import type { AuthenticationResult } from '../../services/appServices';
import { setAppLock } from '../../store/lock/lockThunks';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { useBiometryType } from './useDeviceSetting';

const t = getTranslator('device');

const PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';

export function SecuritySection(): ReactElement {
  const dispatch = useAppDispatch();
  const { appLock, screenProtection } = useAppSelector(state => state.preferences);
  const biometryType = useBiometryType();
  const [promptResult, setPromptResult] = useState<AuthenticationResult>();
  // An active lock stays switchable without biometrics, because the passcode still works.
  const isAppLockUnavailable = !appLock && biometryType === null;

  return (
    <Section title={t('settings.security')} footnote={t(`settings.${PLATFORM}.securityNote`)}>
      <RowGroup>
        <SwitchRow
          icon={LockKeyhole}
          title={t('settings.appLock')}
          subtitle={
            isAppLockUnavailable
              ? t('settings.appLockUnavailable')
              : t('settings.appLockHint', { method: t(`unlockMethod.${biometryType ?? 'none'}`) })
          }
          isOn={appLock}
          isDisabled={isAppLockUnavailable || biometryType === undefined}
          onChange={isOn => void dispatch(setAppLock(isOn)).then(setPromptResult)}
        />
        <SwitchRow
          icon={EyeOff}
          title={t('settings.screenProtection')}
          subtitle={t(`settings.${PLATFORM}.screenProtectionHint`)}
          isOn={screenProtection}
          onChange={isOn => dispatch(preferencesChanged({ screenProtection: isOn }))}
        />
      </RowGroup>
      {promptResult === 'failed' && (
        <Banner isAlert tone="warning" title={t('lock.failed')} message={t('lock.failedHint')} />
      )}
    </Section>
  );
}
