import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { ListRow, PickerSheet, RowGroup, Text, type Option } from '../../components';
import { FormSwitchRow } from '../../containers';
import { AUTOMATIC_TTL, isProxiableDnsType } from '../../core/dns/dnsRecord';
import { getTranslator } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import type { FormCheck } from './checkFormValues';
import { TTL_PRESETS, type RecordFormValues } from './formValues';
import { formatTtl } from './presentation';
import { RecordTextField } from './RecordTextField';

const t = getTranslator('dns');

const CUSTOM_TTL = 'custom';
const TTL_OPTIONS: Option[] = [
  ...TTL_PRESETS.map(ttl => ({
    value: String(ttl),
    label: formatTtl(ttl),
    description:
      ttl === AUTOMATIC_TTL ? t('ttl.autoHint') : t('ttl.presetHint', { ttl: formatNumber(ttl) }),
  })),
  { value: CUSTOM_TTL, label: t('ttl.custom') },
];

export function ProxyAndTtlFields({
  values: { type, ttl, isTtlCustom },
  check: { record, errors },
}: {
  values: RecordFormValues;
  check: FormCheck;
}): ReactElement {
  const { control, setValue } = useFormContext<RecordFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isProxied = record.proxied;
  const hasCustomField = isTtlCustom && !isProxied;
  const ttlLabel = hasCustomField ? t('ttl.custom') : formatTtl(record.ttl);

  function selectTtl(choice: string): void {
    setValue('isTtlCustom', choice === CUSTOM_TTL);
    if (choice !== CUSTOM_TTL) {
      setValue('ttl', choice);
    } else if (record.ttl === AUTOMATIC_TTL) {
      setValue('ttl', '');
    }
  }

  return (
    <>
      <RowGroup>
        {isProxiableDnsType(type) && (
          <FormSwitchRow
            control={control}
            name="proxied"
            icon={isProxied ? Cloud : CloudOff}
            iconTone={isProxied ? 'accent' : 'neutral'}
            title={t('proxied')}
            subtitle={t(isProxied ? 'form.proxiedHint' : 'form.dnsOnlyHint')}
          />
        )}
        <ListRow
          icon={Timer}
          iconTone="neutral"
          title={t('fields.ttl')}
          subtitle={t(isProxied ? 'ttl.proxiedHint' : 'ttl.hint')}
          trailing={
            <Text variant="secondary" color="textMuted">
              {ttlLabel}
            </Text>
          }
          touchableProps={{ 'aria-label': `${t('fields.ttl')}, ${ttlLabel}` }}
          onPress={isProxied ? undefined : () => setIsPickerOpen(true)}
        />
      </RowGroup>
      {hasCustomField && (
        <RecordTextField
          name="ttl"
          label={t('ttl.customLabel')}
          hint={t('ttl.customHint')}
          error={errors.ttl}
          suffix={t('ttl.unit')}
          keyboardType="number-pad"
        />
      )}
      <PickerSheet
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('fields.ttl')}
        options={TTL_OPTIONS}
        value={isTtlCustom ? CUSTOM_TTL : ttl}
        onSelect={selectTtl}
      />
    </>
  );
}
