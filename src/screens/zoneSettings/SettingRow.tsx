import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ListRow,
  PickerSheet,
  SkeletonBlock,
  SwitchRow,
  Text,
  TextButton,
  type ListRowProps,
} from '../../components';
import { ChangeErrorBanner } from '../../containers';
import { useChangeAvailability, type QueryResult } from '../../hooks';
import { getTranslator } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import type { ZoneSetting } from '../../services/provider/zoneSettings';
import { sizes, spacing } from '../../theme';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { formatSettingValue, getPickerOptions, type SettingId } from './settingDefinitions';
import { useSettingChange } from './useSettingChange';
import { useSettingValue } from './useSettingValue';

const t = getTranslator('zoneSettings');
const tCommon = getTranslator('common');

interface SettingRowProps extends ZoneTabProps {
  settingId: SettingId;
  query: QueryResult<ZoneSetting>;
}

function formatRemainingTime(remainingSeconds: number | undefined): string {
  if (remainingSeconds === undefined) {
    return t('remainingTime.unknown');
  }
  const totalMinutes = Math.ceil(remainingSeconds / 60);
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (parts.hours === 0) {
    return t('remainingTime.minutes', parts);
  }
  return t(parts.minutes === 0 ? 'remainingTime.hours' : 'remainingTime.hoursAndMinutes', parts);
}

function UnloadedSettingRow({ settingId, query }: SettingRowProps): ReactElement {
  const title = t(`settings.${settingId}.title`);
  if (query.error === undefined) {
    return (
      <ListRow
        title={title}
        subtitle={t(`settings.${settingId}.explanation`)}
        trailing={<SkeletonBlock width={sizes.input} height={spacing.xl} />}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={describeError(query.error, query.permission).title}
      subtitleColor="warning"
      control={
        <TextButton
          label={tCommon('retry')}
          accessibilityLabel={t('retry', { title })}
          onPress={() => void query.refetch()}
        />
      }
    />
  );
}

function LoadedSettingRow(props: SettingRowProps): ReactElement {
  const { zone, scope, settingId, query } = props;
  const { value: savedValue, remainingSeconds } = useSettingValue(query);
  const { displayedValue, isSaving, error, changeValue } = useSettingChange(
    props,
    settingId,
    savedValue,
  );
  const { blocker, permission } = useChangeAvailability(scope, 'zoneSettings.edit');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(`settings.${settingId}.title`);
  const options = getPickerOptions(settingId, zone);
  const valueLabel = formatSettingValue(settingId, displayedValue);
  const isLockedByPlan = query.data?.editable === false;

  function getSubtitleProps(): Pick<ListRowProps, 'subtitle' | 'subtitleColor'> {
    if (isLockedByPlan) {
      return { subtitle: t('lockedByPlan') };
    }
    if (isSaving) {
      return { subtitle: t('saving') };
    }
    return settingId === 'development_mode' && displayedValue === 'on'
      ? { subtitle: formatRemainingTime(remainingSeconds), subtitleColor: 'warning' }
      : { subtitle: t(`settings.${settingId}.explanation`) };
  }

  const rowProps = { ...getSubtitleProps(), title, isDisabled: isLockedByPlan || blocker !== null };
  return (
    <>
      {options ? (
        <>
          <ListRow
            {...rowProps}
            badge={
              <Text variant="secondary" color="textMuted" isStrong>
                {valueLabel}
              </Text>
            }
            touchableProps={{
              'aria-label': `${title}, ${valueLabel}`,
              accessibilityHint: rowProps.subtitle,
            }}
            onPress={() => setIsPickerOpen(true)}
          />
          <PickerSheet
            isVisible={isPickerOpen}
            onClose={() => setIsPickerOpen(false)}
            title={title}
            options={options}
            value={displayedValue}
            onSelect={changeValue}
          />
        </>
      ) : (
        <SwitchRow
          {...rowProps}
          isOn={displayedValue === 'on'}
          onChange={isOn => changeValue(isOn ? 'on' : 'off')}
        />
      )}
      {error && (
        <View style={styles.error}>
          <ChangeErrorBanner error={error} permission={permission} />
        </View>
      )}
    </>
  );
}

export function SettingRow(props: SettingRowProps): ReactElement {
  return props.query.data ? <LoadedSettingRow {...props} /> : <UnloadedSettingRow {...props} />;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
