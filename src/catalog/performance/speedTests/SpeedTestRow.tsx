import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import type { SpeedTest } from '../../../services/provider/speedTests';
import { describeTest, DEVICES, getScore } from './presentation';
import { ScoreGauges } from './ScoreGauge';
import { usePolledTest } from './usePolledTest';

interface SpeedTestRowProps extends ListRowProps {
  scope: ZoneScope;
  url: string;
  test: SpeedTest | undefined;
}

/** Shows the scores of a finished test, and the status of any other. */
export function SpeedTestRow({
  scope,
  url,
  test: listedTest,
  ...rowProps
}: SpeedTestRowProps): ReactElement {
  const test = usePolledTest(scope, url, listedTest);
  return DEVICES.every(device => getScore(test?.[device]) !== undefined) ? (
    <ListRow {...rowProps} badge={<ScoreGauges test={test} size="small" />} />
  ) : (
    <ListRow {...rowProps} status={describeTest(test)} />
  );
}
