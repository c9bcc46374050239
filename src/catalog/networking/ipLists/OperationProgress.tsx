import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';

import { Card, Meter, Text, useAnnouncement, VStack } from '../../../components';
import { getTranslator } from '../../../i18n';

const t = getTranslator('ipLists');

// The API reports the stage of an operation, not how many items are done.
const STAGE_RATIOS = { pending: 1 / 3, running: 2 / 3 };

export type Stage = keyof typeof STAGE_RATIOS;

export interface ProgressHandle {
  setStage: (stage: Stage | null) => void;
}

export function OperationProgress({ stage }: { stage: Stage }): ReactElement {
  const label = t(`progress.${stage}`);
  useAnnouncement(label);
  return (
    <Card accessible role="progressbar" aria-label={label}>
      <VStack gap="sm">
        <Text isStrong>{label}</Text>
        <Meter ratio={STAGE_RATIOS[stage]} />
        <Text variant="secondary" color="textMuted">
          {t('progress.hint')}
        </Text>
      </VStack>
    </Card>
  );
}

/** A confirm dialog keeps the elements that it opened with, so the stage arrives through `ref`. */
export function DialogProgress({ ref }: { ref: Ref<ProgressHandle> }): ReactElement | null {
  const [stage, setStage] = useState<Stage | null>(null);
  useImperativeHandle(ref, () => ({ setStage }), []);
  return stage === null ? null : <OperationProgress stage={stage} />;
}
