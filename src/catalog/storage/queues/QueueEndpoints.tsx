import Archive from 'lucide-react-native/icons/archive';
import Code from 'lucide-react-native/icons/code';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { ListRow, RowGroup, Section } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { Queue } from '../../../services/provider/queues';
import { useOpenPage } from '../../shared';
import { workersQuery } from '../../workers/shared/workerQueries';
import { workerDetailPage } from '../../workers/workers/WorkerDetail';
import { formatConsumerSettings, formatEndpointType } from './presentation';

const t = getTranslator('queues');
const tCommon = getTranslator('common');

/** The producers and the consumers of `queue`. A Worker that the token can read links to its page. */
export function QueueEndpoints({
  scope,
  queue,
}: {
  scope: AccountScope;
  queue: Queue;
}): ReactElement {
  const openPage = useOpenPage();
  const workers = useOptionalProviderQuery(workersQuery, scope).data;
  const producers = queue.producers ?? [];
  const consumers = queue.consumers ?? [];

  function getWorkerLink(workerName: string | undefined): (() => void) | undefined {
    const worker = workers?.find(({ name }) => name === workerName);
    return worker && (() => openPage(workerDetailPage, { scope, workerName: worker.name }));
  }

  return (
    <>
      {producers.length > 0 && (
        <Section title={t('sections.producers')}>
          <RowGroup>
            {producers.map(({ type, script, bucket_name }, index) => (
              <ListRow
                key={index}
                icon={bucket_name ? Archive : Code}
                title={script ?? bucket_name ?? tCommon('unknown')}
                subtitle={formatEndpointType(type)}
                onPress={getWorkerLink(script)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {consumers.length > 0 && (
        <Section title={t('sections.consumers')}>
          <RowGroup>
            {consumers.map((consumer, index) => {
              const workerName = consumer.script_name ?? consumer.script;
              return (
                <ListRow
                  key={index}
                  icon={workerName ? Code : Globe}
                  title={workerName ?? formatEndpointType(consumer.type)}
                  subtitle={formatConsumerSettings(consumer)}
                  onPress={getWorkerLink(workerName)}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
