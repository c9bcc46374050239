import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { RowGroup, Section, ValueRow } from '../../../components';
import { getNextRunTimes, parseCron } from '../../../core/workers/cronSchedule';
import { useServices } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatTimeUntilRun } from './presentation';

const t = getTranslator('workerSchedules');

const RUN_COUNT = 3;

/** Renders nothing for an expression that `parseCron` cannot represent. */
export function NextRuns({ cron }: { cron: string }): ReactElement | null {
  const currentTime = useServices().clock.getTime();
  const schedule = parseCron(cron);
  return (
    schedule && (
      <Section title={t('nextRuns')}>
        <RowGroup>
          {getNextRunTimes(schedule, currentTime, RUN_COUNT).map(runTime => (
            <ValueRow
              key={runTime}
              label={format(runTime, 'EEEE d MMM, HH:mm')}
              value={formatTimeUntilRun(runTime, currentTime)}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
