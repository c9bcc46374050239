import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';

import {
  Badge,
  GradientCard,
  HStack,
  Icon,
  ListRow,
  RowGroup,
  Section,
  SkeletonBlock,
  Text,
  TextButton,
} from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import type { QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { describeError } from '../../../i18n/describeError';
import type { ZoneSetting } from '../../../services/provider/zoneSettings';
import { sizes, type Tone } from '../../../theme';
import { ResourceDetail } from '../details/ResourceDetail';
import { useOpenPage, type WorkspacePage } from '../workspacePage';
import {
  formatSettingValue,
  isSettingOn,
  type SettingDefinition,
  type SettingGroup,
  type SettingValues,
} from './settingGroup';
import type { SettingFormProps } from './SettingGroupForm';

const t = getTranslator('settingGroups');
const tCommon = getTranslator('common');

function getValueTone({ options }: SettingDefinition, value: unknown): Tone {
  if (options === undefined) {
    return isSettingOn(value) ? 'success' : 'neutral';
  }
  return options.find(option => option.value === value)?.tone ?? 'accent';
}

interface SettingRowProps {
  setting: SettingDefinition;
  query: QueryResult<ZoneSetting>;
  values: SettingValues;
}

function SettingRow({ setting, query, values }: SettingRowProps): ReactElement {
  const { label, description } = setting;
  const { data, error, permission, refetch } = query;
  if (data === undefined) {
    return error ? (
      <ListRow
        title={label}
        subtitle={describeError(error, permission).title}
        subtitleColor="danger"
        control={
          <TextButton
            label={tCommon('retry')}
            accessibilityLabel={t('retry', { label })}
            onPress={() => void refetch()}
          />
        }
      />
    ) : (
      <ListRow
        title={label}
        subtitle={description}
        badge={<SkeletonBlock width={sizes.touchTarget} />}
      />
    );
  }
  const isLocked = data.editable === false;
  const inactiveReason = setting.getInactiveReason?.(values);
  return (
    <ListRow
      title={label}
      subtitle={isLocked ? t('planLocked') : inactiveReason || description}
      badge={
        <Badge
          label={formatSettingValue(setting, data.value)}
          tone={inactiveReason ? 'neutral' : getValueTone(setting, data.value)}
          icon={isLocked ? Lock : undefined}
          hasDot={!isLocked && setting.options === undefined}
        />
      }
    />
  );
}

interface SettingGroupSummaryProps {
  scope: ZoneScope;
  group: SettingGroup;
  formPage: WorkspacePage<SettingFormProps>;
  /** By setting id. A setting without a query is not shown. */
  queries: Record<string, QueryResult<ZoneSetting>>;
}

/** Has data once any setting has, so that one failed read affects only its own row. */
function combineQueries(queries: SettingGroupSummaryProps['queries']): QueryResult<ZoneSetting[]> {
  const results = Object.values(queries);
  const loadedResults = results.filter(({ data }) => data !== undefined);
  const states = Object.entries(queries).flatMap(([id, { data }]) => (data ? { ...data, id } : []));
  const hasData = states.length > 0 || results.length === 0;
  const isFetching = results.some(result => result.isFetching);
  const failedResult = (hasData || isFetching ? loadedResults : results).find(({ error }) => error);
  return {
    data: hasData ? states : undefined,
    error: failedResult?.error,
    isPartial: results.some(({ data, error }) => data === undefined && error === undefined),
    isFetching,
    fetchedAt: (failedResult ?? loadedResults[0])?.fetchedAt,
    permission: results[0]?.permission ?? null,
    async refetch() {
      await Promise.all(results.map(result => result.refetch()));
    },
  };
}

/** The first screen of a settings item. `children` follow the settings. */
export function SettingGroupSummary({
  scope,
  group,
  formPage,
  queries,
  children,
}: PropsWithChildren<SettingGroupSummaryProps>): ReactElement {
  const openPage = useOpenPage();
  const query = combineQueries(queries);
  const values = Object.fromEntries((query.data ?? []).map(({ id, value }) => [id, value]));
  const { headline, explanation } =
    query.data?.length === Object.keys(queries).length
      ? group.summarizeValues(values)
      : { headline: group.title, explanation: t(query.isPartial ? 'loading' : 'incomplete') };

  return (
    <ResourceDetail
      scope={scope}
      query={query}
      selectResource={states => states}
      getMainAction={initialStates => ({
        label: t('edit'),
        permission: group.editPermission,
        isDisabled: query.isPartial || initialStates.length === 0,
        onPress: () => openPage(formPage, { scope, initialStates }),
      })}
    >
      {() => (
        <>
          <GradientCard>
            <HStack>
              <Icon icon={group.icon} size="large" color="onGradient" />
              <Text role="heading" variant="heading" color="onGradient">
                {headline}
              </Text>
            </HStack>
            <Text variant="secondary" color="onGradientMuted">
              {explanation}
            </Text>
          </GradientCard>
          {group.sections
            .filter(({ settings }) => settings.some(({ id }) => id in queries))
            .map(({ title, settings }) => (
              <Section key={title} title={title}>
                <RowGroup>
                  {settings.map(setting => {
                    const settingQuery = queries[setting.id];
                    return (
                      settingQuery && (
                        <SettingRow
                          key={setting.id}
                          setting={setting}
                          query={settingQuery}
                          values={values}
                        />
                      )
                    );
                  })}
                </RowGroup>
              </Section>
            ))}
          {children}
        </>
      )}
    </ResourceDetail>
  );
}
