import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';

import {
  Banner,
  Button,
  Card,
  ListSkeleton,
  ResourceHeading,
  RowGroup,
  Section,
  ValueRow,
} from '../../../components';
import { QueryFallback, useConfirmChange } from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  useCopyToClipboard,
  useProviderQuery,
  useScreenTitle,
  type QueryResult,
} from '../../../hooks';
import { getTranslator } from '../../../i18n';
import {
  formatDate,
  formatRelativeTime,
  formatTime,
  formatUnknownValue,
} from '../../../i18n/format';
import type { SpeedTest, TestedPage, TestTarget } from '../../../services/provider/speedTests';
import { definePage, ResourceDetail, useOpenPage, type MainAction } from '../../shared';
import { buildRunChange } from './changes';
import { describeTest, formatRegion, getTestTarget, isTestRunning } from './presentation';
import { testAvailabilityQuery, testedPagesQuery, testHistoryQuery } from './queries';
import { ScoreGauges } from './ScoreGauge';
import { SpeedTestRow } from './SpeedTestRow';
import { TimingsSection } from './TimingsSection';
import { usePolledTest } from './usePolledTest';

const t = getTranslator('speedTests');
const tCommon = getTranslator('common');

const HISTORY_PAGE_SIZE = 10;

interface SpeedTestDetailProps {
  scope: ZoneScope;
  target: TestTarget;
  /** A test from the history. Without it, the page shows the latest test and the history. */
  earlierTest?: SpeedTest;
}

function HistorySection({
  scope,
  target,
  history,
  latestTestId,
}: SpeedTestDetailProps & {
  history: QueryResult<SpeedTest[]>;
  latestTestId?: string;
}): ReactElement | null {
  const openPage = useOpenPage();
  const [rowCount, setRowCount] = useState(HISTORY_PAGE_SIZE);
  const tests = (history.data ?? []).filter(({ id }) => id !== latestTestId);
  if (history.data && tests.length === 0) {
    return null;
  }
  return (
    <Section title={t('history')}>
      {!history.data && <QueryFallback query={history} skeleton={<ListSkeleton rowCount={2} />} />}
      <RowGroup>
        {tests.slice(0, rowCount).map(test => (
          <SpeedTestRow
            key={test.id}
            scope={scope}
            url={target.url}
            test={test}
            title={formatDate(test.date)}
            subtitle={formatTime(test.date)}
            onPress={() => openPage(speedTestDetailPage, { scope, target, earlierTest: test })}
          />
        ))}
      </RowGroup>
      {tests.length > rowCount && (
        <Button
          variant="secondary"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + HISTORY_PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function SpeedTestDetail({ scope, target, earlierTest }: SpeedTestDetailProps): ReactElement {
  const confirmChange = useConfirmChange();
  const copyToClipboard = useCopyToClipboard();
  const isLatest = earlierTest === undefined;
  const pages = useProviderQuery(testedPagesQuery, scope);
  const history = useProviderQuery(testHistoryQuery, isLatest ? { ...scope, ...target } : null);
  const availability = useProviderQuery(testAvailabilityQuery, isLatest ? scope : null);
  const currentPage = pages.data?.find(
    page => page.url === target.url && getTestTarget(page).region === target.region,
  );
  const test = usePolledTest(scope, target.url, earlierTest ?? currentPage?.tests?.[0]);
  const status = describeTest(test);
  const isQuotaExhausted = availability.data?.quota?.remainingTests === 0;
  useScreenTitle(t('detailTitle'));

  function getRunAction({ url, region }: TestedPage): MainAction {
    return {
      label: t('run.again'),
      permission: 'zoneSettings.edit',
      isDisabled: isQuotaExhausted || isTestRunning(test),
      onPress: () =>
        confirmChange({
          title: t('run.title'),
          message: t('run.effect', { url, region: formatRegion(region) }),
          emphasis: [url],
          confirmLabel: t('run.action'),
          icon: Gauge,
          change: buildRunChange(scope, target),
          successMessage: t('run.done'),
        }),
    };
  }

  return (
    <ResourceDetail
      scope={scope}
      query={pages}
      otherQueries={[history, availability]}
      selectResource={() => currentPage}
      getMainAction={isLatest ? getRunAction : undefined}
    >
      {({ url, region, scheduleFrequency }) => (
        <>
          <ResourceHeading
            icon={Gauge}
            title={url}
            status={status}
            caption={test && formatRelativeTime(test.date)}
            explanation={status.explanation}
          />
          {isQuotaExhausted && <Banner tone="neutral" message={t('quotaExhausted')} />}
          <Card>
            <ScoreGauges test={test} size="large" />
          </Card>
          {test && <TimingsSection test={test} />}
          <Section title={tCommon('details')}>
            <RowGroup>
              <ValueRow label={t('fields.url')} value={url} isMonospace onCopy={copyToClipboard} />
              <ValueRow label={t('fields.region')} value={formatRegion(region)} />
              {Boolean(scheduleFrequency) && (
                <ValueRow
                  label={t('fields.schedule')}
                  value={formatUnknownValue(scheduleFrequency)}
                />
              )}
            </RowGroup>
          </Section>
          {isLatest && (
            <HistorySection
              scope={scope}
              target={target}
              history={history}
              latestTestId={test?.id}
            />
          )}
        </>
      )}
    </ResourceDetail>
  );
}

export const speedTestDetailPage = definePage('speedTestDetail', SpeedTestDetail);
