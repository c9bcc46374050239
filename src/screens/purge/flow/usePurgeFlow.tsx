import { useState, type ReactElement } from 'react';

import type { PurgeRequest } from '../../../core/purge/purgeRequest';
import type { Zone } from '../../../core/zone/zone';
import { useServices } from '../../../hooks';
import type { PurgeAttempt } from '../presentation';
import { SavePurgeSheet } from '../saved/SavePurgeSheet';
import { ConfirmPurgeDialog } from './ConfirmPurgeDialog';
import { AcceptedPurgeFooter, PurgeResultSheet, RecentPurgeFooter } from './PurgeResultSheet';
import { StaleCausesSheet } from './StaleCausesSheet';

type PurgeStep = { zone: Zone } & (
  | { type: 'confirm'; request: PurgeRequest; onAccepted?: () => void }
  | { type: 'accepted'; attempt: PurgeAttempt }
  | { type: 'recent'; attempt: PurgeAttempt; onEdit: () => void }
  | { type: 'staleCauses' | 'save'; request: PurgeRequest }
);

export type OpenStep = (step: PurgeStep) => void;

interface StepSheetProps {
  step: PurgeStep;
  /** Called once the sheet has closed, with the step that follows it. */
  onHidden: (nextStep: PurgeStep | null) => void;
}

function StepSheet({ step, onHidden }: StepSheetProps): ReactElement {
  const { zone } = step;
  const { clock } = useServices();
  const [exit, setExit] = useState<{ nextStep: PurgeStep | null } | null>(null);

  // The first exit wins, because the sheet still receives presses while it closes.
  function closeSheet(nextStep: PurgeStep | null = null): void {
    setExit(current => current ?? { nextStep });
  }

  const sheetProps = {
    zone,
    isVisible: exit === null,
    onClose: () => closeSheet(),
    onHidden: () => onHidden(exit?.nextStep ?? null),
  };

  switch (step.type) {
    case 'confirm':
      return (
        <ConfirmPurgeDialog
          {...sheetProps}
          request={step.request}
          onAccepted={() => {
            const at = new Date(clock.getTime()).toISOString();
            step.onAccepted?.();
            closeSheet({
              zone,
              type: 'accepted',
              attempt: { purge: step.request, result: 'success', at },
            });
          }}
        />
      );
    case 'accepted':
    case 'recent': {
      const { attempt } = step;
      const request = attempt.purge;
      const footerProps = {
        zone,
        attempt,
        onSave: () => closeSheet({ zone, type: 'save', request }),
      };
      const footer =
        step.type === 'accepted' ? (
          <AcceptedPurgeFooter {...footerProps} onDone={sheetProps.onClose} />
        ) : (
          <RecentPurgeFooter
            {...footerProps}
            onRepeat={() => closeSheet({ zone, type: 'confirm', request })}
            onEdit={() => {
              if (exit === null) {
                step.onEdit();
              }
              closeSheet();
            }}
          />
        );
      return (
        <PurgeResultSheet
          {...sheetProps}
          attempt={attempt}
          footer={footer}
          onShowCauses={() => closeSheet({ zone, type: 'staleCauses', request })}
        />
      );
    }
    case 'staleCauses':
      return (
        <StaleCausesSheet
          {...sheetProps}
          request={step.request}
          onPurge={request => closeSheet({ zone, type: 'confirm', request })}
        />
      );
    case 'save':
      return <SavePurgeSheet {...sheetProps} request={step.request} />;
  }
}

/** Runs the sheets from a confirmation to its result. The caller must render `sheet`. */
export function usePurgeFlow(): { openStep: OpenStep; sheet: ReactElement | null } {
  const [step, setStep] = useState<PurgeStep | null>(null);
  return {
    openStep: requestedStep => setStep(current => current ?? requestedStep),
    // No step follows one of its own type, so the type identifies each sheet.
    sheet: step && <StepSheet key={step.type} step={step} onHidden={setStep} />,
  };
}
