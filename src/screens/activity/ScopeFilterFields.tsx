import type { ReactElement } from 'react';

import { MultiSelectField, SelectField } from '../../components';
import { ALL, type ScopeFilter } from '../../core/activity/filterActivity';
import { getTranslator } from '../../i18n';
import type { ScopeOptions } from './useScopeOptions';

const t = getTranslator('activity');

interface ScopeFilterFieldsProps {
  filter: ScopeFilter;
  options: ScopeOptions;
  onChange: (filter: ScopeFilter) => void;
}

/** A choice resets the fields below it, whose options depend on it. */
export function ScopeFilterFields({
  filter,
  options,
  onChange,
}: ScopeFilterFieldsProps): ReactElement {
  return (
    <>
      <SelectField
        label={t('entry.connection')}
        options={[{ value: ALL, label: t('filter.allConnections') }, ...options.connections]}
        value={filter.connectionId}
        onChange={connectionId => onChange({ connectionId, accountId: ALL, zoneIds: [] })}
      />
      <SelectField
        label={t('entry.account')}
        options={[{ value: ALL, label: t('filter.allAccounts') }, ...options.accounts]}
        value={filter.accountId}
        onChange={accountId => onChange({ ...filter, accountId, zoneIds: [] })}
      />
      <MultiSelectField
        label={t('filter.zones')}
        placeholder={t('filter.allZones')}
        options={options.zones}
        values={filter.zoneIds}
        onChange={zoneIds => onChange({ ...filter, zoneIds })}
      />
    </>
  );
}
