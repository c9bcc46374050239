import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { Card, HStack, Icon, Section, Text, VStack, type LucideIcon } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatDuration, formatUnknownValue } from '../../../i18n/format';
import type { PagesStage } from '../../../services/provider/pagesProjects';
import type { ColorName } from '../../../theme';

const t = getTranslator('pagesProjects');

const STAGE_NAMES = ['queued', 'initialize', 'clone_repo', 'build', 'deploy'] as const;
const STAGE_STATUSES = ['success', 'active', 'failure', 'idle', 'canceled', 'skipped'] as const;
const STAGE_ICONS: Partial<Record<string, { icon: LucideIcon; color: ColorName }>> = {
  success: { icon: CircleCheck, color: 'success' },
  active: { icon: CircleDot, color: 'accent' },
  failure: { icon: CircleX, color: 'danger' },
};

function StageRow({ stage }: { stage: PagesStage }): ReactElement {
  const name = STAGE_NAMES.find(knownName => knownName === stage.name);
  const status = STAGE_STATUSES.find(knownStatus => knownStatus === stage.status);
  const durationSeconds =
    (Date.parse(stage.ended_on ?? '') - Date.parse(stage.started_on ?? '')) / 1000;
  const statusLabel = status ? t(`stageStates.${status}`) : formatUnknownValue(stage.status);
  return (
    <HStack accessible gap="md">
      <Icon {...(STAGE_ICONS[stage.status ?? ''] ?? { icon: CircleDashed })} />
      <VStack isFlexible>
        <Text variant="secondary" isStrong>
          {name ? t(`stages.${name}`) : formatUnknownValue(stage.name)}
        </Text>
      </VStack>
      <Text variant="secondary" align="right" color={status === 'failure' ? 'danger' : 'textMuted'}>
        {status === 'success' && durationSeconds >= 1
          ? formatDuration(durationSeconds)
          : statusLabel}
      </Text>
    </HStack>
  );
}

export function BuildStages({ stages }: { stages: readonly PagesStage[] }): ReactElement | null {
  return stages.length === 0 ? null : (
    <Section title={t('sections.steps')}>
      <Card>
        <VStack>
          {stages.map(stage => (
            <StageRow key={stage.name} stage={stage} />
          ))}
        </VStack>
      </Card>
    </Section>
  );
}
