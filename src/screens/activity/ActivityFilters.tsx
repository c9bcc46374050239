import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';

import {
  Button,
  ChipGroup,
  Field,
  HStack,
  IconButton,
  SearchField,
  Sheet,
  Text,
  TextButton,
  VStack,
  type Option,
} from '../../components';
import {
  ACTIVITY_KINDS,
  ALL,
  EMPTY_FILTER,
  type ActivityFilter,
} from '../../core/activity/filterActivity';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { formatChangeCount } from './entryPresentation';
import { ScopeFilterFields } from './ScopeFilterFields';
import { formatScopeFilter, useScopeOptions } from './useScopeOptions';

const t = getTranslator('activity');
const tCommon = getTranslator('common');

type QuickFilter = ActivityFilter['kind'] | 'failure';

const ALL_OPTION = { value: ALL, label: tCommon('all') } as const;
const SUCCESS_OPTION = { value: 'success', label: t('results.success') } as const;
const FAILURE_OPTION = { value: 'failure', label: t('results.failure') } as const;
const KIND_OPTIONS = ACTIVITY_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }));
const QUICK_OPTIONS: Option<QuickFilter>[] = [ALL_OPTION, FAILURE_OPTION, ...KIND_OPTIONS];

interface ActivityFiltersProps {
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  filter: ActivityFilter;
  onChange: (fields: Partial<ActivityFilter>) => void;
  matchCount: number;
}

/** Search, one-tap filters, and a sheet that combines every filter. */
export function ActivityFilters({
  searchText,
  onSearchTextChange,
  filter,
  onChange,
  matchCount,
}: ActivityFiltersProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scopeOptions = useScopeOptions(filter);
  const { kind, result } = filter;
  const quickFilter = kind === ALL && result === 'failure' ? result : kind;
  const otherFilters = joinDetails(
    result !== ALL && result !== quickFilter && t(`results.${result}`),
    formatScopeFilter(filter, scopeOptions),
  );
  const changeCount = formatChangeCount(matchCount);

  return (
    <>
      <HStack gap="xs">
        <VStack isFlexible>
          <SearchField
            value={searchText}
            onChangeText={onSearchTextChange}
            placeholder={t('searchPlaceholder')}
          />
        </VStack>
        <IconButton
          icon={ListFilter}
          color="accent"
          label={t('filter.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      </HStack>
      <ChipGroup
        label={t('filter.quickLabel')}
        options={QUICK_OPTIONS}
        value={quickFilter}
        onChange={value =>
          onChange(
            value === 'failure' ? { result: value, kind: ALL } : { result: ALL, kind: value },
          )
        }
      />
      {otherFilters !== '' && (
        <HStack gap="md" justify="space-between">
          <Text variant="secondary" color="textMuted" numberOfLines={3}>
            {joinDetails(changeCount, otherFilters)}
          </Text>
          <TextButton
            label={t('filter.clear')}
            accessibilityLabel={t('filter.clearLabel')}
            onPress={() => onChange(EMPTY_FILTER)}
          />
        </HStack>
      )}
      <Sheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('filter.title')}
        footer={
          <Button
            label={t('filter.apply', { changeCount })}
            onPress={() => setIsSheetOpen(false)}
          />
        }
      >
        <Field label={t('filter.result')}>
          <ChipGroup
            layout="wrap"
            label={t('filter.result')}
            options={[ALL_OPTION, SUCCESS_OPTION, FAILURE_OPTION]}
            value={result}
            onChange={value => onChange({ result: value })}
          />
        </Field>
        <Field label={t('filter.kind')}>
          <ChipGroup
            label={t('filter.kind')}
            options={[ALL_OPTION, ...KIND_OPTIONS]}
            value={kind}
            onChange={value => onChange({ kind: value })}
          />
        </Field>
        <ScopeFilterFields filter={filter} options={scopeOptions} onChange={onChange} />
      </Sheet>
    </>
  );
}
